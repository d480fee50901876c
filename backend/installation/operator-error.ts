/** A problem that whoever runs the server can mend. It is shown as its message, with no stack. */
export class OperatorError extends Error {}
