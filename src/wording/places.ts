import { MAX_NICKNAME_LENGTH } from '../transit/saved/places';
import type { SearchResult } from '../transit/search/SearchResult';
import { facts } from './phrases';

/** How a result differs from what was typed. Empty where it does not. */
export function mismatchText({ kind, missingNumber, ignored = [] }: SearchResult): string {
  const instead = kind === 'address' ? 'the nearest' : 'its street';
  return facts(
    missingNumber && `${missingNumber} is not on the map. This is ${instead}`,
    ignored.length > 0 && `Ignores “${ignored.join(' ')}”`,
  );
}

/** Why a place cannot be saved under a name, if it cannot. */
export function nicknameProblem(nickname: string): string | null {
  if (nickname === '') {
    return 'Give it a name.';
  }
  return nickname.length > MAX_NICKNAME_LENGTH
    ? `Use up to ${MAX_NICKNAME_LENGTH} characters.`
    : null;
}
