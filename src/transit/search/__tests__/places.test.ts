import { metres } from '../../../../__tests__/support/tinyNetwork';
import { lyingAt, namesFound, place, search, stopsNamed, townWith } from './support';

const SQUARE = [
  [100, 0],
  [140, 0],
  [140, 40],
  [100, 40],
  [100, 0],
];

test.each([
  ['short_name', 'MoMA', 'moma'],
  ['alt_name', 'The Modern;The Cube', 'the cube'],
  ['name:en', 'Picture House', 'picture house'],
])('a place is found by its %s', async (key, value, text) => {
  const town = townWith(place('Kunsthallen', { tourism: 'museum', [key]: value }, [0, 0]));
  expect(await search(town, text)).toMatchObject([
    { name: 'Kunsthallen', kind: 'museum', otherName: value.split(';').at(-1) },
  ]);
});

test('a place that is mapped as a relation lies at its middle', async () => {
  const museum = {
    tags: { type: 'multipolygon', tourism: 'museum', name: 'Clock Museum' },
    members: [{ role: 'outer', line: SQUARE }],
  };
  expect(await search(townWith(museum), 'clock')).toMatchObject([lyingAt(120, 20)]);
});

test('a building and a point of one name are one place', async () => {
  const town = townWith(
    { tags: { building: 'yes', name: 'The Globe' }, line: SQUARE },
    place('The Globe', { amenity: 'theatre' }, [110, 10]),
  );
  expect(await search(town, 'globe')).toMatchObject([{ kind: 'venue' }]);
});

test('a place answers to the word for its kind', async () => {
  const town = townWith(place('The Savoy', { tourism: 'hotel' }, [0, 0]));
  expect(await search(town, 'savoy hotel')).toMatchObject([{ name: 'The Savoy', ignored: [] }]);
});

test('a name that has a word comes before a place that is only of that kind', async () => {
  const town = townWith(
    place('Elm Lodge', { tourism: 'hotel' }, [0, 0]),
    place('Elm Tree Hotel', { tourism: 'hotel' }, [500, 0]),
  );
  expect(await namesFound(town, 'elm hotel')).toEqual(['Elm Tree Hotel', 'Elm Lodge']);
});

test('a bicycle dock is no destination', async () => {
  const town = townWith(place('Elm Dock', { amenity: 'bicycle_rental' }, [0, 0]));
  expect(await search(town, 'elm')).toEqual([]);
});

test.each([
  ['a neighbourhood before a hotel', { place: 'neighbourhood' }, { tourism: 'hotel' }],
  ['a museum before a shop', { tourism: 'museum' }, { shop: 'gift' }],
  ['a famous café before another', { amenity: 'cafe', wikidata: 'Q1' }, { amenity: 'cafe' }],
])('tags rank %s, whatever their names say', async (_, better, worse) => {
  const town = townWith(place('Elm Museum', worse, [0, 0]), place('Elm Yard', better, [500, 0]));
  expect(await namesFound(town, 'elm')).toEqual(['Elm Yard', 'Elm Museum']);
});

test('of two cafés, the nearer comes first', async () => {
  const town = townWith(
    place('Elm Beans', { amenity: 'cafe' }, [0, 0]),
    place('Elm Roastery', { amenity: 'cafe' }, [900, 0]),
  );
  expect(await namesFound(town, 'elm', { near: metres(600) })).toEqual([
    'Elm Roastery',
    'Elm Beans',
  ]);
});

test('initials find a landmark, but not a lesser place', async () => {
  const town = townWith(
    place('Royal Oak Motors', { shop: 'car' }, [0, 0]),
    place('Royal Ontario Museum', { tourism: 'museum', wikidata: 'Q1' }, [500, 0]),
  );
  expect(await namesFound(town, 'rom')).toEqual(['Royal Ontario Museum']);
});

test('a result that lacks a typed word says which', async () => {
  const town = townWith(place('One World School', { amenity: 'school' }, [0, 0]));
  expect(await search(town, 'one world Observatory')).toMatchObject([{ ignored: ['Observatory'] }]);
});

test("a places file adds its points to the map's", async () => {
  const town = {
    ...townWith(place('Elm Park', { leisure: 'park' }, [0, 0])),
    places: [{ name: 'Elm Hall', ...metres(500) }],
  };
  expect(await namesFound(town, 'elm')).toEqual(['Elm Park', 'Elm Hall']);
});

test('a listed place takes its kind from its tags', async () => {
  const places = [{ name: 'Elm Hall', ...metres(0), tags: { tourism: 'museum' } }];
  expect(await search({ ...stopsNamed('Yard'), places }, 'elm')).toMatchObject([
    { kind: 'museum' },
  ]);
});

test('an airport lies at its station, and not between its runways', async () => {
  const airport = {
    tags: { aeroway: 'aerodrome', name: 'Elm Field', iata: 'EFD' },
    line: [
      [-1900, -100],
      [100, -100],
      [100, 2500],
      [-1900, 2500],
      [-1900, -100],
    ],
  };
  expect(await search(townWith(airport), 'efd')).toMatchObject([lyingAt(0, 0)]);
});

test("a listed place's several entrances are one place", async () => {
  const places = [0, 60].map(east => ({ name: 'Elm Hall', ...metres(east) }));
  expect(await namesFound({ ...stopsNamed('Yard'), places }, 'elm')).toEqual(['Elm Hall']);
});

test('a name made of letters comes before a greater place with those initials', async () => {
  const town = townWith(
    place('H&M', { shop: 'clothes' }, [0, 0]),
    place('High Meadow', { place: 'suburb', wikidata: 'Q1' }, [500, 0]),
  );
  expect(await namesFound(town, 'h&m')).toEqual(['H&M', 'High Meadow']);
});
