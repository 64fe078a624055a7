import { startPhone } from '../../__tests__/native/startPhone';

/** The native promise stays pending until the test settles it, as it can for ever on iOS. */
function startDownload() {
  const job = {};
  const stopDownload = jest.fn();
  const downloadFile = options =>
    new Promise((finish, fail) => Object.assign(job, { options, finish, fail }));
  const completeHandlerIOS = jest.fn();
  const { AppState, DeviceEventEmitter } = startPhone('ios', {
    RNFSManager: { downloadFile, stopDownload, completeHandlerIOS },
  });
  AppState.currentState = 'active';
  const controller = new AbortController();

  const progress = [];
  const { downloadTo } = jest.requireActual('./download');
  const result = downloadTo(
    'https://host.example/a',
    '/a',
    bytes => progress.push(bytes),
    controller.signal,
  );
  const emit = (event, body) =>
    DeviceEventEmitter.emit(event, { jobId: job.options.jobId, ...body });

  function receive(bytesWritten) {
    if (job.options.hasBeginCallback) {
      emit('DownloadProgress', { bytesWritten });
    }
  }

  function changeAppState(state) {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
    // Only a background session outlives the app's suspension.
    if (state === 'background' && !job.options.background) {
      job.fail(new Error('The network connection was lost.'));
    }
  }

  return {
    result,
    progress,
    job,
    stopDownload,
    completeHandlerIOS,
    controller,
    emit,
    receive,
    changeAppState,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('progress is reported up to the last byte', async () => {
  const { result, progress, job, receive } = startDownload();
  receive(40);
  job.finish({ statusCode: 200, bytesWritten: 100 });
  await result;
  expect(progress).toEqual([40, 100]);
});

test('a 404 fails, although the library resolves', async () => {
  const { result, job } = startDownload();
  job.finish({ statusCode: 404, bytesWritten: 0 });
  await expect(result).rejects.toThrow('status 404');
});

test('a full disk fails with its cause', async () => {
  const { result, job } = startDownload();
  job.fail(new Error('No space left on device'));
  await expect(result).rejects.toThrow('No space left');
});

test('a break that iOS only offers to resume is a failure', async () => {
  const { result, emit } = startDownload();
  emit('DownloadResumable');
  await expect(result).rejects.toThrow('interrupted');
});

test('a download that is silent for half a minute is given up', async () => {
  const { result, job, stopDownload } = startDownload();
  jest.advanceTimersByTime(30_000);
  await expect(result).rejects.toThrow('stalled');
  expect(stopDownload).toHaveBeenCalledWith(job.options.jobId);
});

test('a slow download goes on while bytes keep coming', async () => {
  const { result, job, receive } = startDownload();
  for (const bytes of [1, 2, 3]) {
    jest.advanceTimersByTime(20_000);
    receive(bytes);
  }
  job.finish({ statusCode: 200, bytesWritten: 3 });
  await expect(result).resolves.toBeUndefined();
});

test('no progress is reported after a failure', async () => {
  const { result, progress, emit, receive } = startDownload();
  emit('DownloadResumable');
  await Promise.allSettled([result]);
  receive(40);
  expect(progress).toEqual([]);
});

test('a download outlasts five minutes of a locked phone', async () => {
  const { result, job, changeAppState } = startDownload();
  changeAppState('background');
  jest.advanceTimersByTime(300_000);
  changeAppState('active');
  job.finish({ statusCode: 200, bytesWritten: 100 });
  await expect(result).resolves.toBeUndefined();
});

test('silence counts again once the app is back in front', async () => {
  const { result, changeAppState } = startDownload();
  changeAppState('background');
  changeAppState('active');
  jest.advanceTimersByTime(30_000);
  await expect(result).rejects.toThrow('stalled');
});

test('iOS is told that it may suspend the app, after time to check the file', async () => {
  const { result, job, completeHandlerIOS } = startDownload();
  job.finish({ statusCode: 200, bytesWritten: 100 });
  await result;
  expect(completeHandlerIOS).not.toHaveBeenCalled();
  jest.advanceTimersByTime(20_000);
  expect(completeHandlerIOS).toHaveBeenCalledWith(job.options.jobId);
});

test('a canceled download is stopped and fails, although iOS never settles it', async () => {
  const { result, job, stopDownload, controller } = startDownload();
  controller.abort();
  await expect(result).rejects.toThrow('canceled');
  expect(stopDownload).toHaveBeenCalledWith(job.options.jobId);
});
