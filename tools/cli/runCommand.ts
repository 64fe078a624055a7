import { InputError } from './InputError';

/** Runs a command's work. Bad input and file faults end it with one line; bugs keep their trace. */
export function runCommand(work: () => Promise<void>): void {
  work().catch((error: unknown) => {
    const isSystemFault = error instanceof Error && 'syscall' in error;
    if (!(error instanceof InputError || isSystemFault)) {
      throw error;
    }
    process.stderr.write(`Error: ${error.message}\n`);
    process.exitCode = 1;
  });
}
