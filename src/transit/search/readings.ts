import { range } from 'es-toolkit/math';
import { itemAt } from '../collections';
import type { Area, Areas } from './Areas';
import { parseHouseNumber } from './houseNumber';
import { textsOf, wordsOf, type Token } from './tokens';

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

/** A reading whose subject is one run of the typed tokens. */
export interface Cut extends Reading {
  /** Whether nothing, a divider or an area follows the subject. */
  isNatural: boolean;
}

const MAX_TOKENS_IN_AREA = 4;

/** The number after one of these is a door's inside the house. */
const UNIT = /^(#|apt|apartment|suite|ste|unit|floor|fl|flat)\.?$/i;

const BEFORE_AREA = /^(in|near)$/i;

/** Every way to divide typed text into what to find, where it is, and the rest. */
export function cutsOf(tokens: readonly Token[], areas: Areas): Cut[] {
  return startsOf(tokens).flatMap(start => cutsFrom(tokens, start, areas));
}

/** An address that follows other words with no comma: "Jane Doe 245 Dean St". */
export function cutsAtHouseNumber(tokens: readonly Token[], areas: Areas): Cut[] {
  const start = tokens.findIndex(
    ({ text }, at) => parseHouseNumber(text) !== null && !UNIT.test(tokens[at - 1]?.text ?? ''),
  );
  return start > 0 ? cutsFrom(tokens, start, areas).filter(({ isNatural }) => isNatural) : [];
}

/** An address may follow something else: "Flat 2, 10 High St", or "2/10 High St". */
function startsOf(tokens: readonly Token[]): number[] {
  const address = tokens.findIndex(
    ({ text }, at) => /^\d/.test(text) && /^[,/]$/.test(tokens[at - 1]?.text ?? ''),
  );
  return address > 0 ? [0, address] : [0];
}

function cutsFrom(tokens: readonly Token[], start: number, areas: Areas): Cut[] {
  return range(tokens.length, start, -1).map(end => cut(tokens, start, end, areas));
}

function cut(tokens: readonly Token[], start: number, end: number, areas: Areas): Cut {
  const localities: Locality[] = [];
  const ignored = tokens.slice(0, start);
  for (let at = end; at < tokens.length;) {
    const token = itemAt(tokens, at);
    const nameStart = BEFORE_AREA.test(token.text) ? at + 1 : at;
    const named = areaNameAt(tokens, nameStart, areas);
    if (named.length > 0) {
      localities.push({ texts: textsOf(named), areas: areas.called(wordsOf(named)) });
      at = nameStart + named.length;
    } else {
      ignored.push(token);
      at++;
    }
  }
  const next = tokens[end];
  return {
    subject: withoutCommas(tokens.slice(start, end)),
    localities,
    ignored: textsOf(ignored),
    isNatural: !next || isDivider(next) || !ignored.includes(next),
  };
}

/** At one of these, the name or address has ended. */
function isDivider({ text }: Token): boolean {
  return text === ',' || text.startsWith('#') || UNIT.test(text);
}

/** The longest run of tokens from one on that names an area. Empty if none does. */
function areaNameAt(tokens: readonly Token[], start: number, areas: Areas): Token[] {
  const runs = range(MAX_TOKENS_IN_AREA, 0, -1).map(count => tokens.slice(start, start + count));
  return runs.find(run => areas.called(wordsOf(run)).length > 0) ?? [];
}

/** "starbucks chel", on the way to "starbucks chelsea". */
export function withAreaBegun(tokens: readonly Token[], areas: Areas): Reading[] {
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
