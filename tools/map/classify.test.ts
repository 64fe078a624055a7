import { areaLayerOf, lineKindOf } from './classify';

test.each([
  ['a motorway', { highway: 'motorway' }, 'highway'],
  ['a slip road', { highway: 'motorway_link' }, 'street'],
  ['a street through a building', { highway: 'residential', tunnel: 'building_passage' }, 'street'],
  ['a shared cycleway', { highway: 'cycleway', foot: 'designated' }, 'path'],
])('%s is drawn by its rank', (_, tags, layer) => {
  expect(lineKindOf(tags).layer).toBe(layer);
});

test.each([
  ['a road tunnel', { highway: 'primary', tunnel: 'yes' }],
  ['a passage inside a station', { highway: 'footway', level: '-1' }],
  ['a sidewalk', { highway: 'footway', footway: 'sidewalk' }],
  ['a driveway', { highway: 'service', service: 'driveway' }],
  ['a planned road', { highway: 'proposed' }],
])('%s is not drawn', (_, tags) => {
  expect(lineKindOf(tags)).toBeUndefined();
});

test('an underground reservoir is not water on the map', () => {
  expect(areaLayerOf({ natural: 'water', location: 'underground' })).toBeUndefined();
});
