import { range } from 'es-toolkit/math';
import { LABEL_STYLES } from '../map/layerStyles';
import { darkColors, lightColors, TONES } from './colors';
import { badgeFill, BLACK, contrast, readableOn, WHITE, visibleOn } from './contrast';

const TEXT_PAIRS = [
  ...['text', 'secondary', 'caption', 'accentText'].flatMap(text =>
    ['page', 'card', 'well', 'accentTint'].map(fill => [text, fill]),
  ),
  ...Object.values(TONES).map(({ text, fill }) => [text, fill]),
  ['onAccent', 'accent'],
  ['secondary', 'mapLand'],
  ...Object.values(LABEL_STYLES).map(({ color, halo }) => [color, halo]),
];

test.each([
  [BLACK, 21],
  ['#767676', 4.54],
])('%s on white has the WCAG contrast of %d', (color, ratio) => {
  expect(contrast(color, WHITE)).toBeCloseTo(ratio);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_, colors) => {
  test('keeps text at a contrast of 4.5', () => {
    expect(TEXT_PAIRS.filter(([text, fill]) => contrast(colors[text], colors[fill]) < 4.5)).toEqual(
      [],
    );
  });

  test('keeps a dimmed countdown at the 3 that large text needs', () => {
    expect(contrast(colors.faint, colors.card)).toBeGreaterThanOrEqual(3);
  });
});

test('a yellow line gets black text', () => {
  expect(readableOn('#fccc0a')).toBe(BLACK);
});

test('a mid green badge deepens until it takes white text', () => {
  expect(readableOn(badgeFill('#009952'))).toBe(WHITE);
});

test.each(['#fccc0a', '#eb6800', '#0039a6'])("a badge keeps its line's %s", color => {
  expect(badgeFill(color)).toBe(color);
});

test("a sign keeps its city's lettering where that can be read", () => {
  expect(readableOn('#12372f', '#fdf8ec')).toBe('#fdf8ec');
});

test('a badge of any colour can be read', () => {
  const colors = range(16 ** 3).map(
    n => `#${n.toString(16).padStart(3, '0').replace(/./g, '$&$&')}`,
  );
  expect(colors.filter(color => contrast(readableOn(color), color) < 4.5)).toEqual([]);
});

test.each([
  ['a black line on a dark card', darkColors.card, '#000000'],
  ['a yellow line on a light card', lightColors.card, '#ffd300'],
])('%s is shaded until it stands out', (_, background, color) => {
  expect(contrast(visibleOn(background, color), background)).toBeGreaterThanOrEqual(3);
});

test('a line that stands out keeps its colour', () => {
  expect(visibleOn(lightColors.card, '#0039a6')).toBe('#0039a6');
});
