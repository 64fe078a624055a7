import { isInputOrSystemFault } from './InputError';

/** Runs a command's work. Bad input and file faults end it with one line; bugs keep their trace. */
export function runCommand(work: () => Promise<void>): void {
  work().catch((error: unknown) => {
    if (!isInputOrSystemFault(error)) {
      throw error;
    }
    process.stderr.write(`Error: ${error.message}\n`);
    process.exitCode = 1;
  });
}
