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

type DownloadsById = Readonly<Record<string, Download | undefined>>;

/** Each region's last download since the app started, unless it succeeded. */
export class Downloads implements Watchable<DownloadsById> {
  private readonly byId = new Observable<DownloadsById>({});
  private readonly running = new Map<string, AbortController>();

  readonly get = this.byId.get;
  readonly subscribe = this.byId.subscribe;

  /** False if the work failed or was canceled, or if the region is being downloaded already. */
  async run(
    entry: CatalogEntry,
    work: (controls: DownloadControls) => Promise<void>,
  ): Promise<boolean> {
    if (this.running.has(entry.id)) {
      return false;
    }
    const controller = new AbortController();
    const { signal } = controller;
    // Canceled work winds down in its own time, when the next download may already be running.
    const report = (state?: DownloadState): void => {
      if (!signal.aborted) {
        this.report(entry, state);
      }
    };

    this.running.set(entry.id, controller);
    report({ status: 'running', share: 0 });
    try {
      await work({ signal, onProgress: share => report({ status: 'running', share }) });
      report();
      return !signal.aborted;
    } catch (error) {
      const failure = error instanceof DownloadError ? error.failure : 'interrupted';
      report({ status: 'failed', failure });
      return false;
    }
  }

  /** Stops a download, or dismisses its failure. */
  cancel(regionId: string): void {
    const download = this.get()[regionId];
    if (download) {
      this.running.get(regionId)?.abort();
      this.report(download.entry, { status: 'canceled' });
    }
  }

  private report(entry: CatalogEntry, state?: DownloadState): void {
    if (state?.status !== 'running') {
      this.running.delete(entry.id);
    }
    this.byId.set({ ...this.get(), [entry.id]: state && { ...state, entry } });
  }
}
