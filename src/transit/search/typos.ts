import { wordsStartingWith } from './wordPage';

/** Shorter words, and numbers, are one slip away from too many others. */
const TYPO_PRONE = /^[a-z]{4,24}$/;
const MIN_LENGTH_FOR_UNFINISHED_TYPO = 6;

/** Whether a mistyped word says enough to stand for the longer words that start like it. */
export function mayBeUnfinished(mistyped: string): boolean {
  return mistyped.length >= MIN_LENGTH_FOR_UNFINISHED_TYPO;
}

/** The starts of known words that are a typed word with one letter dropped, swapped, changed or added. */
export function correctionsIn(sortedWords: readonly string[], typed: string): string[] {
  const corrections: string[] = [];
  let alike = TYPO_PRONE.test(typed) ? sortedWords : [];
  for (let at = 0; at < typed.length && alike.length > 0; at++) {
    const head = typed.slice(0, at);
    const tail = typed.slice(at);
    const endings = [
      tail.slice(1),
      tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...lettersAt(alike, at).flatMap(letter => [letter + tail.slice(1), letter + tail]),
    ];
    for (const ending of endings) {
      const { first, end } = wordsStartingWith(alike, head + ending);
      if (first < end && ending !== tail) {
        corrections.push(head + ending);
      }
    }
    const { first, end } = wordsStartingWith(alike, typed.slice(0, at + 1));
    alike = alike.slice(first, end);
  }
  return corrections;
}

/** The letters at one position of sorted words that agree up to there. */
function lettersAt(words: readonly string[], position: number): string[] {
  const letters: string[] = [];
  for (let at = words[0]?.length === position ? 1 : 0; at < words.length;) {
    const start = words[at]!.slice(0, position + 1);
    letters.push(start.charAt(position));
    at = wordsStartingWith(words, start).end;
  }
  return letters.filter(letter => letter >= 'a' && letter <= 'z');
}
