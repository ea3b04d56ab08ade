/** A mistake that whoever ran the command can put right. Its message says how. */
export class UsageError extends Error {}

function isBadArgument(error: unknown): error is Error {
  return error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
}

/** Runs a command's body, so that a mistake of use ends in one line rather than a stack trace. */
export async function runCommand(body: () => Promise<void>): Promise<void> {
  try {
    await body();
  } catch (error) {
    console.error(error instanceof UsageError || isBadArgument(error) ? error.message : error);
    process.exit(1);
  }
}
