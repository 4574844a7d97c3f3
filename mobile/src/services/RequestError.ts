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
