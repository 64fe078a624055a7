import { sizeText } from './phrases';

test('a tiny package never reads as 0.0 MB', () => {
  expect(sizeText(2000)).toBe('0.1 MB');
});
