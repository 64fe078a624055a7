/** Letters that have no accent to strip, as people type them on an English keyboard. */
const PLAIN_LETTERS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
};

// Latin accents only: stripping every mark would turn ガ into カ.
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’`´ʻʼ′＇]/g;

// Anything but a digit or a letter, of an alphabet or of Chinese, Japanese or Korean.
const SEPARATORS = /[^0-9a-z\u00f8-\u1fff\u3005\u3041-\u30fa\u30fc-\ud7ff]+/;

/** Words that people put in or leave out as they please. */
export const SMALL_WORDS = ['the', 'and', 'at', 'of'];

/** The commonest last words of streets, as people type them. */
export const STREET_TYPES = ['st', 'street', 'av', 'ave', 'avenue', 'rd', 'road'];

/** Splits a name or typed text into words with no case, accents or punctuation. */
export function searchWords(text: string): string[] {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ıßøłæœđðþ]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .split(SEPARATORS)
    .filter(word => word !== '');
}

/** The index word for names that start with a word. Three letters keep the index small. */
export function leadKey(word: string): string {
  return `^${word.slice(0, 3)}`;
}

/** The index word for the code on a stop's sign. It is kept apart from the numbers in names. */
export function codeKey(code: string): string {
  return `#${code}`;
}

/** The index word for a word that is not in the name. Typed in full it counts as begun, so for less. */
export function keywordKey(word: string): string {
  return `${word}~`;
}

/** Chinese and Japanese put no spaces between words, and say as much in two characters. */
export function isUnspacedScript(word: string): boolean {
  return /[\u3005-\u9fff]/.test(word);
}

/** Words that start alike share a page on disk, along with their keys. */
export function pageKey(indexWord: string): string {
  const word = indexWord.replace(/[#^~]/, '');
  return word.slice(0, pageKeyLength(word));
}

/** The words that start with so few letters are spread over too many pages to read. */
export function isShorterThanPageKey(word: string): boolean {
  return word.length < pageKeyLength(word);
}

function pageKeyLength(word: string): number {
  return isUnspacedScript(word.charAt(0)) ? 2 : 3;
}
