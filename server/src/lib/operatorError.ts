/** A failure that the operator can correct. Commands print its message on one line, without a stack trace. */
export class OperatorError extends Error {}
