// Estimates, since text cannot be measured before it is drawn. The first is a share of the font size.
const LETTER_WIDTH = 0.58;
const HALF_AS_WIDE = /[ ,.'ijlI1]/g;
const HALF_AGAIN_AS_WIDE = /[mwMW]/g;
const CAPITAL = /[A-Z]/g;
const TWICE_AS_WIDE = /[\u2e80-\uffef]/g;

export function textWidth(text: string, fontSize: number): number {
  const count = (letters: RegExp): number => text.match(letters)?.length ?? 0;
  const extra =
    (count(HALF_AGAIN_AS_WIDE) - count(HALF_AS_WIDE)) / 2 +
    count(CAPITAL) / 8 +
    count(TWICE_AS_WIDE);
  return (text.length + extra) * LETTER_WIDTH * fontSize;
}
