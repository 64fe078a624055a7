/** Where a build says what it is doing. */
export interface Reporter {
  progress(message: string): void;
  warn(message: string): void;
}

export const silentReporter: Reporter = { progress: () => undefined, warn: () => undefined };

export const terminalReporter: Reporter = {
  progress: message => process.stderr.write(`${message}\n`),
  warn: message => process.stderr.write(`Warning: ${message}\n`),
};
