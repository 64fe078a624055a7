import { offlineText } from './offline';

const FEEDS = [
  { name: 'subway', operator: 'City Subway' },
  { name: 'rail', operator: 'Coast Railway' },
];
const [A, C, ONE, HARBOUR] = ['subway:A', 'subway:C', 'subway:1', 'rail:Harbour'].map(id => ({
  id,
  shortName: id.split(':')[1],
}));

test('there is no banner while every line on screen has its feed', () => {
  expect(offlineText([], [A], FEEDS)).toBeNull();
});

test('with nothing live on screen, the banner names nobody', () => {
  expect(offlineText([HARBOUR], [], FEEDS)).toBe('Timetable times – offline');
});

test("above another operator's live times, the banner names the silent operator", () => {
  expect(offlineText([HARBOUR], [A], FEEDS)).toBe('No live times for Coast Railway');
});

test("above the same operator's live times, the banner names the silent lines", () => {
  expect(offlineText([A, C], [ONE], FEEDS)).toBe('No live times for A, C');
});
