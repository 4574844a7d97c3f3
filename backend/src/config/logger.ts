import { pino } from 'pino';

export const logger = pino({
  base: undefined,
  serializers: {
    // Database and mail errors quote the values they failed on, so only the kind and the place are logged.
    err: (error: Error & { code?: unknown }) => ({
      type: error.name,
      code: error.code,
      stack: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
    }),
  },
});
