/** A reason not to start that the person at the terminal can fix: its message is printed alone. */
export class StartupError extends Error {
  name = 'StartupError';
}

/** Ends the process; only unexpected errors get a stack. */
export function exitWithError(error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
