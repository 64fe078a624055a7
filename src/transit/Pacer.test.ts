import { Pacer } from './Pacer';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('short work goes on without a pause', () => {
  new Pacer().yieldIfDue();
  expect(jest.getTimerCount()).toBe(0);
});

test('work that has used up its slice waits for a timer, which lets touches through', () => {
  const pacer = new Pacer();
  jest.setSystemTime(Date.now() + 100);
  pacer.yieldIfDue();
  expect(jest.getTimerCount()).toBe(1);
});

test('canceled work stops at its next breath', async () => {
  const signal = { aborted: false };
  const work = jest.fn(() => (signal.aborted = true));
  await new Pacer(signal).inBatches([1, 2, 3], 1, work).catch(() => undefined);
  expect(work).toHaveBeenCalledTimes(1);
});
