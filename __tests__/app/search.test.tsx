import { launch } from '../support/app';
import { alderport, townWith } from '../support/cities';
import { openTab, options, planTo, tap, text, type } from '../support/rider';

const town = townWith({
  osm: [
    {
      tags: { highway: 'residential', name: 'Elm Street' },
      line: [
        [0, 0],
        [600, 0],
      ],
    },
    { tags: { 'addr:housenumber': '12', 'addr:street': 'Elm Street' }, at: [500, 10] },
    { tags: { amenity: 'cafe', name: 'Bean There' }, at: [300, 10] },
    { tags: { place: 'neighbourhood', name: 'Riverside' }, at: [200, 200] },
  ],
});

test.each([
  ['its kind and neighbourhood', 'bean', 'Café · Riverside'],
  ['its distance', 'bean', '300 m'],
  ['a number that the map lacks', '14 elm st', '14 is not on the map. This is the nearest'],
  ['a word that it ignores', 'bean there roastery', 'Ignores “roastery”'],
])('a result names %s', async (_, typed, words) => {
  await launch(town);
  await openTab('Plan');
  await tap(/^To:/);
  await type('Where to?', typed);
  expect(text(words)).toBeOnTheScreen();
});

test('a trip can be planned to an address in the sample city', async () => {
  await launch(alderport);
  await planTo('12 King Street');
  expect(options()[0]).toMatch(/^Fastest/);
});
