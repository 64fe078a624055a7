import { chosenRoutes } from './chosenLines';

const [A, B] = [{ shortName: 'A' }, { shortName: 'B' }];

test('only the chosen lines stay', () => {
  expect(chosenRoutes([A, B], ['B', 'Z'])).toEqual([B]);
});

test('a choice of lines that are not on the board leaves it whole', () => {
  expect(chosenRoutes([A, B], ['Z'])).toEqual([A, B]);
});
