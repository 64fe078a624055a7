// Generous estimates, since text cannot be measured before it is drawn.
const LETTER_WIDTH = 0.505;
const HALF_AGAIN_AS_WIDE = /[A-Zmw]/;
const TWICE_AS_WIDE = /[\u2e80-\uffef]/;

export function textWidth(text: string, fontSize: number): number {
  const count = (letter: RegExp): number => text.split(letter).length - 1;
  const letters = text.length + count(HALF_AGAIN_AS_WIDE) / 2 + count(TWICE_AS_WIDE);
  return letters * LETTER_WIDTH * fontSize;
}
