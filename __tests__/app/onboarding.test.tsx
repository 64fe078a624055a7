import { screen } from '@testing-library/react-native';
import { happen, launchFresh, restart, setConnection } from '../support/app';
import { london, town } from '../support/cities';
import { holdNext } from '../support/phone';
import { button, heading, stations, tap, text } from '../support/rider';

async function reachCityList(setUp) {
  const phone = await launchFresh(town, setUp);
  await tap('Use my location');
  return phone;
}

test('the reason for location comes before the phone is asked anything', async () => {
  const { locator } = await launchFresh(town, {
    prepare: phone => ['locate', 'requestPermission'].map(name => jest.spyOn(phone.locator, name)),
  });
  expect(text(/uses your location, only while it is open/)).toBeOnTheScreen();
  expect(locator.requestPermission).not.toHaveBeenCalled();
  expect(locator.locate).not.toHaveBeenCalled();
});

test('a new rider allows location, picks a city and lands on its departures', async () => {
  await reachCityList();
  await tap('Tinytown');
  expect(stations()[0]).toBe('Market, 2 minutes on foot');
});

test('a rider who denies location picks a city and then a stop', async () => {
  await reachCityList({ location: 'denied' });
  await tap('Tinytown');
  expect(button('Search for a stop')).toBeOnTheScreen();
});

test('the city that the rider is in comes first', async () => {
  await reachCityList({ others: [london] });
  const [first] = screen.getAllByRole('button', { name: /Tinytown|London/ });
  expect(first).toHaveTextContent(/Tinytown.*You are here/);
});

test('a download shows how far it has come', async () => {
  const phone = await reachCityList();
  const download = holdNext(phone.files, 'download');
  await tap('Tinytown');

  const [, , onProgress] = await download.reached;
  await happen(() => onProgress(phone.hosted[0].bytes.length / 2));
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test('a lost connection offers a retry', async () => {
  await reachCityList();
  await setConnection('offline');
  await tap('Tinytown');
  expect(text(/The download did not finish/)).toBeOnTheScreen();

  await setConnection('metered');
  await tap('Retry');
  expect(heading('Nearby')).toBeOnTheScreen();
});

test.each([
  [{ sha256: '0'.repeat(64) }, /arrived damaged/],
  [{ formatVersion: 999 }, /needs a newer Whistlestop/],
])('a package listed with %j is refused with its reason', async (fault, reason) => {
  const phone = await reachCityList({
    prepare: ({ hosted }) =>
      (hosted[0] = { ...hosted[0], entry: { ...hosted[0].entry, ...fault } }),
  });
  await tap('Tinytown');
  expect(text(reason)).toBeOnTheScreen();
  expect(phone.disk.size).toBe(0);
});

test('the list of cities loads by itself when the connection comes back', async () => {
  await reachCityList({ connection: 'offline' });
  expect(heading('The list of cities could not be loaded')).toBeOnTheScreen();

  await setConnection('unmetered');
  expect(button('Tinytown')).toBeOnTheScreen();
});

test('an app that is killed in mid-download reopens on the list, with no file left', async () => {
  const phone = await reachCityList();
  holdNext(phone.files, 'sha256');
  await tap('Tinytown');
  await restart();

  expect(heading('Pick your city')).toBeOnTheScreen();
  expect(phone.disk.size).toBe(0);
});
