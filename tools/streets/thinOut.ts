import { neighbours } from '../../src/transit/collections';
import {
  longitudeScale,
  METRES_PER_DEGREE,
  shareAlong,
  type Position,
  type Segment,
} from '../../src/transit/geo';
import {
  lengthOf,
  lineOf,
  otherEnd,
  streetsByJunction,
  type Junction,
  type Street,
} from './Street';

/** Dead ends up to this long are dropped, since a door there joins the street just as well. */
const STUB_METRES = 30;
/** How far a sidewalk lies from the middle of a wide street. */
const SIDEWALK_METRES = 20;

export function dropStubs(streets: readonly Street[]): Street[] {
  const streetsAt = streetsByJunction(streets);
  return streets.filter(street => {
    const counts = [street.from, street.to].map(end => streetsAt.get(end)!.length);
    const branchesOff = Math.min(...counts) === 1 && Math.max(...counts) > 2;
    return !branchesOff || lengthOf(street) > STUB_METRES;
  });
}

/** Of streets that run side by side between the same two junctions, keeps one. */
export function dropDoubles(streets: readonly Street[]): Street[] {
  const worth = ({ isOnGround, name }: Street): number => (isOnGround ? 2 : 0) + (name ? 1 : 0);
  const bestFirst = [...streets].sort((a, b) => worth(b) - worth(a));
  const streetsAt = streetsByJunction(bestFirst);
  return bestFirst.filter(street => {
    const meeting = streetsAt.get(street.from)!;
    return !meeting
      .slice(0, meeting.indexOf(street))
      .some(better => otherEnd(better, street.from) === street.to && standsFor(better, street));
  });
}

function standsFor(better: Street, street: Street): boolean {
  const segments = neighbours(lineOf(better));
  return (
    lengthOf(better) <= lengthOf(street) + SIDEWALK_METRES &&
    street.bends.every(bend => segments.some(ends => metresOff(bend, ends) <= SIDEWALK_METRES))
  );
}

function metresOff({ lat, lon }: Position, [start, end]: Segment): number {
  const scale = longitudeScale(lat);
  const [x, y] = [(lon - start.lon) * scale, lat - start.lat];
  const [east, north] = [(end.lon - start.lon) * scale, end.lat - start.lat];
  const share = shareAlong(x, y, east, north);
  return Math.hypot(x - share * east, y - share * north) * METRES_PER_DEGREE;
}

/** Makes one street of those that follow each other with no turning between them. */
export function joinEndToEnd(streets: readonly Street[]): Street[] {
  const streetsAt = streetsByJunction(streets);
  const unused = new Set(streets);
  const onwardFrom = (first: Street, start: Junction): Position[] => {
    const line = [start];
    for (let end = start; ; end = line.at(-1)!) {
      const meeting = streetsAt.get(end)!;
      const next = meeting.length === 2 ? meeting.find(street => unused.has(street)) : undefined;
      if (next?.name !== first.name || next.isOnGround !== first.isOnGround) {
        return line;
      }
      unused.delete(next);
      line.push(...(next.from === end ? lineOf(next) : lineOf(next).reverse()).slice(1));
    }
  };

  const joined: Street[] = [];
  for (const street of unused) {
    unused.delete(street);
    const before = onwardFrom(street, street.from).reverse();
    const line = [...before, ...street.bends, ...onwardFrom(street, street.to)];
    joined.push({ ...street, from: line[0]!, to: line.at(-1)!, bends: line.slice(1, -1) });
  }
  return joined;
}
