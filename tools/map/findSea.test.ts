import fc from 'fast-check';
import { line } from './__tests__/line';
import { findSea } from './findSea';
import { encloses } from './plane';

const BOX = [0, 0, 10, 10];

/** Whether each of some points is under the sea that a coast gives. */
function wet(coastlines, points, drySpots = []) {
  const rings = findSea(coastlines.map(line), BOX, drySpots).water.flat();
  return line(points).map(point => rings.filter(ring => encloses(ring, point)).length % 2 === 1);
}

test('the sea lies to the right of a coast that comes in pieces', () => {
  expect(wet(['5,5 5,11', '5,-1 5,5'], '1,5 9,1 9,9')).toEqual([false, true, true]);
});

test('a strait lies between its two coasts', () => {
  expect(wet(['4,-1 4,11', '6,11 6,-1'], '1,5 5,5 9,5')).toEqual([false, true, false]);
});

test('a lone island has sea all round it', () => {
  expect(wet(['4,4 6,4 6,6 4,6 4,4'], '5,5 1,1')).toEqual([false, true]);
});

test('an island off a coast is dry', () => {
  expect(wet(['2,-1 2,11', '4,4 6,4 6,6 4,6 4,4'], '5,5 8,5')).toEqual([false, true]);
});

test('an island that starts inside the box and reaches out of it is closed', () => {
  expect(wet(['8,4 12,4 12,6 8,6 8,4'], '9,5 1,1')).toEqual([false, true]);
});

test('an inland sea leaves the rest of the box dry', () => {
  expect(wet(['4,4 4,6 6,6 6,4 4,4'], '5,5 1,1')).toEqual([true, false]);
});

test('a region with no coast has no sea', () => {
  expect(findSea([], BOX, [])).toEqual({ water: [], shores: [] });
});

test('a gap in the coast floods no land, and keeps the sea away from the gap', () => {
  const coast = ['4.3,-1 4.3,6.1', '4.3,6.101 4.3,11'];
  expect(wet(coast, '1,1 4.2,6.1 1,9')).toEqual([false, false, false]);
  expect(wet(coast, '9,1 4.4,6.1 9,9')).toEqual([true, true, true]);
});

test('the coast beside a gap is drawn as a line', () => {
  const coast = ['4.3,-1 4.3,6.1', '4.3,6.101 4.3,11'].map(line);
  expect(findSea(coast, BOX, []).shores).toHaveLength(2);
});

test('a coast that was mapped backwards is drawn as a line, and floods no streets', () => {
  const backwards = line('5,10 5,0');
  expect(findSea([backwards], BOX, line('1,1 2,2'))).toEqual({ water: [], shores: [backwards] });
});

test('however the box cuts an island, the sea is what lies outside the island', () => {
  const tenths = (min, max) => fc.integer({ min, max }).map(count => count / 10 + 0.013);
  const radii = fc.array(tenths(5, 90), { minLength: 6, maxLength: 30 });
  fc.assert(
    fc.property(radii, tenths(1, 99), tenths(1, 99), (lengths, x, y) => {
      const corners = [1, ...lengths].map((radius, at, all) => {
        const angle = (2 * Math.PI * at) / all.length + 0.1;
        return [5 + radius * Math.cos(angle), 5 + radius * Math.sin(angle)];
      });
      const island = [...corners, corners[0]];
      expect(wet([island.join(' ')], `${x},${y}`)).toEqual([!encloses(island, [x, y])]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
