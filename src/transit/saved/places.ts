import { metresBetween } from '../geo';
import type { TripEnd } from '../planner/types';
import { searchWords } from '../search/words';
import type { Place } from '../timetable/types';

export const USUAL_NICKNAMES = ['Home', 'Work'] as const;

export const MAX_NICKNAME_LENGTH = 40;

/** How far a place may move between packages and still be the one that was saved. */
const SAME_PLACE_METRES = 30;

/** It holds its own position, so it needs nothing from the package that it was found in. */
export interface SavedPlace {
  regionId: string;
  /** The rider's name for it. No two in a region have the same. */
  nickname: string;
  place: TripEnd;
}

/** Without stray spaces, and with "home" written as Home. */
export function tidyNickname(typed: string): string {
  const nickname = typed.trim().replace(/\s+/g, ' ');
  return USUAL_NICKNAMES.find(usual => isSameNickname(usual, nickname)) ?? nickname;
}

export function savedAs(saved: readonly SavedPlace[], nickname: string): SavedPlace | undefined {
  return saved.find(each => isSameNickname(each.nickname, nickname));
}

export function savedAt(saved: readonly SavedPlace[], spot: Place): SavedPlace | undefined {
  return saved.find(
    ({ place }) => place.name === spot.name && metresBetween(place, spot) <= SAME_PLACE_METRES,
  );
}

/** Those whose nickname has a word that starts with each typed word. */
export function savedCalled(saved: readonly SavedPlace[], text: string): SavedPlace[] {
  const typed = searchWords(text);
  return saved.filter(({ nickname }) =>
    typed.every(start => searchWords(nickname).some(word => word.startsWith(start))),
  );
}

/** Adds a place, or puts it where the one that it renames was. Any other with its nickname goes. */
export function withSaved(
  all: readonly SavedPlace[],
  added: SavedPlace,
  renamed?: SavedPlace,
): SavedPlace[] {
  const isReplaced = (each: SavedPlace): boolean =>
    each !== added &&
    each.regionId === added.regionId &&
    isSameNickname(each.nickname, added.nickname);
  const inPlace = all.map(each => (each === renamed ? added : each));
  return (inPlace.includes(added) ? inPlace : [...all, added]).filter(each => !isReplaced(each));
}

/** Trips are "to Home", and not to its address. */
export function tripEndOf({ nickname, place }: SavedPlace): TripEnd {
  return { ...place, name: nickname };
}

function isSameNickname(a: string, b: string): boolean {
  return a.toLowerCase() === b.toLowerCase();
}
