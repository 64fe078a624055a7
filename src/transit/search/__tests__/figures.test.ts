import { inFigures } from '../figures';

test.each([
  ['Fourteenth Street', '14 Street'],
  ['sixtieth', '60'],
  ['forty-second', '42'],
  ['one hundred and twenty fifth', '125'],
  ['two hundredth', '200'],
  ['one fifth avenue', '1 5 avenue'],
  ['twenty tenth avenue', '20 10 avenue'],
  ['eighth and thirty fourth', '8 and 34'],
  ['W42st', 'W 42 st'],
  ['8ave', '8 ave'],
])('"%s" is written as "%s"', (text, figures) => {
  expect(inFigures(text)).toBe(figures);
});

test.each(['21st ave', 'stone street', 'tenement museum'])('"%s" stays as it is', text => {
  expect(inFigures(text)).toBe(text);
});
