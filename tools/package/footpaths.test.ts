import { groundOf, RIVER_BANKS } from '../../__tests__/support/streets';
import { metres } from '../../__tests__/support/tinyNetwork';
import { openGround } from '../../src/transit/walking/openGround';
import { buildFootpaths } from './footpaths';

/** The walks between different stops. Each station is a list of how many metres north its stops lie. */
async function walksAmong(stations, ground = openGround()) {
  const norths = stations.flat();
  const toStop = north => ({ ...metres(0, north), index: norths.indexOf(north) });
  const { offsets, targets } = await buildFootpaths(
    stations.map(own => ({ stops: own.map(toStop) })),
    ground,
  );
  return norths.flatMap((north, from) =>
    [...targets.subarray(offsets[from], offsets[from + 1])]
      .filter(to => to > from)
      .map(to => [north, norths[to]]),
  );
}

test('a footpath reaches 1,200 m in a straight line and no further', async () => {
  expect(await walksAmong([[0], [1199], [2400]])).toEqual([[0, 1199]]);
});

test('no footpath crosses a river', async () => {
  expect(await walksAmong([[-150], [150], [250]], await groundOf(RIVER_BANKS))).toEqual([
    [150, 250],
  ]);
});

test('the stops of one station are linked whatever lies between them', async () => {
  expect(await walksAmong([[-150, 150]], await groundOf(RIVER_BANKS))).toEqual([[-150, 150]]);
});
