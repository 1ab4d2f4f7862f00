function formatError(error: unknown): string {
  // A refused connection to a host with several addresses has an empty message.
  if (error instanceof AggregateError) return error.errors.map(formatError).join('\n');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${formatError(error.cause)}` : error.message;
}

/** Runs an entry point. A failure prints its message, without a stack, and exits with code 1. */
export async function runCommand(run: () => Promise<unknown>): Promise<void> {
  try {
    await run();
  } catch (error) {
    console.error(formatError(error));
    process.exit(1);
  }
}
