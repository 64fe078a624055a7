import { crossing, RIVER_BANKS, walkedMetres, way } from '../../__tests__/support/streets';

const STRAIGHT_OVER = 375;
const ROUND_BY_THE_BRIDGE = 1100;

/** The walk from bank to bank, where these features offer a short cut. */
const walkWith = (...features) =>
  walkedMetres([...RIVER_BANKS, crossing(400), ...features], [0, 150], [0, -150]);

test.each([
  { highway: 'trunk' },
  { highway: 'cycleway' },
  { highway: 'steps' },
  { man_made: 'pier' },
  { highway: 'service', access: 'private', foot: 'yes' },
])('a way tagged %j is walked', async tags => {
  expect(await walkWith(crossing(0, tags))).toBe(STRAIGHT_OVER);
});

test.each([
  { highway: 'motorway' },
  { highway: 'trunk', motorroad: 'yes' },
  { highway: 'primary', foot: 'no' },
  { highway: 'service', access: 'private' },
  { highway: 'construction', foot: 'yes' },
  { railway: 'rail' },
  { route: 'ferry', foot: 'yes' },
  { route: 'ferry', foot: 'yes', highway: 'footway' },
])('a way tagged %j is never walked', async tags => {
  expect(await walkWith(crossing(0, tags))).toBe(ROUND_BY_THE_BRIDGE);
});

test('a footbridge that is reached only by lifts is used', async () => {
  const footbridge = [
    way({ highway: 'elevator' }, [0, 150], [0, 145]),
    way({ highway: 'footway', bridge: 'yes' }, [0, 145], [0, -150]),
    { tags: { highway: 'elevator' }, at: [0, -150] },
  ];
  expect(await walkWith(...footbridge)).toBe(STRAIGHT_OVER);
});

test('a square that is mapped as a relation is walked', async () => {
  const { line } = way({}, [0, 150], [-60, 0], [0, -150], [60, 0], [0, 150]);
  const tags = { type: 'multipolygon', highway: 'pedestrian' };
  expect(await walkWith({ tags, members: [{ role: 'outer', line }] })).toBe(STRAIGHT_OVER);
});

test.each([
  { barrier: 'gate', access: 'private' },
  { barrier: 'gate', locked: 'yes' },
])('a walk goes round a node tagged %j', async tags => {
  expect(await walkWith(crossing(0), { tags, at: [0, 0] })).toBe(ROUND_BY_THE_BRIDGE);
});

test.each([
  { barrier: 'gate' },
  { barrier: 'gate', access: 'private', foot: 'yes' },
  { barrier: 'bollard', access: 'no' },
])('a walk passes a node tagged %j', async tags => {
  expect(await walkWith(crossing(0), { tags, at: [0, 0] })).toBe(STRAIGHT_OVER);
});
