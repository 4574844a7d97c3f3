/** A request that did not succeed. `code` is the server's, or `offline` when no proper answer came. */
export class RequestError extends Error {
  constructor(
    readonly code: string,
    readonly status?: number,
    readonly fields?: Record<string, string>,
  ) {
    super(code);
  }
}

export const isOffline = (error: unknown): boolean => error instanceof RequestError && error.code === 'offline';

export const isNotFound = (error: unknown): boolean => error instanceof RequestError && error.status === 404;

/** A refusal that sending the same thing again would not change. */
export const isFinalRefusal = (error: unknown): error is RequestError =>
  error instanceof RequestError && [400, 403, 404, 409, 413, 422].includes(error.status ?? 0);
