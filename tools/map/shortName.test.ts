import { shortName } from './shortName';

test.each([
  ['West 42nd Street', 'W 42nd St'],
  ['West End Avenue', 'West End Ave'],
  ['Avenue of the Americas', 'Avenue of the Americas'],
  ['The Avenue', 'The Avenue'],
  ['Karl Johans gate', 'Karl Johans gate'],
])('the map writes %s as %s', (name, short) => {
  expect(shortName(name)).toBe(short);
});
