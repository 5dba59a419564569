/** Runs a command-line tool. A failure prints its message alone and sets the exit code. */
export function runCommand(main: () => Promise<void>): void {
  // A reader such as `head` may leave before the output ends.
  process.stdout.on('error', () => process.exit());
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
