import { searchWords } from './words';

/** What lies between two spaces of typed text, such as "22-18", or a mark that divides the text. */
export interface Token {
  text: string;
  /** Empty for a mark. */
  words: string[];
}

export const CORNER_MARK = /^[&@+/]$/;

const TOKEN = /1\/2\b|[,&@+/]|[^\s,&@+/]+/g;

/** A ward, a district, then block and house numbers, with no spaces: 新宿区西新宿2-8-1. */
const JAPANESE_ADDRESS = /^(.*[区市])?([\u3005-\u9fff]{2,})([0-9０-９]+[-−－丁].*)$/;

export function tokensOf(typed: string): Token[] {
  // Only the district can be found, so it goes first.
  const inOrder = typed.replace(JAPANESE_ADDRESS, '$2, $1 $3');
  // A pasted address may have its parts on lines of their own.
  const texts = inOrder.replace(/[\n，、]/g, ',').match(TOKEN) ?? [];
  return texts.map(text => ({ text, words: searchWords(text) }));
}

export function wordsOf(tokens: readonly Token[]): string[] {
  return tokens.flatMap(token => token.words);
}

/** The tokens as they were typed, without the marks. */
export function textsOf(tokens: readonly Token[]): string[] {
  return tokens.filter(token => token.words.length > 0).map(token => token.text);
}
