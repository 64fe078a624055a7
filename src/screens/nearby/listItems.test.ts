import { firstScreenful } from './listItems';

const linesDrawn = (...lineCounts) =>
  firstScreenful(lineCounts.map(lineCount => ({ kind: 'station', lineCount }))).map(item =>
    Math.min(item.lineCount, item.maxLines),
  );

test("the first screenful ends inside a big station's card", () => {
  expect(linesDrawn(20, 2)).toEqual([8]);
});

test('small stops share the first screenful', () => {
  expect(linesDrawn(2, 1, 20, 2)).toEqual([2, 1, 3]);
});
