import type { CatalogEntry } from '../../api/catalog';
import { Observable, type Watchable } from '../Observable';

export type DownloadFailure = 'interrupted' | 'damaged' | 'needsNewerApp' | 'withdrawn';

/** Any other error in a download counts as an interruption. */
export class DownloadError extends Error {
  constructor(readonly failure: DownloadFailure) {
    super(`The download failed: ${failure}`);
  }
}

type DownloadState =
  | { status: 'running'; share: number }
  | { status: 'failed'; failure: DownloadFailure }
  | { status: 'canceled' };

export type Download = DownloadState & { entry: CatalogEntry };

export interface DownloadControls {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
}

type Work = (controls: DownloadControls) => Promise<void>;

type DownloadsById = Readonly<Record<string, Download | undefined>>;

/** Each region's last download since the app started, unless it succeeded. */
export class Downloads implements Watchable<DownloadsById> {
  private readonly byId = new Observable<DownloadsById>({});
  private readonly latest = new Map<
    string,
    { controller: AbortController; result: Promise<boolean> }
  >();

  readonly get = this.byId.get;
  readonly subscribe = this.byId.subscribe;

  /** False if the work failed or was canceled. It joins a download of the region that is running. */
  run(entry: CatalogEntry, work: Work): Promise<boolean> {
    const latest = this.latest.get(entry.id);
    if (latest && this.get()[entry.id]?.status === 'running') {
      return latest.result;
    }
    const controller = new AbortController();
    const result = this.attempt(entry, work, controller.signal);
    this.latest.set(entry.id, { controller, result });
    return result;
  }

  /** Stops a download, or dismisses its failure. */
  cancel(regionId: string): void {
    const download = this.get()[regionId];
    if (download) {
      this.latest.get(regionId)?.controller.abort();
      this.show(download.entry, { status: 'canceled' });
    }
  }

  private async attempt(entry: CatalogEntry, work: Work, signal: AbortSignal): Promise<boolean> {
    // Canceled work winds down in its own time, when the next download may already be running.
    const report = (state?: DownloadState): void => {
      if (!signal.aborted) {
        this.show(entry, state);
      }
    };
    report({ status: 'running', share: 0 });
    try {
      await work({ signal, onProgress: share => report({ status: 'running', share }) });
      report(undefined);
      return !signal.aborted;
    } catch (error) {
      const failure = error instanceof DownloadError ? error.failure : 'interrupted';
      report({ status: 'failed', failure });
      return false;
    }
  }

  private show(entry: CatalogEntry, state?: DownloadState): void {
    this.byId.set({ ...this.get(), [entry.id]: state && { ...state, entry } });
  }
}
