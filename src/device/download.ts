import { AppState, Platform } from 'react-native';
import { completeHandlerIOS, downloadFile, stopDownload } from 'react-native-fs';
import { USER_AGENT } from './userAgent';

const CONNECT_MS = 15_000;
const STALL_MS = 30_000;
const PROGRESS_INTERVAL_MS = 200;

/** iOS wakes the app for about 30 s when a download ends, and the file must be checked in that time. */
const STAY_AWAKE_MS = 20_000;

/** Always settles, which the library's own promise does not when a download breaks on iOS. */
export async function downloadTo(
  url: string,
  absolutePath: string,
  onProgress: (bytesWritten: number) => void,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) {
    throw new Error('The download was canceled.');
  }
  let isOver = false;
  let fail: (error: Error) => void;
  const failure = new Promise<never>((_, reject) => (fail = reject));

  function stop(reason: string): void {
    fail(new Error(reason));
    stopDownload(job.jobId);
  }

  function report(bytesWritten: number): void {
    if (!isOver) {
      stall.restart();
      onProgress(bytesWritten);
    }
  }

  const job = downloadFile({
    fromUrl: url,
    toFile: absolutePath,
    headers: { 'User-Agent': USER_AGENT },
    // iOS ends any other download when the phone locks or the rider switches app.
    background: true,
    connectionTimeout: CONNECT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    // iOS reports no progress unless `begin` is given too.
    begin: () => report(0),
    progress: ({ bytesWritten }) => report(bytesWritten),
    resumable: () => fail(new Error('The download was interrupted.')),
  });
  const stall = watchForStall(() => stop('The download stalled.'));
  const cancel = (): void => stop('The download was canceled.');
  signal.addEventListener('abort', cancel);

  try {
    const { statusCode, bytesWritten } = await Promise.race([job.promise, failure]);
    if (statusCode !== 200) {
      throw new Error(`The server answered with status ${statusCode}.`);
    }
    report(bytesWritten);
  } finally {
    isOver = true;
    stall.stop();
    signal.removeEventListener('abort', cancel);
    if (Platform.OS === 'ios') {
      setTimeout(() => completeHandlerIOS(job.jobId), STAY_AWAKE_MS);
    }
  }
}

/** Silence counts only while the app is in front, because a suspended app hears of no progress. */
function watchForStall(onStall: () => void): { restart: () => void; stop: () => void } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restart = (): void => {
    clearTimeout(timer);
    timer = AppState.currentState === 'active' ? setTimeout(onStall, STALL_MS) : undefined;
  };
  const subscription = AppState.addEventListener('change', restart);
  restart();
  return {
    restart,
    stop: () => {
      clearTimeout(timer);
      subscription.remove();
    },
  };
}
