/** A problem that the operator can fix. The command prints its message and no stack. */
export class OperatorError extends Error {}
