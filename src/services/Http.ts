export interface HttpRequest {
  url: string;
  headers?: Readonly<Record<string, string>>;
  timeoutSeconds: number;
  maxBytes: number;
}

/** How a server tells one edition of a file from the next: `ETag` and `Last-Modified`. */
export interface Validators {
  etag?: string | null;
  modifiedAt?: string | null;
}

export interface HttpAnswer {
  body: Uint8Array;
  validators: Validators;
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
  /** The same as a conditional request. Null where the file is still the one that `last` came with. */
  getIfChanged(request: HttpRequest, last: Validators): Promise<HttpAnswer | null>;
}
