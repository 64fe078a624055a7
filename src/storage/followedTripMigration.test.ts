import * as v from 'valibot';
import { followedTripFromFormat1 } from './followedTripMigration';

const oldRide = { kind: 'ride', tripId: 'x:early', route: { id: 'x:Red' }, depart: 100 };
const migrated = v.parse(followedTripFromFormat1, {
  request: { avoid: [oldRide] },
  itinerary: { legs: [oldRide] },
});

test('a format 1 ride keeps all that it had, and is known by its trip', () => {
  expect(migrated.itinerary.legs).toMatchObject([{ ...oldRide, runId: 'x:early' }]);
});

test('a ride that a format 1 trip was planned around is still avoided', () => {
  expect(migrated.request.avoid).toEqual([{ routeId: 'x:Red', runId: 'x:early' }]);
});
