import { metresBetween, type Position } from '../../src/transit/geo';

/** Compared by identity, so that a bridge does not meet the road below it at the same position. */
export type Junction = Position;

/** A stretch of a walkable way, from one junction to the next. */
export interface Street {
  from: Junction;
  to: Junction;
  bends: readonly Position[];
  /** Empty for most paths. */
  name: string;
  isOnGround: boolean;
}

export function lineOf({ from, bends, to }: Street): Position[] {
  return [from, ...bends, to];
}

export function lengthOf({ from, bends, to }: Street): number {
  let metres = 0;
  let last = from;
  for (const bend of bends) {
    metres += metresBetween(last, bend);
    last = bend;
  }
  return metres + metresBetween(last, to);
}

export function otherEnd(street: Street, end: Junction): Junction {
  return street.from === end ? street.to : street.from;
}

export function streetsByJunction(streets: readonly Street[]): Map<Junction, Street[]> {
  const byJunction = new Map<Junction, Street[]>();
  // `push` would leave spare room in each of a million small arrays.
  const add = (junction: Junction, street: Street): unknown =>
    byJunction.set(junction, (byJunction.get(junction) ?? []).concat([street]));
  for (const street of streets) {
    add(street.from, street);
    add(street.to, street);
  }
  return byJunction;
}
