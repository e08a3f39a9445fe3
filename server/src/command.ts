/** A failure that the operator can correct, reported as its message alone. */
export class OperatorError extends Error {}

/** Runs the body of a command-line program, and exits with status 1 when it fails. */
export function runCommand(command: () => Promise<unknown>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}
