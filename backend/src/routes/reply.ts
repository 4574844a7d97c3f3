import { pipeline } from 'node:stream/promises';
import type { Route } from '@delta/shared/routes/route';
import type { Response } from 'express';
import type { FileReply } from '../services/file.service';
import { jsonBytes } from './jsonBytes';

/** No API reply is a page, so it needs fewer headers than the web app. Any origin may ask: tokens are never cookies. */
const API_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
  'Cache-Control': 'no-store',
};

export function sendReply(response: Response, route: Route, reply: unknown): void | Promise<void> {
  if (route.response === 'file') return sendFile(response, reply as FileReply);
  if (reply === undefined) response.writeHead(204, API_HEADERS).end();
  else sendJson(response, route.creates ? 201 : 200, reply);
}

export function sendJson(response: Response, status: number, body: unknown): void {
  const json = jsonBytes(body);
  response.writeHead(status, {
    ...API_HEADERS,
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': json.length,
  });
  response.end(json);
}

async function sendFile(response: Response, { mimeType, length, cacheable, content }: FileReply): Promise<void> {
  const caching = cacheable ? { 'Cache-Control': 'public, max-age=31536000, immutable' } : {};
  response.writeHead(200, { ...API_HEADERS, ...caching, 'Content-Type': mimeType, 'Content-Length': length });
  // A failure part-way has already closed the connection, which is all that the client can be told.
  await pipeline(content, response).catch(() => {});
}
