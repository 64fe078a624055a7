import * as v from 'valibot';
import records from '../../__tests__/released/format-1/records.json';
import { reschedule } from '../transit/following/reschedule';
import { tripState } from '../transit/following/tripState';
import { followedTripFromFormat1 } from './followedTripMigration';

// Southfields to Eastwick, as version 1.0.0 stored it.
const OLD = JSON.parse(records['whistlestop.followedTrip']).value;
const [M1, , M2] = OLD.itinerary.legs;

const migrate = (changes = {}) => v.parse(followedTripFromFormat1, { ...OLD, ...changes });

function withM2(heard, changes) {
  const [m1, m2] = OLD.news;
  return migrate({ news: [m1, { ...m2, ...heard }], ...changes });
}

/** The ids of the notifications that the first launch after the update sets. */
function idsSetAt(now, trip) {
  const { toSet } = reschedule(tripState(trip, now).warnings, trip.scheduled, now);
  return toSet.map(({ id }) => trip.idPrefix + id);
}

test('a format 1 ride keeps all that it had, and is known by its trip', () => {
  expect(migrate().itinerary.legs[0]).toMatchObject({ ...M1, runId: M1.tripId });
});

test('a ride that a format 1 trip was planned around is still avoided', () => {
  const { request } = migrate({ request: { avoid: [M2] } });
  expect(request.avoid).toEqual([{ routeId: 'alderport:m2', runId: M2.tripId }]);
});

test('a format 1 ride keeps its delay', () => {
  expect(migrate().reports[M1.tripId]).toMatchObject({ departDelay: 20, arriveDelay: 20 });
});

test('a warning that is still set is replaced under its old id', () => {
  expect(idsSetAt(M1.depart, migrate())).toEqual(['ride-0', 'ride-1']);
});

test('a warning that has sounded is not set again', () => {
  expect(idsSetAt(OLD.scheduled['ride-0'], migrate())).toEqual(['ride-1']);
});

describe.each([
  ['canceled', { canceledStopIds: [M2.from.id, M2.to.id] }],
  ['skipsFrom', { canceledStopIds: [M2.from.id] }],
  ['skipsTo', { canceledStopIds: [M2.to.id] }],
  ['deleted', { isDeleted: true }],
])('a format 1 problem of the kind %s', (kind, heard) => {
  test('is still a problem', () => {
    expect(tripState(withM2(heard), M1.depart).problems).toMatchObject([{ kind }]);
  });

  test('is not told a second time', () => {
    const trip = withM2(heard, { scheduled: { cancellation: M1.depart } });
    expect(idsSetAt(M1.depart, trip)).toEqual(['ride-0']);
  });
});
