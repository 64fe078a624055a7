import { oneLine, planOn } from '../../../../__tests__/support/planning';
import { at } from '../../../../__tests__/support/tinyNetwork';
import { ifRideMissed, ifTripMissed } from '../ifMissed';

test('a missed change is planned on from where it was missed', async () => {
  const trips = ['Red: A 08:00, B 08:10', 'Blue: B 08:15, C 08:30', 'Blue: B 09:15, C 09:30'];
  const { planner, request, outcome, zone } = await planOn({ trips }, 'A', 'C');
  const next = await planner.plan(ifRideMissed(request, outcome.itineraries[0].legs[1]));
  expect(oneLine(next.itineraries[0], zone, request.time)).toBe('Blue B 09:15 C 09:30');
});

describe('the cost of missing a trip', () => {
  const SHUTTLES = ['S: A 08:00, B 08:05', 'S: A 08:20, B 08:25'];
  const TRAIN = 'Rail: B 08:15, C 09:15';

  async function missedAt(trips) {
    const { request, outcome } = await planOn({ trips }, 'A', 'C');
    const { origin, time } = ifTripMissed(request, outcome.itineraries[0]);
    return [origin.name, time];
  }

  test('is counted from the door where every ride runs again within the hour', async () => {
    const trips = [...SHUTTLES, TRAIN, 'Rail: B 09:14, C 10:14'];
    expect(await missedAt(trips)).toEqual(['A', at('08:00:01')]);
  });

  test('is counted from a later ride that does not run again for an hour', async () => {
    const trips = [...SHUTTLES, TRAIN, 'Rail: B 09:15, C 10:15'];
    expect(await missedAt(trips)).toEqual(['B', at('08:15:01')]);
  });

  test('is counted from the longer of two rare rides', async () => {
    expect(await missedAt([SHUTTLES[0], TRAIN])).toEqual(['B', at('08:15:01')]);
  });
});
