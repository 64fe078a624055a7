export interface HttpRequest {
  url: string;
  headers?: Readonly<Record<string, string>>;
  timeoutSeconds: number;
  maxBytes: number;
}

export type HttpFailure = 'timeout' | 'unreachable' | 'refused' | 'tooLarge';

/** Carries no URL, since a URL can hold an operator's key. */
export class HttpError extends Error {
  readonly failure: HttpFailure;

  constructor(failure: HttpFailure) {
    super(`Request failed: ${failure}`);
    this.failure = failure;
  }
}

export interface Http {
  /** The body of a 200 response. Anything else rejects with an HttpError. Keeps no cookies. */
  get(request: HttpRequest): Promise<Uint8Array>;
}
