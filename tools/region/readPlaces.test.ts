import { recordingReporter, scratchFolder } from '../__tests__/support';
import { silentReporter } from '../cli/Reporter';
import { checkPlacesAreIn, readPlaces } from './readPlaces';

const scratch = scratchFolder();

const point = (name, ...coordinates) => ({
  type: 'Feature',
  properties: { name },
  geometry: { type: 'Point', coordinates },
});
const read = (text, reporter = silentReporter) =>
  readPlaces(scratch.write('places.geojson', text), reporter);
const collection = (...features) => JSON.stringify({ type: 'FeatureCollection', features });

const MUSEUM = point('Museum', 10.75, 59.91);

test.each([
  ['a plain point', collection(MUSEUM)],
  ['a file with a byte-order mark', `\ufeff${collection(MUSEUM)}`],
  ['a point with a height', collection(point('Museum', 10.75, 59.91, 12))],
  ['a point with its numbers as text', collection(point('Museum', '10.75', '59.91'))],
  ['a name with spaces around it', collection(point(' Museum\n', 10.75, 59.91))],
])('%s gives a place', async (_, text) => {
  expect(await read(text)).toEqual([{ name: 'Museum', tags: {}, lat: 59.91, lon: 10.75 }]);
});

test("a point's other text properties are its tags", async () => {
  const properties = { name: 'Museum', tourism: 'museum', floors: 3 };
  const [{ tags }] = await read(collection({ ...MUSEUM, properties }));
  expect(tags).toEqual({ tourism: 'museum' });
});

test('features that are not named points are counted in a warning', async () => {
  const reporter = recordingReporter();
  await read(collection(MUSEUM, point('', 10, 59), { ...MUSEUM, geometry: null }), reporter);
  expect(reporter.warnings).toEqual([expect.stringContaining('left out 2 features')]);
});

test.each([
  ['is not JSON', 'name,lat,lon', 'cannot be read as JSON'],
  ['is not a collection', JSON.stringify(MUSEUM), 'features'],
  [
    'is in metres',
    collection(point('Museum', 597_000, 6_643_000)),
    'has no point with a "name" and',
  ],
])('a file that %s is refused by name', async (_, text, cause) => {
  await expect(read(text)).rejects.toThrow(`places.geojson: ${cause}`);
});

test('a file with latitude and longitude swapped is refused', async () => {
  const oslo = { south: 59.6, west: 10.3, north: 60.2, east: 11.2 };
  const places = await read(collection(point('Museum', 59.91, 10.75)));
  expect(() => checkPlacesAreIn(oslo, places, 'places.geojson')).toThrow(
    'places.geojson: has no point in the region',
  );
});
