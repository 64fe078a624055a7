import { range } from 'es-toolkit/math';
import { tinyNetwork } from '../../__tests__/support/tinyNetwork';

/** Takes trips as their stops and `direction_id`, like `{ ABC: 0 }`, and answers in the same form. */
async function directionsOf(stated) {
  const trips = Object.entries(stated).map(([stops, direction]) => [
    `Red: ${[...stops].map((stop, call) => `${stop} 08:${call}0`).join(', ')}`,
    { trip_id: stops, direction_id: direction },
  ]);
  const timetable = await tinyNetwork({ trips });
  const directions = {};
  for (const { stops, direction } of await timetable.patterns(range(timetable.info.patternCount))) {
    const named = await timetable.namedStops([...stops]);
    directions[named.map(stop => stop.name).join('')] = direction;
  }
  return directions;
}

test.each([0, ''])('a line whose every direction_id is "%s" gets two directions', async id => {
  expect(await directionsOf({ ABC: id, CBA: id })).toEqual({ ABC: 0, CBA: 1 });
});

test('sound directions are kept', async () => {
  const stated = { ABCD: 1, AD: 1, BCX: 1, DCBA: 0 };
  expect(await directionsOf(stated)).toEqual(stated);
});

test('a mislabelled express joins the trips that run its way', async () => {
  expect(await directionsOf({ ABCD: 0, DCBA: 1, DA: 0 })).toMatchObject({ DA: 1 });
});

test('a branch shuttle is placed by the trip that joins it to the main line', async () => {
  expect(await directionsOf({ ABCDEF: 0, ZYXWV: 0, BCVW: 0 })).toMatchObject({ ZYXWV: 1 });
});

test('the two ways round a circle differ', async () => {
  expect(await directionsOf({ ABCDA: 0, ADCBA: 0 })).toEqual({ ABCDA: 0, ADCBA: 1 });
});
