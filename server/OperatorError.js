/** An error that the operator can correct. Entry points print its message without a stack. */
export class OperatorError extends Error {}

/** Prints an error that ends a command, and sets a failing exit code. */
export function reportFatalError(error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
