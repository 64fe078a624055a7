import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';
import { App } from '../../src/App';
import { openStores } from '../../src/storage/stores';
import { town } from './cities';
import { createPhone } from './phone';

/** The sheet library asks for a native view's number, and Jest has no native views. */
const HARMLESS_WARNING = "Couldn't find the scrollable node handle id!";
const STEP_SECONDS = 15;

const appStateListeners = new Set();
let phone;
let commits = 0;
let complaints;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  }
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

afterEach(() => {
  const unexpected = complaints.filter(complaint => complaint !== HARMLESS_WARNING);
  if (unexpected.length > 0) {
    throw new Error(`The app complained:\n${unexpected.join('\n')}`);
  }
});

/**
 * Opens the whole app on a phone that has a city downloaded, and returns that phone.
 * `others` are downloaded too, and `prepare` can change the phone before the app opens.
 */
export async function launch(city = town, { others = [], prepare, ...options } = {}) {
  await setUpPhone(city, others, options);
  const { packages, settings } = await openStores({ ...phone });
  for (const { entry } of phone.hosted) {
    await packages.download(entry);
  }
  const selectedRegionId = phone.hosted[0].entry.id;
  await settings.update(all => ({ ...all, hasSeenWelcome: true, selectedRegionId }));
  phone.http.requests.length = 0;
  return open(options, prepare);
}

/** The same on a phone that has never run the app. The cities wait on the file host. */
export async function launchFresh(city = town, { others = [], prepare, ...options } = {}) {
  await setUpPhone(city, others, options);
  return open(options, prepare);
}

/** Kills the app and opens it again, perhaps at a later time. */
export async function restart(time = phone.now) {
  screen.unmount();
  AppState.currentState = 'active';
  jumpTo(time);
  await open({});
}

export const sendToBackground = () => changeAppState('background');

/** No timer runs in between, as when a phone suspends the app. */
export function bringBack(time = phone.now) {
  jumpTo(time);
  return changeAppState('active');
}

export const setConnection = connection => happen(() => phone.connectivity.set(connection));

/** Lets time pass with the app's timers running. */
export async function pass(seconds) {
  for (let left = seconds; left > 0; left -= STEP_SECONDS) {
    const step = Math.min(left, STEP_SECONDS);
    phone.now += step;
    phone.notifications.advanceTo(phone.now);
    await happen(() => jest.advanceTimersByTimeAsync(step * 1000));
  }
}

/** Does something, then lets the app work until the screen is still. The phone's clock stands. */
export async function happen(event, millisecondsPerRound = 2) {
  await act(async () => void (await event()));
  for (let stillRounds = 0; stillRounds < 2;) {
    const before = commits;
    await act(() => jest.advanceTimersByTimeAsync(millisecondsPerRound));
    stillRounds = commits === before ? stillRounds + 1 : 0;
  }
}

async function setUpPhone(city, others, { now = city.now, utcOffset = city.utcOffset, ...rider }) {
  const hosted = await Promise.all([city, ...others].map(each => each.build()));
  const { position = city.position, location = 'granted' } = rider;
  phone = await createPhone({ hosted, now, utcOffset });
  Object.assign(phone.locator, { position, permission: location });
  phone.operator = await phone.http.operatorOf(hosted[0].entry.id);
  city.punctualTrips.forEach(id => phone.operator.setTrip(id, { delaySeconds: 0 }));
}

async function open({ connection, trips = {} }, prepare) {
  if (connection) {
    phone.connectivity.set(connection);
  }
  Object.entries(trips).forEach(([id, fate]) => phone.operator.setTrip(id, fate));
  await prepare?.(phone);
  // A copy of the services shares nothing that the last run kept in memory.
  render(
    <Profiler id="app" onRender={() => commits++}>
      <App services={{ ...phone }} />
    </Profiler>,
  );
  await happen(() => undefined);
  return phone;
}

function jumpTo(time) {
  jest.setSystemTime(Date.now() + (time - phone.now) * 1000);
  phone.now = time;
  phone.notifications.advanceTo(time);
}

function changeAppState(state) {
  AppState.currentState = state;
  return happen(() => [...appStateListeners].forEach(listener => listener(state)));
}
