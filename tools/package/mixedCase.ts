const WORD = /\p{L}+(?:['’]\p{L}+)*/gu;
const ORDINAL_ENDING = /^(ST|ND|RD|TH)$/;
const ROMAN_NUMERAL = /^[IVX]+$/;
const SURNAME_PREFIX = /^(Mc|[OD]['’])(\p{L})(?=\p{L})/u;
const START_OF_PART = /(^|[/(:]| -)\s*$/;

/**
 * Makes a function that writes "W 42 ST/7 AV" as "W 42 St/7 Av", and leaves alone a name that has
 * lower case already. The `kept` words are written as given.
 */
export function mixedCase(kept: readonly string[]): (name: string) => string {
  const keptByCapitals = new Map(kept.map(word => [word.toUpperCase(), word]));

  // Even names in capitals have "via" and "McDONALD".
  const isInCapitals = (word: string): boolean =>
    kept.includes(word) || !/\p{Ll}/u.test(word.replace(/^Mc/, ''));

  const rewrite = (word: string, offset: number, name: string): string => {
    const before = name.slice(0, offset);
    const keptWord = keptByCapitals.get(word.toUpperCase());
    if (keptWord) {
      return START_OF_PART.test(before) ? withCapital(keptWord) : keptWord;
    }
    if (/\d$/.test(before) && ORDINAL_ENDING.test(word)) {
      return word.toLowerCase();
    }
    return ROMAN_NUMERAL.test(word) ? word : asProperName(word);
  };

  return name => (name.match(WORD)?.every(isInCapitals) ? name.replace(WORD, rewrite) : name);
}

function asProperName(word: string): string {
  return withCapital(word.toLowerCase()).replace(
    SURNAME_PREFIX,
    (_, prefix: string, letter: string) => prefix + letter.toUpperCase(),
  );
}

function withCapital(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
