import { at } from '../../../../__tests__/support/tinyNetwork';
import { askedAgain, stepped, timingFor } from '../question';

const BY_NINE = timingFor({ mode: 'arriveBy', time: at('09:00') }, at('08:00'));
const NOW = timingFor({ mode: 'now' }, at('08:00'));

const trip = (kind, from, to) => ({
  departAt: at(from),
  arriveAt: at(to),
  legs: [{ kind, intermediateStops: [] }],
});

test.each([
  ['later', 'earlier'],
  ['earlier', 'later'],
])('one step %s undoes one step %s', (back, away) => {
  const once = stepped(BY_NINE, away, [trip('ride', '08:30', '08:55')]);
  const twice = stepped(once, away, [trip('ride', '08:20', '08:45')]);
  expect(stepped(twice, back, [trip('ride', '08:10', '08:35')])).toEqual(once);
});

test('Later moves on from a walk that leaves after the ride beside it', () => {
  const shown = [trip('walk', '08:55', '09:00'), trip('ride', '08:12', '08:58')];
  expect(stepped(BY_NINE, 'later', shown).steps).toEqual([{ mode: 'departAt', time: at('08:56') }]);
});

test('Earlier does not skip a trip that arrives part of a minute before', () => {
  const shown = [trip('ride', '08:00', '08:30')];
  expect(stepped(NOW, 'earlier', shown).steps).toEqual([
    { mode: 'arriveBy', time: at('08:29:59') },
  ]);
});

test('a step that time has overtaken is dropped when "now" is asked again', () => {
  const later = stepped(NOW, 'later', [trip('ride', '08:05', '08:30')]);
  expect(askedAgain(later, at('08:30'))).toMatchObject({ time: at('08:30'), steps: [] });
});
