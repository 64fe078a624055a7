import * as v from 'valibot';
import { planOn } from '../../__tests__/support/planning';
import { AS_TIMETABLED } from '../transit/following/runReport';
import { followedTripSchema } from './followedTripSchema';

test('a stored trip loses nothing of its itinerary or its reports', async () => {
  const network = {
    trips: ['Red: A 08:10, B 08:20', 'Blue: B 08:25, C 08:30'],
    stops: { A: [200, 0] },
  };
  const { request, outcome } = await planOn(network, [0, 0], 'C');
  const [itinerary] = outcome.itineraries;
  const [, ride] = itinerary.legs;
  const reports = { [ride.runId]: { ...AS_TIMETABLED, divertedLeg: ride } };
  const trip = { regionId: 'tiny', request, itinerary, reports, idPrefix: '1-', scheduled: {} };

  const opened = v.parse(followedTripSchema, JSON.parse(JSON.stringify(trip)));
  expect([opened.itinerary, opened.reports]).toEqual([itinerary, reports]);
});
