import * as v from 'valibot';
import { RIVER_BANKS } from '../../__tests__/support/streets';
import { metres, tinyRegion } from '../../__tests__/support/tinyNetwork';
import { ONE_TRIP } from '../__tests__/support';
import { Answerer } from './Answerer';
import { requestSchema } from './requests';

async function answerTo(request, network) {
  const region = await tinyRegion({
    trips: ONE_TRIP,
    stops: { A: [0, 0], B: [5000, 0] },
    ...network,
  });
  const time = '2027-01-08T07:50:00-05:00';
  return new Answerer(region).answer(v.parse(requestSchema, { time, ...request }));
}

describe('plan', () => {
  const PLAN = { ask: 'plan', mode: 'departAt', origin: metres(0), destination: metres(5000) };

  test('finds a trip in a region with planning', async () => {
    expect((await answerTo(PLAN)).itineraries).toHaveLength(1);
  });

  test('gives a cause in place of trips in a region with no planning', async () => {
    expect(await answerTo(PLAN, { definition: { plannerSupported: false } })).toMatchObject({
      itineraries: [],
      cause: 'plannerNotSupported',
    });
  });
});

test('a stop that the package lacks gives a cause in place of departures', async () => {
  expect(await answerTo({ ask: 'departures', stopId: 'x:Nowhere' })).toEqual({
    departures: [],
    cause: 'unknownOrUnservedStop',
  });
});

test.each([
  ['of a misspelt feed', { feed: 'y', file: 'y.pb' }, 'y.pb: the package has no feed "y", only x'],
  ['that is a folder', { feed: 'x', file: __dirname }, `${__dirname}: cannot be read`],
])('a recording %s is refused by name', async (_, recording, message) => {
  const request = { ask: 'departures', stopId: 'x:A', tripUpdates: [recording] };
  await expect(answerTo(request)).rejects.toThrow(message);
});

test('a day that the month lacks is refused', async () => {
  const request = { ask: 'departures', stopId: 'x:A', time: '2027-02-30T08:00Z' };
  await expect(answerTo(request)).rejects.toThrow('Expected a date that exists');
});

test('the walk to a nearby station is to its nearest stop on this side of a river', async () => {
  const { stations } = await answerTo(
    { ask: 'nearby', ...metres(0, -100) },
    {
      trips: ['Red: FarBank 08:00, B 08:10', 'Blue: ThisBank 08:00, B 08:10'],
      stops: {
        Bridge: [0, 0, { location_type: 1 }],
        FarBank: [0, 100, { parent_station: 'Bridge' }],
        ThisBank: [300, -100, { parent_station: 'Bridge' }],
      },
      osm: RIVER_BANKS,
    },
  );
  expect(stations).toMatchObject([{ walkMinutes: 5 }]);
});
