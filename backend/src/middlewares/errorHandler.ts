import { InvalidCursorError } from '@delta/shared/catalog/paging';
import type { ErrorRequestHandler } from 'express';
import { mongo } from 'mongoose';
import { logger } from '../config/logger';
import { sendJson } from '../routes/reply';
import { ApiError, invalidFields, unavailable } from '../services/ApiError';

export const errorHandler: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) return next(error);
  const refusal = asRefusal(error);
  if (!refusal || error instanceof mongo.MongoError) {
    logger.error({ err: error, method: request.method, route: request.route?.path }, 'A request failed');
  }
  const { status, code, message, fields } = refusal ?? { status: 500, code: 'internal', message: 'The server failed.' };
  sendJson(response, status, { error: { code, message, fields } });
};

function asRefusal(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof InvalidCursorError) return invalidFields({ cursor: 'invalid' });
  if (isDatabaseAway(error)) return unavailable();
  // Express and its body parser mark the client's mistakes with a status.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return new ApiError(413, 'body_too_large', 'The body is too large.');
  return status < 500 ? new ApiError(400, 'unreadable', 'The request cannot be read.') : undefined;
}

function isDatabaseAway(error: unknown): boolean {
  if (error instanceof mongo.MongoNetworkError || error instanceof mongo.MongoServerSelectionError) return true;
  if (!(error instanceof mongo.MongoError)) return false;
  const passing = ['RetryableWriteError', 'TransientTransactionError', 'UnknownTransactionCommitResult'];
  return passing.some((label) => error.hasErrorLabel(label));
}
