import { readInPieces } from '../lib/readInPieces';
import {
  HttpError,
  type Http,
  type HttpAnswer,
  type HttpFailure,
  type HttpRequest,
  type Validators,
} from '../services/Http';
import { USER_AGENT } from './userAgent';

const OK = 200;
const NOT_MODIFIED = 304;

const COMMON_HEADERS = {
  'User-Agent': USER_AGENT,
  // A disk cache would serve old times and outlive "Clear all local data". `no-cache` would do too
  // much: some servers then ignore a condition and send the whole file.
  'Cache-Control': 'max-age=0, no-store',
};

/** Native memory is freed once a blob and all of its slices are closed. The types lack the method. */
type NativeBlob = Blob & { close(): void };

async function get(request: HttpRequest): Promise<Uint8Array> {
  return readBody(await send(request, [OK]), request.maxBytes);
}

async function getIfChanged(request: HttpRequest, last: Validators): Promise<HttpAnswer | null> {
  const headers = {
    ...request.headers,
    ...(last.etag && { 'If-None-Match': last.etag }),
    ...(last.modifiedAt && { 'If-Modified-Since': last.modifiedAt }),
  };
  const answered = await send({ ...request, headers }, [OK, NOT_MODIFIED]);
  const body = await readBody(answered, request.maxBytes);
  const validators = {
    etag: answered.getResponseHeader('ETag'),
    modifiedAt: answered.getResponseHeader('Last-Modified'),
  };
  return answered.status === NOT_MODIFIED ? null : { body, validators };
}

/**
 * React Native's `fetch` wraps XMLHttpRequest and shows no header until the whole body has come, so
 * only the request itself can refuse a large answer early.
 */
function send(
  { url, headers, timeoutSeconds, maxBytes }: HttpRequest,
  acceptedStatuses: readonly number[],
): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const timer = setTimeout(() => fail('timeout'), timeoutSeconds * 1000);

    function fail(failure: HttpFailure): void {
      clearTimeout(timer);
      reject(new HttpError(failure));
      request.abort();
    }

    request.onreadystatechange = () => {
      if (request.readyState !== request.HEADERS_RECEIVED) {
        return;
      }
      if (!acceptedStatuses.includes(request.status)) {
        fail('refused');
      } else if (Number(request.getResponseHeader('Content-Length')) > maxBytes) {
        fail('tooLarge');
      }
    };
    request.onload = () => {
      clearTimeout(timer);
      resolve(request);
    };
    request.onerror = () => fail('unreachable');
    request.ontimeout = () => fail('timeout');

    // An `arraybuffer` is decoded from base64 in one piece, which freezes the screen.
    request.responseType = 'blob';
    request.withCredentials = false;
    // Both limits are needed: Android pauses our timer in the background, and iOS applies this one
    // only to silence.
    request.timeout = timeoutSeconds * 1000;

    try {
      request.open('GET', url);
      for (const [name, value] of Object.entries({ ...COMMON_HEADERS, ...headers })) {
        request.setRequestHeader(name, value);
      }
      request.send();
    } catch {
      fail('unreachable');
    }
  });
}

async function readBody(answered: XMLHttpRequest, maxBytes: number): Promise<Uint8Array> {
  const blob = answered.response as NativeBlob;
  try {
    if (blob.size > maxBytes) {
      throw new HttpError('tooLarge');
    }
    return await readInPieces(blob.size, (start, end) => {
      const piece = blob.slice(start, end) as NativeBlob;
      return readBase64(piece).finally(() => piece.close());
    });
  } finally {
    blob.close();
  }
}

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => {
      const dataUrl = reader.result as string;
      resolve(dataUrl.slice(dataUrl.indexOf(',') + 1));
    };
    reader.onerror = () => reject(new HttpError('unreachable'));
    reader.readAsDataURL(blob);
  });
}

export const http: Http = { get, getIfChanged };
