/** A start-up failure that the operator can fix. It is printed as one line, without a stack. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** Ends the process for a `StartupError`, and rethrows any other error. */
export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
