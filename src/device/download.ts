import { downloadFile, stopDownload } from 'react-native-fs';
import { USER_AGENT } from './userAgent';

const CONNECT_MS = 15_000;
const STALL_MS = 30_000;
const PROGRESS_INTERVAL_MS = 200;

/** Always settles, which the library's own promise does not when a download breaks on iOS. */
export function downloadTo(
  url: string,
  absolutePath: string,
  onProgress: (bytesWritten: number) => void,
): Promise<void> {
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let isOver = false;

  return new Promise<void>((resolve, reject) => {
    function restartStallTimer(): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => {
        reject(new Error('The download stalled.'));
        stopDownload(job.jobId);
      }, STALL_MS);
    }

    function report(bytesWritten: number): void {
      if (!isOver) {
        restartStallTimer();
        onProgress(bytesWritten);
      }
    }

    const job = downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers: { 'User-Agent': USER_AGENT },
      connectionTimeout: CONNECT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports no progress unless `begin` is given too.
      begin: () => report(0),
      progress: ({ bytesWritten }) => report(bytesWritten),
      resumable: () => reject(new Error('The download was interrupted.')),
    });
    restartStallTimer();

    job.promise
      .then(({ statusCode, bytesWritten }) => {
        if (statusCode !== 200) {
          throw new Error(`The server answered with status ${statusCode}.`);
        }
        report(bytesWritten);
      })
      .then(resolve, reject);
  }).finally(() => {
    isOver = true;
    clearTimeout(stallTimer);
  });
}
