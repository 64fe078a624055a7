import { line } from './__tests__/line';
import { joinLines } from './joinLines';

test('lines that share an end become one, whichever way they run', () => {
  expect(joinLines([line('1,0 2,0'), line('3,0 2,0'), line('0,0 1,0')])).toEqual([
    line('0,0 1,0 2,0 3,0'),
  ]);
});

test('a street goes straight on at a fork', () => {
  const [first] = joinLines([line('0,0 1,0'), line('1,0 1,1'), line('1,0 2,0')]);
  expect(first).toEqual(line('0,0 1,0 2,0'));
});

test('coastlines that meet head on stay apart', () => {
  const lines = [line('0,0 1,0'), line('2,0 1,0')];
  expect(joinLines(lines, { keepsDirection: true })).toEqual(lines);
});

test('two rings that touch stay two rings', () => {
  const rings = [line('0,0 1,0 1,1 0,0'), line('0,0 -1,0 -1,-1 0,0')];
  expect(joinLines(rings)).toEqual(rings);
});
