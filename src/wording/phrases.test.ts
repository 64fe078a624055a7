import { distanceText, sizeText } from './phrases';

test.each([
  [994, '990 m'],
  [996, '1 km'],
  [1540, '1.5 km'],
  [12_400, '12 km'],
])('%d metres read as %s', (metres, words) => {
  expect(distanceText(metres)).toBe(words);
});

test('a tiny package never reads as 0.0 MB', () => {
  expect(sizeText(2000)).toBe('0.1 MB');
});
