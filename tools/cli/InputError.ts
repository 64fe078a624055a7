/** A fault in what a maintainer gave us. It is shown as one line, with no stack trace. */
export class InputError extends Error {
  constructor(source: string, cause: string) {
    super(`${source}: ${cause}`);
  }
}
