import { metres } from '../../../../__tests__/support/tinyNetwork';
import { house, lyingAt, place, search, townWith } from './support';

const highStreet = (east, tags) =>
  ['5', '7', '9'].map((number, at) => house(number, 'High Street', [east + at * 20, 0], tags));

const twoTowns = townWith(
  place('Oldbury', { place: 'town' }, [0, 500]),
  place('Riverside', { place: 'neighbourhood' }, [0, 300]),
  place('New Cross', { place: 'village' }, [6500, 300]),
  ...highStreet(0, { 'addr:postcode': '10118', 'addr:state': 'NY' }),
  ...highStreet(6500, { 'addr:postcode': '10550', 'addr:state': 'NY' }),
  place('Bean There', { amenity: 'cafe' }, [100, 100]),
  place('Bean There', { amenity: 'cafe' }, [6400, 100]),
  place('Corner Books', { shop: 'books' }, [2000, 100]),
);

test.each([
  ['an address', '5 high st 10118', 'Riverside'],
  ['a station', 'yard', 'Riverside'],
  ['a place outside every neighbourhood', 'corner books', 'Oldbury'],
])('%s says where it is', async (_, text, area) => {
  expect(await search(twoTowns, text)).toMatchObject([{ area }]);
});

test.each([
  ['its town', '5 high st new cross'],
  ['its postcode', '5 High St, 10550'],
  ['its town, state and postcode', '5 High Street, New Cross, NY 10550'],
  ['a ZIP+4 code', '5 High Street, NY 10550-0110'],
  ['a line for each part', '5 High Street\nNew Cross\n10550'],
  ['the postcode before the town', 'High Street 5, 10550 New Cross'],
])('an address with %s is found there, and not near the rider', async (_, text) => {
  expect(await search(twoTowns, text, { near: metres(0) })).toMatchObject([
    { ignored: [], ...lyingAt(6500, 0) },
  ]);
});

test("a place typed with its town is that town's", async () => {
  expect(await search(twoTowns, 'bean there new cross')).toMatchObject([lyingAt(6400, 100)]);
});

test.each(['in', 'near'])('a town may follow "%s"', async word => {
  expect(await search(twoTowns, `bean there ${word} new cross`)).toMatchObject([
    { ignored: [], ...lyingAt(6400, 100) },
  ]);
});

test('"near me" lists the nearest first, and ignores nothing', async () => {
  expect(await search(twoTowns, 'bean there near me', { near: metres(6000) })).toMatchObject([
    { ignored: [], ...lyingAt(6400, 100) },
    lyingAt(100, 100),
  ]);
});

test('a postcode alone finds the middle of its houses', async () => {
  expect(await search(twoTowns, '10550')).toMatchObject([
    { name: '10550', kind: 'postcode', area: 'New Cross' },
  ]);
});

test('a search for stops finds no postcode', async () => {
  expect(await search(twoTowns, '10550', { stationsOnly: true })).toEqual([]);
});

test('a result outside the typed town says that it ignores the town', async () => {
  expect(await search(twoTowns, 'corner books, New Cross')).toMatchObject([
    { name: 'Corner Books', ignored: ['New', 'Cross'] },
  ]);
});

test.each([
  ['5 High St Apt 4B, New Cross', ['Apt', '4B']],
  ['5 High St #4, New Cross', ['#4']],
  ['Flat 2, 5 High St, New Cross', ['Flat', '2']],
  ['2/5 High St, New Cross', ['2']],
  ['5 High St, New Cross, USA', ['USA']],
])('"%s" finds the house, and says that it ignores %j', async (text, ignored) => {
  expect(await search(twoTowns, text)).toMatchObject([{ ignored, ...lyingAt(6500, 0) }]);
});

test("a town's usual short form picks that town", async () => {
  const town = townWith(
    place('Brooklyn', { place: 'suburb' }, [6500, 300]),
    ...highStreet(0),
    ...highStreet(6500),
  );
  expect(await search(town, '5 High St, Bklyn', { near: metres(0) })).toMatchObject([
    { ignored: [], ...lyingAt(6500, 0) },
  ]);
});

test('a town need only be begun', async () => {
  expect(await search(twoTowns, 'bean there new cr')).toMatchObject([lyingAt(6400, 100)]);
});

test('a neighbourhood names the town whose boundary it is in, and not a nearer one', async () => {
  const boundary = {
    tags: { type: 'boundary', boundary: 'administrative', admin_level: '8', name: 'Oldbury' },
    members: [
      {
        role: 'outer',
        line: [
          [-5000, -500],
          [100, -500],
          [100, 500],
          [-5000, 500],
          [-5000, -500],
        ],
      },
    ],
  };
  const town = townWith(
    boundary,
    place('Riverside', { place: 'neighbourhood' }, [0, 0]),
    place('Overwater', { place: 'town' }, [400, 0]),
  );
  expect(await search(town, 'riverside')).toMatchObject([{ area: 'Oldbury' }]);
});

test.each([
  ['西新宿2-8-1', ['2-8-1']],
  ['東京都新宿区西新宿２丁目８', ['東京都新宿区', '２丁目８']],
])(
  'the Japanese address %s finds its district, and says that it ignores %j',
  async (text, ignored) => {
    const town = townWith(place('西新宿', { place: 'quarter' }, [0, 0]));
    expect(await search(town, text)).toMatchObject([{ name: '西新宿', ignored }]);
  },
);

test('a house across the river from a long, narrow town is not taken to be in it', async () => {
  const town = townWith(
    ...[0, 3000, 6000].map(east =>
      house('1', 'Shore Road', [east, 0], { 'addr:city': 'Longshore' }),
    ),
    house('5', 'High Street', [3000, 800]),
  );
  expect(await search(town, '5 high st longshore')).toMatchObject([{ ignored: ['longshore'] }]);
});

test('a nearer suburb is named before a neighbourhood', async () => {
  const town = townWith(
    place('Centre', { place: 'suburb' }, [0, 200]),
    place('Hillside', { place: 'neighbourhood' }, [0, 900]),
  );
  expect(await search(town, 'yard')).toMatchObject([{ area: 'Centre' }]);
});
