import { at } from '../../../__tests__/support/tinyNetwork';
import { reschedule } from './reschedule';
import { problemWarningId } from './warnings';

const NOW = at('08:10');
const warningAt = time => ({ id: 'ride', fireAt: at(time), usefulUntil: at(time) + 120 });
const setAfterMove = (from, to) => reschedule([warningAt(to)], { ride: at(from) }, NOW).toSet;

test('a warning that is still ahead moves with its train', () => {
  expect(setAfterMove('08:13', '08:15')).toEqual([warningAt('08:15')]);
});

test('a warning that an early train has made due is set at once', () => {
  expect(setAfterMove('08:13', '08:09')).toEqual([warningAt('08:09')]);
});

test('a warning that has sounded is not repeated for a slip of two minutes', () => {
  expect(setAfterMove('08:09', '08:11')).toEqual([]);
});

test('a warning that has sounded is repeated after a slip of three minutes', () => {
  expect(setAfterMove('08:09', '08:12')).toEqual([warningAt('08:12')]);
});

test('small slips add up from the time that the warning sounded', () => {
  const { scheduled } = reschedule([warningAt('08:11')], { ride: at('08:09') }, NOW);
  expect(reschedule([warningAt('08:12')], scheduled, NOW).toSet).toHaveLength(1);
});

test('the warning for a train that has already arrived is canceled', () => {
  expect(reschedule([warningAt('08:07')], { ride: at('08:13') }, NOW).toCancel).toEqual(['ride']);
});

test('a warning that has sounded is taken back once it is no longer true', () => {
  expect(reschedule([], { ride: at('08:05') }, NOW).toCancel).toEqual(['ride']);
});

test.each([
  ['canceled', 1],
  ['tightChange', 0],
])('a problem of the kind %s that clears and returns is told %i more times', (kind, count) => {
  const problem = { id: problemWarningId(kind, 'x:Red'), fireAt: 0, usefulUntil: Infinity };
  const told = reschedule([problem], {}, NOW).scheduled;
  const cleared = reschedule([], told, NOW).scheduled;
  expect(reschedule([problem], cleared, NOW).toSet).toHaveLength(count);
});
