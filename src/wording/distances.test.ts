import { distanceText, paceName, paceText } from './distances';

test.each([
  [2, 'kilometres', '10 m'],
  [994, 'kilometres', '990 m'],
  [996, 'kilometres', '1 km'],
  [1540, 'kilometres', '1.5 km'],
  [12_400, 'kilometres', '12 km'],
  [100, 'miles', '330 ft'],
  [320, 'miles', '0.2 mi'],
  [1609, 'miles', '1 mi'],
  [20_000, 'miles', '12 mi'],
])('%d metres in %s read as %s', (metres, units, words) => {
  expect(distanceText(metres, units)).toBe(words);
});

test.each([
  [0.8, 'Slow'],
  [1.3, 'Average'],
  [1.5, 'Brisk'],
  [2, 'Very fast'],
])('a walk at %d m/s is called %s', (speed, name) => {
  expect(paceName(speed)).toBe(name);
});

test.each([
  ['kilometres', '4.7 km/h · 13 min a kilometre'],
  ['miles', '2.9 mph · 21 min a mile'],
])('1.3 m/s in %s reads as %s', (units, words) => {
  expect(paceText(1.3, units)).toBe(words);
});
