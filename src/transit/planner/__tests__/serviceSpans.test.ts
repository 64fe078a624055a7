import { HOUR } from '../../time/units';
import { serviceSpans } from '../network/serviceSpans';

function spansInHours(startHours) {
  const runs = { starts: startHours.map(hour => hour * HOUR) };
  const spans = serviceSpans({ longestSeconds: HOUR }, runs);
  return spans.map(({ from, to }) => `${from / HOUR}-${to / HOUR}`);
}

test('runs with short breaks make one span, which lasts until the last has ended', () => {
  expect(spansInHours([6, 8, 10])).toEqual(['6-11']);
});

test('a line that runs only in the peaks has a span for each', () => {
  expect(spansInHours([7, 8, 17, 18])).toEqual(['7-9', '17-19']);
});

test('a line with no runs has no span', () => {
  expect(spansInHours([])).toEqual([]);
});
