import { MINUTE } from '../transit/time/units';
import { frequencyText, operatorToName } from './rides';

const ZONE = { name: 'UTC', offset: 0, changes: [] };

test.each([
  [[3, 8, 12, 16], 'every\u00a04\u00a0min'],
  [[40, 80, 120, 160], 'then 00:40'],
  [[5, 10, 15, 300], 'then 00:05'],
  [[1440], 'then 00:00 next day'],
  [[], null],
])('a midnight ride that runs again after %j minutes reads %j', (minutes, words) => {
  const frequency = { nextDepartures: minutes.map(each => each * MINUTE) };
  expect(frequencyText({ depart: 0, legs: [{ frequency }] }, ZONE)).toBe(words);
});

const FEEDS = [
  { name: 'boats', operator: 'Bay Ferry' },
  { name: 'city', operator: 'City Transit' },
];

test.each([
  ['42nd St', 'Bay Ferry'],
  ['Hudson', 'Bay Ferry'],
  ['Q', null],
  ['Bx12-SBS', null],
  ['Bay Ferry Express', null],
])('the line "%s" is given with the operator %j', (shortName, operator) => {
  expect(operatorToName({ id: 'boats:1', shortName }, FEEDS)).toBe(operator);
});

test("a region's only operator is never named", () => {
  expect(operatorToName({ id: 'boats:1', shortName: '42nd St' }, FEEDS.slice(0, 1))).toBeNull();
});
