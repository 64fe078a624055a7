import {
  crossing,
  groundOf,
  RIVER_BANKS,
  street,
  walkedMetres,
  way,
} from '../../../../__tests__/support/streets';
import { metres } from '../../../../__tests__/support/tinyNetwork';

const NORTH = [0, 150];
const SOUTH = [0, -150];
const ORDINARY = 375;

/** The only street between the two bends so many metres out of its way. */
const detourOf = east => [street('Crescent', NORTH, [east, 150], [east, -150], SOUTH)];

test('an ordinary walk is a quarter longer than the straight line, even on a straight street', async () => {
  expect(await walkedMetres([street('High Street', NORTH, SOUTH)], NORTH, SOUTH)).toBe(ORDINARY);
});

test('a way by street that is 185 m longer than the ordinary walk changes nothing', async () => {
  expect(await walkedMetres(detourOf(130), NORTH, SOUTH)).toBe(ORDINARY);
});

test('a way by street that is 225 m longer than the ordinary walk gives it its length', async () => {
  expect(await walkedMetres(detourOf(150), NORTH, SOUTH)).toBe(600);
});

test('a walk over a river goes round by the bridge', async () => {
  expect(await walkedMetres([...RIVER_BANKS, crossing(400)], NORTH, SOUTH)).toBe(1100);
});

test('there is no walk where the way round is over 1,500 m', async () => {
  expect(await walkedMetres([...RIVER_BANKS, crossing(700)], NORTH, SOUTH)).toBeNull();
});

test('there is no walk over a river with no bridge', async () => {
  expect(await walkedMetres(RIVER_BANKS, NORTH, SOUTH)).toBeNull();
});

test('an ordinary walk stands although its streets pass 1,500 m', async () => {
  const corner = [street('Corner Road', [0, 0], [800, 0], [800, 800])];
  expect(await walkedMetres(corner, [0, 0], [800, 800])).toBe(1425);
});

test('no walk spans more than 1,200 m, even on a straight street', async () => {
  expect(await walkedMetres(RIVER_BANKS, [-605, 150], [605, 150])).toBeNull();
});

test.each([
  ['starts', [0, 450], SOUTH],
  ['ends', SOUTH, [0, 450]],
])('a walk that %s over 200 m from any street is ordinary', async (_, from, to) => {
  expect(await walkedMetres(RIVER_BANKS, from, to)).toBe(750);
});

test('a door 190 m from a street is still bound by the streets', async () => {
  expect(await walkedMetres(RIVER_BANKS, [0, 340], SOUTH)).toBeNull();
});

test('a walk far from every stop is not bound by the main roads that the map keeps there', async () => {
  const avenue = north => way({ highway: 'primary' }, [4000, north], [5500, north]);
  const sideStreet = street('Side Street', [4000, 150], [4000, -150]);
  const osm = [...RIVER_BANKS, avenue(150), avenue(-150), sideStreet];
  expect(await walkedMetres(osm, ...sideStreet.line)).toBe(ORDINARY);
});

test('every walk is ordinary in a region with no streets', async () => {
  expect(await walkedMetres(undefined, NORTH, SOUTH)).toBe(ORDINARY);
});

test('a walk from a station on both banks starts at the door on the right one', async () => {
  const ground = await groundOf(RIVER_BANKS);
  const walks = await ground.walksFrom([metres(0, 150), metres(700, -150)]);
  expect(walks.pathTo(metres(0, -150)).points[0]).toEqual(Object.values(metres(700, -150)));
});
