import type { Connectivity } from '../../src/services/Connectivity';
import { HttpError, type Http, type HttpAnswer, type HttpRequest } from '../../src/services/Http';
import { operatorRequest } from '../live/addresses';
import type { FakeOperator } from '../live/fakeOperator';

export const PACKAGE_HOST_URL = 'https://packages.example';

/** Gives a file of the package host, or rejects. */
export type FileHost = (name: string, onProgress?: (bytes: number) => void) => Promise<Uint8Array>;

/** The file host and the sample regions' operators. No real address is ever called. */
export class FakeInternet implements Http {
  /** Every address that the app has tried, offline too. */
  readonly requests: string[] = [];

  constructor(
    private readonly connectivity: Connectivity,
    private readonly fileHost: FileHost,
    readonly operatorOf: (regionId: string) => Promise<FakeOperator>,
  ) {}

  get({ url }: HttpRequest): Promise<Uint8Array> {
    return this.read(url);
  }

  /** The operators stamp each file with the time, so it has always changed. */
  async getIfChanged(request: HttpRequest): Promise<HttpAnswer> {
    return { body: await this.get(request), validators: {} };
  }

  async read(url: string, onProgress?: (bytes: number) => void): Promise<Uint8Array> {
    this.requests.push(url);
    if ((await this.connectivity.current()) !== 'offline') {
      if (url.startsWith(`${PACKAGE_HOST_URL}/`)) {
        return this.fileHost(url.slice(PACKAGE_HOST_URL.length + 1), onProgress);
      }
      const request = operatorRequest(url);
      if (request) {
        return (await this.operatorOf(request.regionId))[request.file]();
      }
    }
    throw new HttpError('unreachable');
  }
}
