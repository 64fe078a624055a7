import { firstScreenful } from './listItems';

const rowsDrawn = (...rowCounts) =>
  firstScreenful(rowCounts.map(rowCount => ({ kind: 'station', rowCount }))).map(item =>
    Math.min(item.rowCount, item.maxRows),
  );

test("the first screenful ends inside a big station's card", () => {
  expect(rowsDrawn(20, 2)).toEqual([9]);
});

test('small stops share the first screenful', () => {
  expect(rowsDrawn(2, 1, 20, 2)).toEqual([2, 1, 4]);
});
