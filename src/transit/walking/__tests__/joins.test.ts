import { RIVER_BANKS, street, walkedMetres, way } from '../../../../__tests__/support/streets';

const DOOR = [0, 120];
const SAME_BANK = [400, 120];
const FAR_BANK = [0, -150];

describe.each([
  ['under a bridge', { bridge: 'yes' }],
  ['over a tunnel', { tunnel: 'yes' }],
])('a door %s from the far bank, with a street 30 m away', (_, tags) => {
  const osm = [...RIVER_BANKS, way({ highway: 'footway', ...tags }, FAR_BANK, [0, 500])];

  test('starts on the street', async () => {
    expect(await walkedMetres(osm, DOOR, SAME_BANK)).toBe(500);
  });

  test('does not lead to the far bank', async () => {
    expect(await walkedMetres(osm, DOOR, FAR_BANK)).toBeNull();
  });
});

describe('a door between two streets that never meet', () => {
  const osm = [
    street('Front Street', [-900, 40], [900, 40]),
    street('Back Lane', [-900, -40], [900, -40]),
  ];

  test('joins both when one is 16 m further than the other', async () => {
    expect(await walkedMetres(osm, [0, 8], [400, -40])).toBe(500);
  });

  test('joins only the nearer when the other is 34 m further', async () => {
    expect(await walkedMetres(osm, [0, 17], [400, -40])).toBeNull();
  });
});

test('a platform that touches no way is reached from the street 20 m off', async () => {
  const platform = way({ railway: 'platform' }, [-100, 170], [100, 170]);
  expect(await walkedMetres([...RIVER_BANKS, platform], [400, 150], [0, 170])).toBe(500);
});

test('a door on a scrap of path joins the street 100 m off', async () => {
  const scrap = way({ highway: 'footway' }, [-50, 250], [50, 250]);
  expect(await walkedMetres([...RIVER_BANKS, scrap], [0, 250], [400, 150])).toBe(525);
});

test('a door deep in a gated estate joins the public street outside', async () => {
  const drive = street('Manor Drive', [0, 150], [0, 160], [0, 250], [-900, 250], [-900, 900]);
  const gate = { tags: { barrier: 'gate', access: 'private' }, at: [0, 160] };
  expect(await walkedMetres([...RIVER_BANKS, drive, gate], [0, 250], [400, 150])).toBe(525);
});

test('an islet 100 m off the shore keeps its one short path, so nobody walks off it', async () => {
  const islet = [
    way({ natural: 'coastline' }, [-70, 30], [70, 30], [70, 70], [-70, 70], [-70, 30]),
    way({ highway: 'path' }, [-50, 50], [50, 50]),
  ];
  expect(await walkedMetres([...RIVER_BANKS, ...islet], [0, 50], [400, 150])).toBeNull();
});
