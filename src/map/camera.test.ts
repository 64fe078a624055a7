import { worldSpot } from '../transit/map/world';
import {
  cameraOver,
  dragged,
  inWorld,
  isOutgrown,
  onScreen,
  transformBetween,
  zoomed,
} from './camera';
import { scaleOf } from './scale';

const frame = { width: 400, height: 300 };
const padding = { top: 20, right: 0, bottom: 80, left: 0 };
const camera = cameraOver({ south: 40, west: -74.01, north: 40.1, east: -73.99 }, frame, padding);
const near = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

test('an area is fitted inside the padding, north up', () => {
  const spots = [40.1, 40].map(lat => onScreen(camera, worldSpot({ lat, lon: -74 })));
  expect(spots).toEqual([near(200, 20), near(200, 220)]);
});

test('a single point is fitted with some streets around it', () => {
  const over = cameraOver({ south: 40, west: -74, north: 40, east: -74 }, frame, padding);
  expect(scaleOf(over, 'kilometres').metres).toBe(50);
});

test('what lies under a pinch stays under it', () => {
  const fingers = { x: 120, y: 70 };
  expect(onScreen(zoomed(camera, 3, fingers), inWorld(camera, fingers))).toEqual(near(120, 70));
});

test.each([1e9, 1e-9])('zooming by %d stops at a limit', factor => {
  const atLimit = zoomed(camera, factor, { x: 0, y: 0 });
  expect(zoomed(atLimit, factor, { x: 0, y: 0 })).toEqual(atLimit);
});

test('an old picture is moved to where a new one would show the same ground', () => {
  const moved = zoomed(dragged(camera, 30, -10), 2, { x: 0, y: 0 });
  expect(transformBetween(camera, moved)).toEqual([
    { translateX: expect.closeTo(60) },
    { translateY: expect.closeTo(-20) },
    { scale: 2 },
  ]);
});

test.each([
  ['a short drag keeps the picture', dragged(camera, 40, 0), false],
  ['a long drag needs a new picture', dragged(camera, 0, -100), true],
  ['zooming out needs a new picture', zoomed(camera, 0.5, { x: 200, y: 150 }), true],
  ['zooming far in needs a new picture', zoomed(camera, 3, { x: 200, y: 150 }), true],
])('%s', (_, shown, expected) => {
  expect(isOutgrown(camera, shown, frame)).toBe(expected);
});

test('the scale bar is a round length in either unit', () => {
  // The 200 points inside the padding span 11.1 km.
  expect(scaleOf(camera, 'kilometres')).toEqual({ metres: 2000, width: expect.closeTo(36, 0) });
  expect(scaleOf(camera, 'miles').metres).toBeCloseTo(2 * 1609.344);
});
