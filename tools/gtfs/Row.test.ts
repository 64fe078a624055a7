import { Row } from './Row';
import { TableFlaws } from './TableFlaws';

const cell = (text, flaws = new TableFlaws('table.txt')) =>
  new Row(flaws, 7, new Map([['value', 0]]), [text]);

test.each([
  ['08:05:30', 29_130],
  ['8:05:00', 29_100],
  ['8:05', 29_100],
  ['86:52:00', 312_720],
])('the time %s is %i seconds into the service day', (text, seconds) => {
  expect(cell(text).time('value')).toBe(seconds);
});

test.each(['8:05:00 PM', '08.05.00', '08:65:00', '0.3368', ''])(
  'the time "%s" is refused',
  text => {
    expect(() => cell(text).time('value')).toThrow(`value "${text}" is not a time like 08:05:00`);
  },
);

test('a time more than ten days into its service day is refused', () => {
  expect(() => cell('240:00:01').time('value')).toThrow('the limit of 10 days');
});

test.each(['01/02/2027', '8.1.2027', '20270230', '46395'])('the date "%s" is refused', text => {
  expect(() => cell(text).day('value')).toThrow('is not a date like 20270108');
});

test('a date may have the decimals that a spreadsheet adds', () => {
  expect(cell('19700103.0').day('value')).toBe(2);
});

test('a whole number may have the decimals that a spreadsheet adds', () => {
  expect(cell('3.0').integer('value')).toBe(3);
});

test.each(['1.000', '1,200', '-1', '2.5', '0x10'])('the whole number "%s" is refused', text => {
  expect(() => cell(text).integer('value')).toThrow('is not a whole number');
});

test('coordinates are rounded to six decimals', () => {
  expect(cell('40.75529951').position('value', 'value')).toEqual({ lat: 40.7553, lon: 40.7553 });
});

test.each(['40,7553', '90.1', '40°45′', 'NaN'])('the latitude "%s" is refused', text => {
  expect(() => cell(text).position('value', 'value')).toThrow('is not a coordinate');
});

test('an unreadable cell that may be empty counts as empty, and is reported', () => {
  const flaws = new TableFlaws('table.txt');
  expect(cell('9', flaws).oneOf('value', [0, 1], 0)).toBe(0);
  expect(flaws.warnings()).toEqual([
    'table.txt line 7: value "9" is not one of 0, 1, so it counts as empty',
  ]);
});

test('a name is put on one line', () => {
  expect(cell('Main  St\n East').label('value')).toBe('Main St East');
});

test('a name loses the NULs that a fixed-width export pads it with', () => {
  expect(cell('Pier\0\0').label('value')).toBe('Pier');
});

test('an accent reads the same whether it is part of its letter or follows it', () => {
  expect(cell('Cafe\u0301').label('value')).toBe('Caf\u00e9');
});
