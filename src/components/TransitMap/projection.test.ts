import { fitInto, withoutHiddenBends } from './projection';

const frame = { width: 100, height: 100 };
const path = (...spots) => spots.map(([x, y]) => ({ x, y }));

test('an area is fitted inside the padding, north up', () => {
  const padding = { top: 20, right: 0, bottom: 10, left: 0 };
  const { place } = fitInto(frame, padding, { south: 40, west: -74.1, north: 41, east: -73.9 });
  expect([place({ lat: 41, lon: -74 }), place({ lat: 40, lon: -74 })]).toEqual(
    path([50, 20], [50, 90]),
  );
});

test('bends that lie together outside the frame are dropped', () => {
  const bends = path([50, 50], [150, 50], [200, 20], [300, 50]);
  expect(withoutHiddenBends(bends, frame)).toEqual(path([50, 50], [150, 50], [300, 50]));
});

test('a stretch that crosses the frame keeps both of its ends', () => {
  const bends = path([-90, 10], [-50, 50], [150, 50], [190, 10]);
  expect(withoutHiddenBends(bends, frame)).toEqual(bends);
});
