import { pipeline } from 'node:stream/promises';
import type { Route } from '@delta/shared/routes/route';
import type { Response } from 'express';
import type { FileReply } from '../services/file.service';

export function sendReply(response: Response, route: Route, reply: unknown): void | Promise<void> {
  if (route.response === 'file') return sendFile(response, reply as FileReply);
  if (reply === undefined) response.status(204).end();
  else sendJson(response, route.creates ? 201 : 200, reply);
}

export function sendJson(response: Response, status: number, body: unknown): void {
  const json = Buffer.from(JSON.stringify(body));
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', json.length);
  response.setHeader('Cache-Control', 'no-store');
  response.end(json);
}

async function sendFile(response: Response, { mimeType, length, cacheable, content }: FileReply): Promise<void> {
  response.setHeader('Content-Type', mimeType);
  response.setHeader('Content-Length', length);
  response.setHeader('Cache-Control', cacheable ? 'public, max-age=31536000, immutable' : 'no-store');
  // A failure part-way has already closed the connection, which is all that the client can be told.
  await pipeline(content, response).catch(() => {});
}
