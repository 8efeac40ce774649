/** Runs a command's work, reports a failure in one line, and exits even if a connection is still open. */
export function runCommand(work: () => Promise<unknown>): void {
  const exit = (code: number): unknown => process.stdout.write('', () => process.exit(code));
  work().then(
    () => exit(0),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      exit(1);
    },
  );
}
