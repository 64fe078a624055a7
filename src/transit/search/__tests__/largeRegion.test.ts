import { range } from 'es-toolkit/math';
import { metres, tinyRegion } from '../../../../__tests__/support/tinyNetwork';
import { MAIN_PAGE_ENTRIES } from '../../../../tools/search/wordPages';
import { Searcher } from '../Searcher';
import { house, place, townWith } from './support';

// Museums fill the page of words that is held in memory, so all else here is read from disk.

let searcher;

beforeAll(async () => {
  const museums = range(MAIN_PAGE_ENTRIES).map(n => ({
    name: `Gallery ${n}`,
    tags: { tourism: 'museum' },
    ...metres(0),
  }));
  const cafes = ["Joe's Pizza", "Joe's Tea", 'Skyline Diner', '新宿珈琲', '🍕 Slice', '🍔 Stack'];
  const town = townWith(
    ...cafes.map((name, at) => place(name, { amenity: 'cafe' }, [at * 100, 50])),
    house('12', 'Havemeyer Street', [0, 100]),
  );
  searcher = await Searcher.load(await tinyRegion({ ...town, places: museums }));
});

test.each([
  ['its first three letters', 'piz', "Joe's Pizza"],
  ['a word and one letter of the next', 'joes p', "Joe's Pizza"],
  ['a typo after the third letter', 'skylnie', 'Skyline Diner'],
  ['a space too many', 'sky line', 'Skyline Diner'],
  ['a space too few', 'skylinediner', 'Skyline Diner'],
  ['two Japanese characters', '珈琲', '新宿珈琲'],
  ['a word after an emoji', 'slice', '🍕 Slice'],
  ['an address with its last word begun', '12 havemeyer s', '12 Havemeyer Street'],
])('a lesser place is found by %s', async (_, text, name) => {
  expect(await searcher.search(text)).toMatchObject([{ name }]);
});

test('a rare word is found among the thousands of names that have a common one', async () => {
  expect(await searcher.search('gallery 2999')).toMatchObject([{ name: 'Gallery 2999' }]);
});

test('searches that overlap in time keep their own results', async () => {
  const found = await Promise.all(['joes tea', 'skyline diner'].map(text => searcher.search(text)));
  expect(found).toMatchObject([[{ name: "Joe's Tea" }], [{ name: 'Skyline Diner' }]]);
});
