import { searchWords } from './words';

/** What lies between two spaces of typed text, such as "22-18", or a mark that divides the text. */
export interface Token {
  text: string;
  /** Empty for a mark. */
  words: string[];
}

export const CORNER_MARK = /^[&@+/]$/;
/** "14th St between 5th and 6th" is found as the first of its corners. */
const CORNER_WORD = /^(and|at|between|btwn)$/i;

/** Quotes, and the invisible marks that come with a copied contact, count as spaces. */
const TOKEN = /1\/2\b|[,&@+/]|[^\s"“”\u200b\u200e\u200f\u202a-\u202e,&@+/]+/g;
const MARK = /^[,#&@+/]$/;

/** A pasted address may have its parts on lines of their own, or in brackets. */
const LIKE_COMMAS = /[\n，、;|()]/g;
const LIKE_HYPHENS = /[\u2010-\u2015−]/g;

/** It asks for nothing more, since the nearer of two equals always comes first. */
const NEAR_THE_RIDER = /\s(near me|nearby)\s*$/i;

/** A ward, a district, then block and house numbers, with no spaces: 新宿区西新宿2-8-1. */
const JAPANESE_ADDRESS = /^(.*[区市])?([\u3005-\u9fff]{2,})([0-9０-９]+[-−－丁].*)$/;

export function tokensOf(typed: string): Token[] {
  // Only the district can be found, so it goes first.
  const inOrder = typed.replace(JAPANESE_ADDRESS, '$2, $1 $3');
  const plain = inOrder
    .replace(NEAR_THE_RIDER, '')
    .replace(LIKE_COMMAS, ',')
    .replace(LIKE_HYPHENS, '-');
  return (plain.match(TOKEN) ?? [])
    .map(text => ({ text, words: searchWords(text) }))
    .filter(({ text, words }) => words.length > 0 || MARK.test(text));
}

export function joinsStreets({ text }: Token): boolean {
  return CORNER_MARK.test(text) || CORNER_WORD.test(text);
}

export function wordsOf(tokens: readonly Token[]): string[] {
  return tokens.flatMap(token => token.words);
}

/** The tokens as they were typed, without the marks. */
export function textsOf(tokens: readonly Token[]): string[] {
  return tokens.filter(token => token.words.length > 0).map(token => token.text);
}
