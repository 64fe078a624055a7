import { HttpError } from '../../src/services/Http';
import { launch, pass, restart, setConnection } from '../support/app';
import { town, townWith } from '../support/cities';
import { arrives, leaves, TRIP, tripUpdatesFile, update } from '../support/liveNetwork';
import { choose, departures, openStation, tap, text } from '../support/rider';
import { at } from '../support/tinyNetwork';

const ADDED_RED = update(
  { tripId: 'extra', routeId: 'Red', scheduleRelationship: TRIP.added },
  leaves('Market', '08:03'),
  arrives('Mill', '08:08'),
);

/** The subway's feed has one added train, and the buses' feed is down. */
function launchWithTwoFeeds() {
  const liveSources = ['Red', '7'].map(routes => ({
    format: 'gtfsRealtime',
    provides: 'departures',
    feeds: ['x'],
    routes,
    url: `https://operator.example/${routes}`,
  }));
  const answer = async ({ url }) =>
    url.endsWith('Red')
      ? tripUpdatesFile(at('08:00'), [ADDED_RED])
      : Promise.reject(new HttpError('refused'));
  return launch(townWith({ definition: { liveSources } }), {
    prepare: ({ http }) => jest.spyOn(http, 'get').mockImplementation(answer),
  });
}

async function openFirstRedRide() {
  await openStation('Market');
  await tap(departures('Red')[0]);
}

test('a canceled train stays hidden after a restart with no signal', async () => {
  await launch(town, { trips: { 'x:Red-08:05': 'canceled' } });
  await setConnection('offline');
  await restart();
  expect(departures('Red')).toEqual([expect.stringContaining('in 25 minutes, scheduled')]);
});

test('a trip that is deleted while its ride is open is not running', async () => {
  const { operator } = await launch();
  await openFirstRedRide();
  operator.setTrip('x:Red-08:05', 'deleted');
  await pass(31);
  expect(text('This service is not running.')).toBeOnTheScreen();
});

test('the ride of a train that only the feed knows keeps its stops in a tunnel', async () => {
  await launchWithTwoFeeds();
  await openFirstRedRide();
  await setConnection('offline');
  expect(text('Mill')).toBeOnTheScreen();
  expect(text('live')).toBeNull();
});

test('above live times, the banner names the line whose feed is down', async () => {
  await launchWithTwoFeeds();
  expect(text('No live times for 7')).toBeOnTheScreen();
});

test('a feed that is down gives no banner under a chip that hides its lines', async () => {
  await launchWithTwoFeeds();
  await choose('Subway');
  expect(text(/No live times|offline/)).toBeNull();
});
