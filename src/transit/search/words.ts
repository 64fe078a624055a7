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
const APOSTROPHES = /['’`ʻ]/g;

// Anything but a digit or a letter, of an alphabet or of Chinese, Japanese or Korean.
const SEPARATORS = /[^0-9a-z\u00f8-\u1fff\u3005\u3041-\u30fa\u30fc-\ud7ff]+/;

/** Words that people put in or leave out as they please. */
export const SMALL_WORDS = ['the', 'and', 'at', 'of'];

/** Splits a name or typed text into words with no case, accents or punctuation. */
export function searchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ıßøłæœđðþ]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(APOSTROPHES, '')
    .split(SEPARATORS)
    .filter(word => word !== '');
}

/** The index word for names that start with a word. Three letters keep the index small. */
export function leadKey(word: string): string {
  return `^${word.slice(0, 3)}`;
}
