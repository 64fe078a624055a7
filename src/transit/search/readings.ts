import { uniq, uniqBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { groupBy, itemAt } from '../collections';
import type { Area, Areas } from './Areas';
import { essentialWords } from './spacings';
import { textsOf, tokensOf, wordsOf, type Token } from './tokens';

/** One way to understand typed text. */
export interface Reading {
  /** What to find: a name, an address or a corner. */
  subject: Token[];
  /** Where it is said to be. */
  localities: Locality[];
  /** The rest, as typed. */
  ignored: string[];
}

export interface Locality {
  texts: string[];
  /** All that go by that name. */
  areas: Area[];
}

/** Readings that are as good as each other, and what to try them as. */
export interface Attempt {
  readings: Reading[];
  as: readonly ('name' | 'address' | 'corner')[];
  forgiveTypos: boolean;
}

const ANYTHING = ['name', 'address', 'corner'] as const;

const MAX_TOKENS_IN_AREA = 4;

/** After one of these, the name or address has ended. */
const DIVIDER = /^(,|#.*|(apt|apartment|suite|ste|unit|floor|fl|flat)\.?)$/i;

/** With fewer, what is left says too little: "newark airport" is not any airport. */
const MIN_WORDS_TO_SPARE_ONE = 3;

/** What to try for typed text, from the most faithful on, until something is found. */
export function* attemptsAt(text: string, areas: Areas): Generator<Attempt> {
  const tokens = tokensOf(text);
  const cuts = startsOf(tokens).flatMap(start =>
    range(tokens.length, start, -1).map(end => cut(tokens, start, end, areas)),
  );

  const natural = cuts.filter(({ isNatural }) => isNatural);
  for (const readings of byWordsIgnored(natural)) {
    yield { readings, as: ANYTHING, forgiveTypos: false };
    yield { readings, as: ANYTHING, forgiveTypos: true };
  }
  yield { readings: withAreaBegun(tokens, areas), as: ANYTHING, forgiveTypos: false };
  // An address says enough by itself, whatever follows it.
  for (const readings of byWordsIgnored(cuts.filter(({ isNatural }) => !isNatural))) {
    yield { readings, as: ['address', 'corner'], forgiveTypos: false };
  }
  const [fullest = []] = byWordsIgnored(natural);
  yield { readings: fullest.flatMap(withOneWordLess), as: ['name'], forgiveTypos: false };
}

/** An address may follow something else: "Flat 2, 10 High St", or "2/10 High St". */
function startsOf(tokens: readonly Token[]): number[] {
  const address = tokens.findIndex(
    ({ text }, at) => /^\d/.test(text) && /^[,/]$/.test(tokens[at - 1]?.text ?? ''),
  );
  return address > 0 ? [0, address] : [0];
}

/** Takes some tokens as the subject. The cut is natural if nothing, a divider or an area follows. */
function cut(
  tokens: readonly Token[],
  start: number,
  end: number,
  areas: Areas,
): Reading & { isNatural: boolean } {
  const localities: Locality[] = [];
  const ignored = tokens.slice(0, start);
  for (let at = end; at < tokens.length;) {
    const named = areaNameAt(tokens, at, areas);
    if (named.length > 0) {
      localities.push({ texts: textsOf(named), areas: areas.called(wordsOf(named)) });
    } else {
      ignored.push(itemAt(tokens, at));
    }
    at += Math.max(named.length, 1);
  }
  const next = tokens[end];
  return {
    subject: withoutCommas(tokens.slice(start, end)),
    localities,
    ignored: textsOf(ignored),
    isNatural: !next || DIVIDER.test(next.text) || !ignored.includes(next),
  };
}

/** The longest run of tokens from one on that names an area. Empty if none does. */
function areaNameAt(tokens: readonly Token[], start: number, areas: Areas): Token[] {
  const runs = range(MAX_TOKENS_IN_AREA, 0, -1).map(count => tokens.slice(start, start + count));
  return runs.find(run => areas.called(wordsOf(run)).length > 0) ?? [];
}

/** "starbucks chel", on the way to "starbucks chelsea". */
function withAreaBegun(tokens: readonly Token[], areas: Areas): Reading[] {
  return range(Math.max(tokens.length - 2, 1), tokens.length)
    .filter(end => /^[a-z]{2}/.test(wordsOf(tokens.slice(end)).join(' ')))
    .map(end => {
      const begun = tokens.slice(end);
      const locality = { texts: textsOf(begun), areas: areas.begunAs(wordsOf(begun)) };
      return { subject: withoutCommas(tokens.slice(0, end)), localities: [locality], ignored: [] };
    })
    .filter(({ localities }) => localities.every(locality => locality.areas.length > 0));
}

function withoutCommas(tokens: readonly Token[]): Token[] {
  return tokens.filter(({ text }) => text !== ',');
}

/** Groups the readings, fewest ignored words first. Cuts either side of a comma count once. */
function byWordsIgnored(readings: readonly Reading[]): Reading[][] {
  const distinct = uniqBy(readings, ({ subject }) => wordsOf(subject).join(' '));
  distinct.sort((a, b) => a.ignored.length - b.ignored.length);
  return [...groupBy(distinct, ({ ignored }) => ignored.length).values()];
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
