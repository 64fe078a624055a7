import { range, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import {
  crossing,
  groundOf,
  RIVER_BANKS,
  street,
  way,
} from '../../../../__tests__/support/streets';
import { metres } from '../../../../__tests__/support/tinyNetwork';
import { neighbours } from '../../collections';
import { metresBetween, toPoint, toPosition } from '../../geo';

const LINES = range(-1000, 1001, 100);
const GRID = LINES.flatMap(line => [
  street(`Street ${line}`, ...LINES.map(east => [east, line])),
  street(`Avenue ${line}`, ...LINES.map(north => [line, north])),
]);
const BRIDGED = [...RIVER_BANKS, crossing(400)];

async function pathOn(osm, from, to) {
  const walks = await (await groundOf(osm)).walksFrom([metres(...from)]);
  return walks.pathTo(metres(...to));
}

const lengthOf = ({ points }) =>
  sumBy(neighbours(points.map(toPosition)), ends => metresBetween(...ends));

test('a path runs from its door to its end', async () => {
  const { points } = await pathOn(BRIDGED, [0, 170], [0, -170]);
  expect([points[0], points.at(-1)]).toEqual([metres(0, 170), metres(0, -170)].map(toPoint));
});

test('a path names its main streets in order', async () => {
  const { streets } = await pathOn(BRIDGED, [0, 170], [0, -170]);
  expect(streets).toEqual(['North Quay', 'Toll Bridge', 'South Quay']);
});

test('a street that a path only touches is not named', async () => {
  const { streets } = await pathOn(BRIDGED, [0, 150], [370, -150]);
  expect(streets).toEqual(['North Quay', 'Toll Bridge']);
});

test('a path between neighbours does not go to the corner and back', async () => {
  expect(lengthOf(await pathOn(GRID, [40, 0], [60, 0]))).toBeLessThan(25);
});

test('a path across a grid turns once instead of at every corner', async () => {
  expect((await pathOn(GRID, [0, 0], [400, 400])).streets).toHaveLength(2);
});

test('a walk on a sidewalk is named after its street', async () => {
  const sidewalk = way({ highway: 'footway' }, [0, 150], [0, 162], [400, 162], [400, 150]);
  const { streets } = await pathOn([...RIVER_BANKS, sidewalk], [50, 165], [350, 165]);
  expect(streets).toEqual(['North Quay']);
});

test('a path that the streets do not offer is a straight line', async () => {
  expect(await pathOn(RIVER_BANKS, [0, 150], [0, -150])).toEqual({
    points: [metres(0, 150), metres(0, -150)].map(toPoint),
    streets: [],
  });
});

test('between any two corners of a grid, a path is as long as the blocks between', async () => {
  const ground = await groundOf(GRID);
  const line = fc.integer({ min: -4, max: 3 }).map(block => block * 100);
  const property = fc.asyncProperty(line, line, line, line, async (x, y, endX, endY) => {
    const walks = await ground.walksFrom([metres(x, y)]);
    const blocks = Math.abs(endX - x) + Math.abs(endY - y);
    expect(Math.abs(lengthOf(walks.pathTo(metres(endX, endY))) - blocks)).toBeLessThan(12);
  });
  await fc.assert(property, { seed: 1 });
});
