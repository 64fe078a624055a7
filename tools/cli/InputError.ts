/** A fault in what a maintainer gave us. It is shown as one line, with no stack trace. */
export class InputError extends Error {
  constructor(source: string, cause: string) {
    super(`${source}: ${cause}`.replace(/\s+/g, ' '));
  }
}

/** Anything else is a bug of ours. */
export function isInputOrSystemFault(error: unknown): error is Error {
  return error instanceof InputError || (error instanceof Error && 'syscall' in error);
}

export function messageOf(error: unknown): string {
  return String(error).replace(/^\w*Error.*?: /, '');
}

/** A piece of outside text, cut short enough for a message. */
export function quote(text: string): string {
  return JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);
}
