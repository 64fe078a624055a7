import { startPhone } from '../../__tests__/native/startPhone';

const DENIED = 1;
const AVAILABLE = 2;
const UNMETERED = 2;

function setUp({ status = AVAILABLE, platform = 'android' } = {}) {
  const native = {
    status: async () => status,
    configure: jest.fn(() =>
      status === AVAILABLE ? Promise.resolve(status) : Promise.reject(status),
    ),
    finish: jest.fn(),
  };
  const { AppRegistry, DeviceEventEmitter } = startPhone(platform, { RNBackgroundFetch: native });
  const headless = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  return {
    ...jest.requireActual('./backgroundTasks'),
    native,
    async wake({ timeout }) {
      DeviceEventEmitter.emit('fetch', { taskId: 'run', timeout });
      await new Promise(setImmediate);
    },
    wakeHeadless({ timeout }) {
      const [, provideTask] = headless.mock.calls[0];
      return provideTask()({ taskId: 'run', timeout });
    },
  };
}

test('runs are asked for on Wi-Fi, also after the app is closed or the phone restarts', async () => {
  const { backgroundTasks, native } = setUp();
  await backgroundTasks.register(jest.fn());
  expect(native.configure.mock.calls[0][0]).toMatchObject({
    requiredNetworkType: UNMETERED,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('on iOS, where each launch restarts the wait, a run fits between launches two hours apart', async () => {
  const { backgroundTasks, native } = setUp({ platform: 'ios' });
  await backgroundTasks.register(jest.fn());
  expect(native.configure.mock.calls[0][0].minimumFetchInterval).toBeLessThan(120);
});

test('a run is finished only when its task has ended', async () => {
  const { backgroundTasks, native, wake } = setUp();
  let endTask;
  await backgroundTasks.register(() => new Promise(resolve => (endTask = resolve)));
  await wake({ timeout: false });
  expect(native.finish).not.toHaveBeenCalled();
  endTask();
  await new Promise(setImmediate);
  expect(native.finish).toHaveBeenCalledWith('run');
});

test('a run is finished when its task fails', async () => {
  const { backgroundTasks, native, wake } = setUp();
  await backgroundTasks.register(() => Promise.reject(new Error('offline')));
  await wake({ timeout: false });
  expect(native.finish).toHaveBeenCalledWith('run');
});

test('a run is finished when its time is up', async () => {
  const { backgroundTasks, native, wake } = setUp();
  await backgroundTasks.register(() => new Promise(() => {}));
  await wake({ timeout: false });
  await wake({ timeout: true });
  expect(native.finish).toHaveBeenCalledWith('run');
});

test('it is no error that the rider has switched background refresh off', async () => {
  await expect(
    setUp({ status: DENIED }).backgroundTasks.register(jest.fn()),
  ).resolves.toBeUndefined();
});

test('the headless task runs and is finished', async () => {
  const { registerHeadlessTask, native, wakeHeadless } = setUp();
  const task = jest.fn();
  registerHeadlessTask(task);
  await wakeHeadless({ timeout: false });
  expect(task).toHaveBeenCalledTimes(1);
  expect(native.finish).toHaveBeenCalledWith('run');
});

test('a headless timeout finishes the run without starting the task again', async () => {
  const { registerHeadlessTask, native, wakeHeadless } = setUp();
  const task = jest.fn();
  registerHeadlessTask(task);
  await wakeHeadless({ timeout: true });
  expect(task).not.toHaveBeenCalled();
  expect(native.finish).toHaveBeenCalledWith('run');
});
