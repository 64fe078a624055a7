import { definitionWith, feedSettings } from '../__tests__/support';
import { checkFeedNames, regionOf } from './definition';

const [FEED] = feedSettings().feeds;
const SOURCE = { format: 'gtfsRealtime', provides: 'alerts', url: 'https://operator.invalid/' };

test.each([
  ['a misspelt field', { modeRule: [] }, 'modeRule: There is no such field'],
  ['a field missing', { modeRules: [{}] }, 'modeRules.0.mode: This field is missing'],
  [
    'an unknown encoding',
    feedSettings({ encoding: 'ansi' }),
    'feeds.0.encoding: Expected an encoding',
  ],
  [
    'a broken expression',
    feedSettings({ dropRoutes: '(' }),
    'feeds.0.dropRoutes: Expected a regular',
  ],
  ['a feed with no source', { feeds: [{ name: 'x' }] }, 'feeds.0: Expected either "url" or'],
  ['two feeds of one name', { feeds: [FEED, FEED] }, 'feeds.1: Expected a name that no other'],
  ['two words kept as one', { namesInCapitals: { keep: ['Co-op'] } }, 'namesInCapitals.keep.0'],
  ['an unknown mode', { modeRules: [{ mode: 'metro' }] }, 'modeRules.0.mode'],
])('a definition with %s is refused with the field at fault', (_, fields, cause) => {
  expect(() => definitionWith(fields)).toThrow(`tiny.json: ${cause}`);
});

test.each([
  ['mode rule', { modeRules: [{ feed: 'y', mode: 'bus' }] }],
  ['live source', { liveSources: [{ ...SOURCE, feeds: ['x', 'y'] }] }],
])('a %s for a feed that the definition lacks is refused', (_, fields) => {
  const definition = definitionWith({ feeds: [FEED], ...fields });
  expect(() => checkFeedNames('tiny.json', definition)).toThrow('"y", which is not one of its');
});

test("the places' credit is shown with the region's own", () => {
  const definition = definitionWith({
    credits: ['Tiny Transit'],
    places: { file: 'tiny.geojson', credit: '© OpenStreetMap contributors' },
  });
  expect(regionOf(definition).credits).toEqual(['Tiny Transit', '© OpenStreetMap contributors']);
});
