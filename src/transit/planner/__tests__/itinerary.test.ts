import { planOn } from '../../../../__tests__/support/planning';
import { at, metres } from '../../../../__tests__/support/tinyNetwork';

const firstLeg = async (...question) => (await planOn(...question)).outcome.itineraries[0].legs[0];

test('a ride lists the stops on its way with their times', async () => {
  const { intermediateStops } = await firstLeg(
    { trips: ['Red: A 08:00, B 08:05, C 08:10, D 08:15'] },
    'A',
    'D',
  );
  expect(intermediateStops).toMatchObject([
    { name: 'B', arrive: at('08:05') },
    { name: 'C', arrive: at('08:10') },
  ]);
});

test('a station that the train only passes through is not listed', async () => {
  const trips = ['Red: A 08:00, B 08:05 no-pickup no-drop-off, C 08:10'];
  expect((await firstLeg({ trips }, 'A', 'C')).intermediateStops).toEqual([]);
});

test("a ride to a loop's second visit has that piece of the shape", async () => {
  const stops = { A: [0, 0], B: [2000, 0], C: [4000, 0], D: [4000, 2000], E: [2000, -2000] };
  const bend = [2000, 2000];
  const shape = [stops.A, stops.B, stops.C, stops.D, bend, stops.B, stops.E].map(corner =>
    metres(...corner),
  );
  const network = {
    stops,
    trips: [['Loop: A 08:00, B 08:05, C 08:10, D 08:15, B 08:20, E 08:25', { shape_id: 'loop' }]],
    tables: {
      'shapes.txt': shape.map(({ lat, lon }, n) => ({
        shape_id: 'loop',
        shape_pt_lat: lat,
        shape_pt_lon: lon,
        shape_pt_sequence: n,
      })),
    },
  };
  const near = corner =>
    Object.values(metres(...corner)).map(degrees => expect.closeTo(degrees, 4));

  const { shapeSlice } = await firstLeg(network, 'D', 'B');

  expect(shapeSlice).toEqual([stops.D, stops.D, bend, stops.B, stops.B].map(near));
});
