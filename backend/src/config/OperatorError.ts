/** A failure that whoever runs the server can mend. The command line prints its message and no stack. */
export class OperatorError extends Error {}

export function diskFull(): OperatorError {
  return new OperatorError('The disk is full; free some space and try again.');
}

/** Undefined for a failure that is the program's own fault. */
export function asOperatorError(error: unknown): OperatorError | undefined {
  if (error instanceof OperatorError) return error;
  const { code, path } = error as NodeJS.ErrnoException;
  if (code === 'ENOSPC') return diskFull();
  return path ? new OperatorError(`${path} cannot be used (${code}); check the path and its permissions.`) : undefined;
}
