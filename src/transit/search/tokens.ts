import { searchWords } from './words';

/** What lies between two spaces of typed text, such as "22-18", or a mark that divides the text. */
export interface Token {
  text: string;
  /** Empty for a mark. */
  words: string[];
}

export const CORNER_MARK = /^[&@+/]$/;

const TOKEN = /1\/2\b|[,&@+/]|[^\s,&@+/]+/g;

export function tokensOf(typed: string): Token[] {
  // A pasted address has its parts on lines of their own.
  const texts = typed.replace(/[\n，、]/g, ',').match(TOKEN) ?? [];
  return texts.map(text => ({ text, words: searchWords(text) }));
}

export function wordsOf(tokens: readonly Token[]): string[] {
  return tokens.flatMap(token => token.words);
}

/** The tokens as they were typed, without the marks. */
export function textsOf(tokens: readonly Token[]): string[] {
  return tokens.filter(token => token.words.length > 0).map(token => token.text);
}
