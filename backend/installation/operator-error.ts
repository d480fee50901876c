/** A problem that whoever runs the server can mend. It is shown as its message, with no stack. */
export class OperatorError extends Error {}

/** What the system or the database refuses carries a code and says why. Anything else is our fault. */
export function isExplained(error: unknown): error is Error {
  return error instanceof OperatorError || (error instanceof Error && 'code' in error);
}
