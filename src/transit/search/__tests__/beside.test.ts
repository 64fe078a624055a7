import { metres } from '../../../../__tests__/support/tinyNetwork';
import { lyingAt, place, search, street, townWith } from './support';

const town = townWith(
  street('West 14th Street', [2900, 0], [3100, 0]),
  place('Corn Exchange', { amenity: 'theatre' }, [3100, 100]),
  place('Northern Lights', { amenity: 'bar' }, [2950, 20]),
  place('Bean There', { amenity: 'cafe' }, [3000, 20]),
  place('Bean There', { amenity: 'cafe' }, [100, 20]),
  place('Elm Street Deli', { shop: 'deli' }, [3000, 200]),
  place('Paper Moon', { shop: 'books' }, [100, 100]),
);

test.each([
  'bean there near corn exchange',
  'bean there on 14th',
  'bean there 14th st',
  'Bean There, W 14 St',
])('"%s" finds the branch there, and not the one near the rider', async text => {
  const [first] = await search(town, text, { near: metres(0) });
  expect(first).toMatchObject({ name: 'Bean There', ignored: [], ...lyingAt(3000, 20) });
});

test('a place far from the typed street is not found', async () => {
  expect(await search(town, 'paper moon 14th st')).toEqual([]);
});

test("a street's wrong direction is not taken for a place beside it", async () => {
  expect(await search(town, 'north 14th st')).toMatchObject([
    { name: 'West 14th Street', ignored: ['north'] },
  ]);
});

test('a corner that the map lacks is not taken for a place named after one of its streets', async () => {
  const results = await search(town, 'elm st at 14th st');
  expect(results.filter(({ ignored }) => ignored.length === 0)).toEqual([]);
});
