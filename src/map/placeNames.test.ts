import { spotsAlong } from './lines';
import { placeNames } from './placeNames';

const room = { x: 0, y: 0, width: 200, height: 200 };
const mill = { name: 'Mill', x: 100, y: 100 };

test('a name keeps off the path that leaves its stop', () => {
  const [name] = placeNames([mill], spotsAlong([mill, { x: 200, y: 100 }], 6), room);
  expect(name.x + name.width).toBeLessThan(mill.x);
});

test('a name at the edge stays on the map', () => {
  const [name] = placeNames([{ ...mill, x: 195 }], [], room);
  expect(name.x + name.width).toBeLessThanOrEqual(room.width);
});

test('where there is room for one name only, the first has it', () => {
  const spots = ['Mill', 'Hill'].map(name => ({ name, x: 5, y: 10 }));
  const placed = placeNames(spots, [], { ...room, height: 20 });
  expect(placed.map(({ name }) => name)).toEqual(['Mill']);
});
