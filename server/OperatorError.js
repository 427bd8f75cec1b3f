import { inspect } from 'node:util';

/** An error that the operator can correct. Entry points print its message without a stack. */
export class OperatorError extends Error {}

/** Prints an error that ends a command, and exits with code 1. */
export function reportFatalError(error) {
  const text = error instanceof OperatorError ? error.message : inspect(error);
  // Without a password to send, pg leaves its socket open, so the process would not end by itself.
  process.stderr.write(`${text}\n`, () => process.exit(1));
}
