import { directionsText, walkText } from './walks';

const WALK = {
  from: { name: 'Market', lat: 40.7, lon: -74 },
  to: { name: 'Mill', lat: 40.703, lon: -74 },
  depart: 0,
  arrive: 360,
  metres: 417,
  streets: [],
};
const INSIDE_STATION = { ...WALK, to: { ...WALK.to, name: 'Market' } };

test('a walk says how long it takes and where it leads', () => {
  expect(walkText(WALK)).toBe('Walk 6 min to Mill');
});

test('a walk inside one station names no destination', () => {
  expect(walkText(INSIDE_STATION)).toBe('Walk 6 min');
});

test('directions give the distance and the main streets in order', () => {
  const walk = { ...WALK, streets: ['Mill Lane', 'Quay Street'] };
  expect(directionsText(walk, 'kilometres')).toBe('420 m along Mill Lane, then Quay Street');
});

test('with no named street, directions give the compass point', () => {
  expect(directionsText(WALK, 'miles')).toBe('0.3 mi north');
});

test('inside one station, directions give only the distance', () => {
  expect(directionsText(INSIDE_STATION, 'kilometres')).toBe('420 m between stops');
});
