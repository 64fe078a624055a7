import { metres, tinyRegion } from '../../__tests__/support/tinyNetwork';
import { line } from '../../tools/map/__tests__/line';
import { boundsAround, toPoint } from '../transit/geo';
import { CanceledError, Pacer } from '../transit/Pacer';
import { cameraOver, dragged } from './camera';
import { drawBase } from './drawBase';
import { drawScene } from './drawScene';

const frame = { width: 400, height: 400 };
const padding = { top: 40, right: 40, bottom: 40, left: 40 };

const way = (tags, points) => ({ tags, line: line(points) });
const street = (name, points) => way({ highway: 'residential', name }, points);
const MILL_LANE = street('Mill Lane', '-900,0 900,0');

/** Builds a package with some features, and draws the view that reaches `radius` metres from 0,0. */
async function draw(osm, { radius = 300, path, drag = 0, lastLabels = [], signal } = {}) {
  const { baseMap } = await tinyRegion({
    trips: ['Red: A 08:00, B 08:10'],
    stops: { A: [0, 0], B: [500, 0] },
    // The extract's box is that of its nodes.
    osm: [...osm, way({ barrier: 'fence' }, '-3000,-3000 0,1 3000,3000')],
  });
  const bounds = boundsAround(metres(0, 0), radius);
  const camera = dragged(cameraOver(bounds, frame, padding), drag, 0);
  const paths = path ? [{ points: line(path).map(spot => toPoint(metres(...spot))) }] : [];
  const scene = drawScene({ bounds, paths, markers: [] }, [], { camera, frame, padding });
  return drawBase(baseMap, scene, lastLabels, new Pacer(signal));
}

const layersOf = drawing => drawing.layers.map(({ layer }) => layer);
const textsOf = drawing => drawing.labels.map(({ text }) => text);
const shapeCount = ({ outline }) => outline.split('M').length - 1;

test('parks lie under the sea, and both lie under the streets', async () => {
  const park = way({ leisure: 'park' }, '0,0 200,0 200,200 0,0');
  const coast = way({ natural: 'coastline' }, '100,-3000 100,3000');
  expect(layersOf(await draw([MILL_LANE, coast, park]))).toEqual(['park', 'water', 'street']);
});

test('a lake whose shore is several ways keeps its island', async () => {
  const members = [
    { role: 'outer', line: line('0,0 100,0 100,100') },
    { role: 'outer', line: line('0,0 0,100 100,100') },
    { role: 'inner', line: line('40,40 60,40 60,60 40,40') },
  ];
  const { layers } = await draw([{ tags: { type: 'multipolygon', natural: 'water' }, members }]);
  expect(layers.map(shapeCount)).toEqual([2]);
});

test('a street outside the picture is not drawn', async () => {
  expect(layersOf(await draw([street('Far Lane', '0,700 0,900')]))).toEqual([]);
});

test('a view across town keeps the main roads and names districts', async () => {
  const avenue = way({ highway: 'primary', name: 'Kingsway' }, '0,-900 0,900');
  const district = { tags: { place: 'suburb', name: 'Tøyen' }, at: [900, 900] };
  const drawing = await draw([MILL_LANE, avenue, district], { radius: 8000 });
  expect([layersOf(drawing), textsOf(drawing)]).toEqual([['avenue'], ['TØYEN']]);
});

test('a street that is mapped block by block is named once, the right way up', async () => {
  const blocks = ['90,90 30,30', '30,30 -30,-30', '-30,-30 -90,-90'];
  const { labels } = await draw(blocks.map(points => street('Mill Lane', points)));
  expect(labels).toMatchObject([{ text: 'Mill Lane', angle: expect.closeTo(-Math.PI / 4, 1) }]);
});

test('of two names with room for one, the larger street keeps its name', async () => {
  const avenue = way({ highway: 'primary', name: 'Kingsway' }, '-70,10 70,10');
  expect(textsOf(await draw([street('Mill Lane', '-70,0 70,0'), avenue]))).toEqual(['Kingsway']);
});

test('a street that the trip runs along is named beside the path', async () => {
  const { labels } = await draw([MILL_LANE], { path: '-900,0 900,0' });
  expect(labels.map(({ y }) => Math.abs(y - 200))).toEqual([expect.closeTo(13, 0)]);
});

test('a name keeps its place on the ground when the map is dragged', async () => {
  const { labels } = await draw([MILL_LANE]);
  const moved = await draw([MILL_LANE], { drag: 50, lastLabels: labels });
  expect(moved.labels.map(({ x }) => x)).toEqual([expect.closeTo(labels[0].x + 50)]);
});

test('the ground beyond the extract is not drawn as land', async () => {
  // 5.8 km of it, at 50 m a point.
  const { mapped } = await draw([MILL_LANE], { radius: 8000 });
  expect(mapped.width).toBeCloseTo(116, 0);
});

test('a drawing stops once its view is no longer wanted', async () => {
  await expect(draw([MILL_LANE], { signal: { aborted: true } })).rejects.toThrow(CanceledError);
});
