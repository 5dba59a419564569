import path from 'node:path';

/**
 * Resolves a path argument against the folder in which the command was typed. npm runs every script
 * in the project's root, and passes that folder in `INIT_CWD`.
 */
export const asTyped = (file: string): string => path.resolve(process.env.INIT_CWD ?? '.', file);

/** Runs a command-line tool. A failure prints its message alone and sets the exit code. */
export function runCommand(main: () => Promise<void>): void {
  // A reader such as `head` may leave before the output ends.
  process.stdout.on('error', () => process.exit());
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
