import { MAX_UPLOAD_BYTES } from '@delta/shared/schemas/files';
import type { RequestHandler } from 'express';
import { ApiError } from '../services/ApiError';

const PROCESS_BYTES = 20 * MAX_UPLOAD_BYTES;
const ACCOUNT_BYTES = 5 * MAX_UPLOAD_BYTES;

let heldBytes = 0;
const heldByAccount = new Map<string, number>();

function hold(accountId: string, bytes: number): void {
  heldBytes += bytes;
  const held = (heldByAccount.get(accountId) ?? 0) + bytes;
  if (held) heldByAccount.set(accountId, held);
  else heldByAccount.delete(accountId);
}

/** Uploads wait in memory until they are stored, so only so many bytes may be under way at once. */
export const withinUploadBudget: RequestHandler = (request, response, next) => {
  const accountId = response.locals.session?.user.id ?? '';
  const bytes = Math.min(Number(request.get('Content-Length') ?? Infinity), MAX_UPLOAD_BYTES);
  if (heldBytes + bytes > PROCESS_BYTES || (heldByAccount.get(accountId) ?? 0) + bytes > ACCOUNT_BYTES) {
    return next(new ApiError(429, 'too_many_requests', 'Too many uploads are under way; try again shortly.'));
  }
  // A client that left while its session was looked up will not close again.
  if (response.closed) return;
  hold(accountId, bytes);
  response.once('close', () => hold(accountId, -bytes));
  next();
};
