import { partition, uniq, uniqBy } from 'es-toolkit/array';
import { groupBy } from '../collections';
import type { Areas } from './Areas';
import { inFigures } from './figures';
import { cutsAtHouseNumber, cutsOf, withAreaBegun, type Reading } from './readings';
import { essentialWords } from './spacings';
import { joinsStreets, tokensOf, wordsOf } from './tokens';
import { STREET_TYPES } from './words';

/** Readings that are as good as each other, and what to try them as. */
export interface Attempt {
  readings: Reading[];
  as: readonly ('name' | 'address' | 'corner' | 'beside')[];
  forgiveTypos: boolean;
}

const ANYTHING = ['name', 'address', 'corner'] as const;

/** With fewer, what is left says too little: "newark airport" is not any airport. */
const MIN_WORDS_TO_SPARE_ONE = 3;

/** What to try for typed text, from the most faithful on, until something is found. */
export function* attemptsAt(text: string, areas: Areas): Generator<Attempt> {
  const tokens = tokensOf(text);
  const [natural, abrupt] = partition(cutsOf(tokens, areas), ({ isNatural }) => isNatural);

  for (const readings of byWordsIgnored(natural)) {
    yield* asTypedThenInFigures(readings, ANYTHING);
    yield { readings, as: ANYTHING, forgiveTypos: true };
    yield { readings, as: ['beside'], forgiveTypos: false };
  }
  yield { readings: withAreaBegun(tokens, areas), as: ANYTHING, forgiveTypos: false };
  const [fullest = []] = byWordsIgnored(natural);
  yield { readings: fullest.flatMap(withStreetsJoined), as: ['corner'], forgiveTypos: false };
  // An address says enough by itself, whatever follows it.
  for (const readings of byWordsIgnored(abrupt)) {
    yield* asTypedThenInFigures(readings, ['address', 'corner']);
  }
  yield { readings: fullest.flatMap(withOneWordLess), as: ['name'], forgiveTypos: false };
  for (const readings of byWordsIgnored(cutsAtHouseNumber(tokens, areas))) {
    yield* asTypedThenInFigures(readings, ['address']);
  }
}

/** In that order, since "Five Guys" is a name before it is a house. */
function* asTypedThenInFigures(readings: Reading[], as: Attempt['as']): Generator<Attempt> {
  yield { readings, as, forgiveTypos: false };
  yield { readings: readings.flatMap(withFigures), as, forgiveTypos: false };
}

/** Empty if figures change nothing. */
function withFigures(reading: Reading): Reading[] {
  const typed = reading.subject.map(({ text }) => text).join(' ');
  const figures = inFigures(typed);
  return figures === typed ? [] : [{ ...reading, subject: tokensOf(figures) }];
}

/** Groups the readings, fewest ignored words first. Cuts either side of a comma count once. */
function byWordsIgnored(readings: readonly Reading[]): Reading[][] {
  const distinct = uniqBy(readings, ({ subject }) => wordsOf(subject).join(' '));
  distinct.sort((a, b) => a.ignored.length - b.ignored.length);
  return [...groupBy(distinct, ({ ignored }) => ignored.length).values()];
}

/** Puts the "&" into "bleecker st macdougal st", or between just two words. */
function withStreetsJoined(reading: Reading): Reading[] {
  const { subject } = reading;
  const typeAt = subject.findIndex(({ words }) => STREET_TYPES.includes(words.join(' ')));
  const end = typeAt < 0 && subject.length === 2 ? 1 : typeAt + 1;
  if (end === 0 || end === subject.length || subject.some(joinsStreets)) {
    return [];
  }
  const joined = [...subject.slice(0, end), ...tokensOf('&'), ...subject.slice(end)];
  return [{ ...reading, subject: joined }];
}

/** "metropolitan museum art" for Metropolitan Museum. Without its number, a name is another place. */
function withOneWordLess({ subject, localities, ignored }: Reading): Reading[] {
  if (uniq(essentialWords(wordsOf(subject))).length < MIN_WORDS_TO_SPARE_ONE) {
    return [];
  }
  return subject
    .filter(({ text, words }) => essentialWords(words).length === 1 && !/\d/.test(text))
    .map(spared => ({
      subject: subject.filter(token => token !== spared),
      localities,
      ignored: [spared.text, ...ignored],
    }));
}
