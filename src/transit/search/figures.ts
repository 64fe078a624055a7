/** Each number's word and its ordinal. */
const BELOW_TWENTY = [
  'one first',
  'two second',
  'three third',
  'four fourth',
  'five fifth',
  'six sixth',
  'seven seventh',
  'eight eighth',
  'nine ninth',
  'ten tenth',
  'eleven eleventh',
  'twelve twelfth',
  'thirteen thirteenth',
  'fourteen fourteenth',
  'fifteen fifteenth',
  'sixteen sixteenth',
  'seventeen seventeenth',
  'eighteen eighteenth',
  'nineteen nineteenth',
].map(row => row.split(' '));
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

const VALUES = new Map<string, number>();
BELOW_TWENTY.forEach((words, at) => words.forEach(word => VALUES.set(word, at + 1)));
TENS.forEach((word, at) => {
  VALUES.set(word, 20 + 10 * at);
  VALUES.set(word.replace(/y$/, 'ieth'), 20 + 10 * at);
});

const oneOf = (words: readonly string[]): string => `(?:${words.join('|')})\\b`;
const DIGIT = oneOf(BELOW_TWENTY.slice(0, 9).flat());
const BELOW_HUNDRED = `(?:${oneOf(TENS)}[ -]${DIGIT}|${oneOf([...VALUES.keys()])})`;
const HUNDREDS = `${DIGIT}[ -]hundred(?:th)?(?:(?: and)?[ -]${BELOW_HUNDRED})?`;
const NUMBER_IN_WORDS = new RegExp(`\\b(?:${HUNDREDS}|${BELOW_HUNDRED})`, 'gi');

const DIRECTION_THEN_NUMBER = /\b([nsew])(?=\d)/gi;
/** The end of "21st" is an ordinal's, and not a street. */
const NUMBER_THEN_STREET_TYPE = /([02-9](?=st\b)|\d(?=ave?\b))/gi;

/** Writes each number in figures and apart, as maps do: "forty-second" as 42, and "W42st" as W 42 st. */
export function inFigures(text: string): string {
  return text
    .replace(NUMBER_IN_WORDS, words => String(valueOf(words)))
    .replace(DIRECTION_THEN_NUMBER, '$1 ')
    .replace(NUMBER_THEN_STREET_TYPE, '$1 ');
}

function valueOf(numberInWords: string): number {
  let value = 0;
  for (const word of numberInWords.toLowerCase().split(/[ -]/)) {
    value = word.startsWith('hundred') ? value * 100 : value + (VALUES.get(word) ?? 0);
  }
  return value;
}
