import { metres } from '../../__tests__/support/tinyNetwork';
import { neighbours } from '../../src/transit/collections';
import { metresBetween } from '../../src/transit/geo';
import { traceShape } from './traceShape';

const CENTRE = metres(0);

/** Positions are written as "east,north" in metres. */
const positions = text =>
  (text.match(/\S+/g) ?? []).map(at => metres(...at.split(',').map(Number)));
const describe = ([lat, lon]) =>
  [{ lon }, { lat }].map(axis => Math.round(metresBetween(CENTRE, { ...CENTRE, ...axis }))).join();

/** The path from each stop to the next. */
function hops({ stops, shape }) {
  const { points, callPoints } = traceShape(positions(stops), positions(shape));
  return neighbours(callPoints).map(([from, to]) =>
    points
      .slice(from, to + 1)
      .map(describe)
      .join(' '),
  );
}

test('a path follows the shape round a corner', () => {
  expect(hops({ stops: '0,0 900,900', shape: '0,0 900,0 900,900' })).toEqual(['0,0 900,0 900,900']);
});

test('the shape before the first stop and after the last is cut off', () => {
  expect(hops({ stops: '200,0 700,0', shape: '0,0 900,0' })).toEqual(['200,0 700,0']);
});

test('points that add nothing to a straight stretch are dropped', () => {
  expect(hops({ stops: '0,0 900,0', shape: '0,0 300,1 600,0 900,0' })).toEqual(['0,0 900,0']);
});

test('with no shape, straight lines join the stops', () => {
  expect(hops({ stops: '0,0 900,0 900,900', shape: '' })).toEqual(['0,0 900,0', '900,0 900,900']);
});

test("a loop's second visit to a stop gets its own piece of the shape", () => {
  const loop = { stops: '0,0 900,900 0,0', shape: '0,0 900,0 900,900 0,900 0,0' };
  expect(hops(loop)).toEqual(['0,0 900,0 900,900', '900,900 0,900 0,0']);
});

test('a line that comes back the way it went is followed out and back', () => {
  const spur = { stops: '300,0 900,900 300,0', shape: '0,0 900,0 900,900 900,0 0,0' };
  expect(hops(spur)).toEqual(['300,0 900,0 900,900', '900,900 900,0 300,0']);
});

test('a turn at the end is drawn, though the shape passes nearer to the last stop before it', () => {
  const line = { stops: '0,0 600,0', shape: '0,0 900,0 900,20 600,20' };
  expect(hops(line)).toEqual(['0,0 900,0 900,20 600,20']);
});

test('a turn at the start is drawn, though the shape passes nearer to the first stop after it', () => {
  const line = { stops: '600,0 0,0', shape: '600,20 900,20 900,0 0,0' };
  expect(hops(line)).toEqual(['600,20 900,20 900,0 0,0']);
});

test("a short trip on the whole line's shape is not sent round the line's far end", () => {
  const line = { stops: '0,0 600,0', shape: '0,0 900,0 900,20 0,20' };
  expect(hops(line)).toEqual(['0,0 600,0']);
});

test('a shape that only runs a little past the last stop is cut there', () => {
  expect(hops({ stops: '0,0 600,0', shape: '0,0 630,0 640,0' })).toEqual(['0,0 600,0']);
});

test('straight lines take over only around a stop that is more than 300 m from the shape', () => {
  const line = { stops: '0,0 1000,310 2000,0 3000,900', shape: '0,0 3000,0 3000,900' };
  expect(hops(line)).toEqual(['0,0 1000,310', '1000,310 2000,0', '2000,0 3000,0 3000,900']);
});

test('a stop within 300 m of the shape does not pull the path off it', () => {
  const line = { stops: '0,0 1000,290 2000,0', shape: '0,0 2000,0' };
  expect(hops(line)).toEqual(['0,0 1000,0', '1000,0 2000,0']);
});

test("another town's shape is not used at all", () => {
  expect(hops({ stops: '0,0 900,0', shape: '0,9000 500,9500 900,9000' })).toEqual(['0,0 900,0']);
});
