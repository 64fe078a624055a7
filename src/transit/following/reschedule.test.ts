import { at } from '../../../__tests__/support/tinyNetwork';
import { reschedule } from './reschedule';

const NOW = at('08:10');
const warningAt = time => ({ id: 'ride', fireAt: at(time), arriveAt: at(time) + 120 });
const setAfterMove = (from, to) => reschedule([warningAt(to)], { ride: at(from) }, NOW).toSet;

test('a warning that is still ahead moves with its train', () => {
  expect(setAfterMove('08:13', '08:15')).toEqual([warningAt('08:15')]);
});

test('a warning that an early train has made due is set at once', () => {
  expect(setAfterMove('08:13', '08:09')).toEqual([warningAt('08:09')]);
});

test('a warning that has sounded is not repeated for a small slip', () => {
  expect(setAfterMove('08:09', '08:11')).toEqual([]);
});

test('it is remembered as sounded, for the next slip', () => {
  expect(reschedule([warningAt('08:11')], { ride: at('08:09') }, NOW).scheduled).toEqual({
    ride: at('08:09'),
  });
});

test('it is repeated after a long hold-up', () => {
  expect(setAfterMove('08:09', '08:20')).toEqual([warningAt('08:20')]);
});

test('the warning for a train that has already arrived is canceled', () => {
  expect(reschedule([warningAt('08:07')], { ride: at('08:13') }, NOW).toCancel).toEqual(['ride']);
});

test('a warning that has sounded is taken back once it is no longer true', () => {
  expect(reschedule([], { cancellation: at('08:05') }, NOW).toCancel).toEqual(['cancellation']);
});
