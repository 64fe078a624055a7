import {
  bringBack,
  happen,
  launch,
  restart,
  sendToBackground,
  setConnection,
} from '../support/app';
import { town, townWith } from '../support/cities';
import { holdNext } from '../support/phone';
import { button, departures, openStation, openTab, tap, text } from '../support/rider';
import { at } from '../support/tinyNetwork';

const nextWeek = townWith({ firstDay: '2027-01-11', trips: ['New: Market 08:10, Hill 08:30'] });
const morningOf = day => at('08:00', day);
const hasNewTimetable = () => departures('New').length > 0;

async function launchBeforeUpdate(update = nextWeek, setUp = {}) {
  const phone = await launch(town, setUp);
  phone.hosted[0] = await update.build();
  return phone;
}

test.each([
  ['2027-01-14', 'unmetered', false],
  ['2027-01-15', 'unmetered', true],
  ['2027-01-15', 'metered', false],
  ['2027-02-07', 'metered', true],
])(
  'a package from 8 Jan that ends on 7 Feb, opened on %s (%s), is updated: %s',
  async (day, connection, isUpdated) => {
    await launchBeforeUpdate(nextWeek, { connection });
    await restart(morningOf(day));
    expect(hasNewTimetable()).toBe(isUpdated);
  },
);

test('a download that failed on mobile data is not started again at each reconnection', async () => {
  const { files } = await launchBeforeUpdate(nextWeek, { connection: 'metered' });
  const download = jest.spyOn(files, 'download').mockRejectedValue(new Error('No signal'));
  await restart(morningOf('2027-02-07'));
  await setConnection('offline');
  await setConnection('metered');
  expect(download).toHaveBeenCalledTimes(1);
});

test('leaving Wi-Fi during the weekly check spends no mobile data', async () => {
  const { http } = await launchBeforeUpdate();
  await openTab('Settings');
  await sendToBackground();
  const catalog = holdNext(http, 'get');
  await bringBack(morningOf('2027-01-15'));
  await setConnection('metered');

  await happen(catalog.proceed);
  await openTab('Nearby');
  expect(hasNewTimetable()).toBe(false);
});

test('an app that is never closed updates on a return, and keeps one file', async () => {
  const { disk } = await launchBeforeUpdate();
  await sendToBackground();
  await bringBack(morningOf('2027-01-15'));
  expect(hasNewTimetable()).toBe(true);
  expect(disk.size).toBe(1);
});

test('the background task updates while the app is closed', async () => {
  const phone = await launchBeforeUpdate(nextWeek, {
    prepare: ({ backgroundTasks }) => jest.spyOn(backgroundTasks, 'register'),
  });
  const [task] = phone.backgroundTasks.register.mock.lastCall;
  await sendToBackground();
  phone.now = morningOf('2027-01-15');
  await happen(task);

  await setConnection('offline');
  await restart();
  expect(hasNewTimetable()).toBe(true);
});

test('a package that has not started yet does not erase today', async () => {
  await launchBeforeUpdate();
  await openTab('Settings');
  await tap('Update Tinytown');
  await openTab('Nearby');
  expect(text('There is no newer timetable yet.')).toBeOnTheScreen();
  expect(departures('Red')).toHaveLength(2);
});

test('an older package on the host does not replace the one on the phone', async () => {
  await launchBeforeUpdate(townWith({ firstDay: '2026-12-28' }));
  await openTab('Settings');
  await tap('Update Tinytown');
  expect(text('There is no newer timetable yet.')).toBeOnTheScreen();
  expect(text(/Valid to 7 Feb/)).toBeOnTheScreen();
});

test('a failed update keeps the old timetable and offers a retry', async () => {
  const { files } = await launchBeforeUpdate(nextWeek, { now: morningOf('2027-01-12') });
  jest.spyOn(files, 'download').mockRejectedValueOnce(new Error('Connection lost'));
  await openTab('Settings');
  await tap('Update Tinytown');
  await openTab('Nearby');
  expect(departures('Red')).toHaveLength(2);

  await openTab('Settings');
  await tap('Retry');
  await openTab('Nearby');
  expect(hasNewTimetable()).toBe(true);
});

test('the weekly check does not bring back a city that is deleted meanwhile', async () => {
  const phone = await launchBeforeUpdate();
  await openTab('Settings');
  await sendToBackground();
  const catalog = holdNext(phone.http, 'get');
  await bringBack(morningOf('2027-01-15'));
  await tap('Delete Tinytown');
  await tap('Delete');

  await happen(catalog.proceed);
  expect(phone.disk.size).toBe(0);
});

test('an open stop stays open through an update', async () => {
  await launchBeforeUpdate();
  await openStation('Market');
  await sendToBackground();
  await bringBack(morningOf('2027-01-15'));
  expect(button('Follow New')).toBeOnTheScreen();
});

test('the rider is warned a week before the timetable ends', async () => {
  await launch(town, { now: morningOf('2027-01-31') });
  expect(text('Timetable ends 7 Feb')).toBeOnTheScreen();
});

test('a timetable that has ended says so and offers an update', async () => {
  await launchBeforeUpdate(nextWeek, { now: morningOf('2027-02-09') });
  expect(text('Timetable ended 7 Feb')).toBeOnTheScreen();
  await tap('Update');
  expect(hasNewTimetable()).toBe(true);
});
