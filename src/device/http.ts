import { HttpError, type Http, type HttpFailure, type HttpRequest } from '../services/Http';
import { USER_AGENT } from './userAgent';

const COMMON_HEADERS = {
  'User-Agent': USER_AGENT,
  // Both systems keep a disk cache, which would serve old times and outlive "Clear all local data".
  'Cache-Control': 'no-cache, no-store',
};

/**
 * React Native's `fetch` wraps XMLHttpRequest and shows no header until the whole body has come, so
 * only the request itself can refuse a large answer early.
 */
function get({ url, headers, timeoutSeconds, maxBytes }: HttpRequest): Promise<Uint8Array> {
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
      if (request.status !== 200) {
        fail('refused');
      } else if (Number(request.getResponseHeader('Content-Length')) > maxBytes) {
        fail('tooLarge');
      }
    };
    request.onload = () => {
      const body = new Uint8Array(request.response as ArrayBuffer);
      if (body.length > maxBytes) {
        fail('tooLarge');
      } else {
        clearTimeout(timer);
        resolve(body);
      }
    };
    request.onerror = () => fail('unreachable');
    request.ontimeout = () => fail('timeout');

    request.responseType = 'arraybuffer';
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

export const http: Http = { get };
