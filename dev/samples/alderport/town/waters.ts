import { range } from 'es-toolkit/math';
import { lastOf, neighbours } from '../../../../src/transit/collections';
import type { Xy } from '../../../../tools/map/plane';

/** The drawn land reaches this far from the centre, in every direction. */
export const EDGE = 14_000;

const STEP = 100;
const MOUTH = 7000;

/** The middle of the River Alder from west to east, and how far each bank is from it. */
const COURSE = neighbours([
  { east: -EDGE, north: -3400, toBank: 40 },
  { east: -8500, north: -2300, toBank: 50 },
  { east: -5500, north: -1900, toBank: 60 },
  { east: -2000, north: -1300, toBank: 75 },
  { east: -600, north: -1220, toBank: 85 },
  { east: 1200, north: -1320, toBank: 130 },
  { east: 2400, north: -1550, toBank: 125 },
  { east: 4700, north: -1620, toBank: 240 },
  { east: 6200, north: -1550, toBank: 400 },
  { east: MOUTH + 1000, north: -1550, toBank: 500 },
]);

/** How far north the two banks lie. The river winds above the town, and flares at its mouth. */
function banksAt(east: number): { south: number; north: number } {
  const [from, to] = COURSE.find(([, next]) => next.east >= east) ?? lastOf(COURSE);
  const share = eased((east - from.east) / (to.east - from.east));
  const winding = east < -3400 ? 170 * (Math.cos((east + 3400) / 380) - 1) : 0;
  const flare = east > MOUTH - 1500 ? ((east - MOUTH + 1500) / 240) ** 3 : 0;
  const middle = from.north + (to.north - from.north) * share + winding;
  const toBank = from.toBank + (to.toBank - from.toBank) * share + flare;
  return { south: middle - toBank, north: middle + toBank };
}

function eased(share: number): number {
  return share * share * (3 - 2 * share);
}

/** How far east the shore lies. */
function shoreAt(north: number): number {
  return MOUTH + 350 + 330 * Math.sin(north / 900) + 90 * Math.sin(north / 310);
}

/** A line that keeps some metres back from one bank. */
export function alongBank(bank: 'north' | 'south', west: number, east: number, back = 0): Xy[] {
  const offset = bank === 'north' ? back : -back;
  return range(west, east + 1, STEP).map(x => [x, banksAt(x)[bank] + offset]);
}

export function riverOutline(): Xy[] {
  const southBank = alongBank('south', -EDGE, MOUTH + 1000);
  const northBank = alongBank('north', -EDGE, MOUTH + 1000);
  return [...southBank, ...northBank.reverse(), ...southBank.slice(0, 1)];
}

/** From south to north, since a coastline has the land on its left. */
export function coastline(): Xy[] {
  return range(-EDGE, EDGE + 1, STEP).map(north => [shoreAt(north), north]);
}

export function isNorthOfRiver([east, north]: Xy): boolean {
  return north > banksAt(east).north;
}

export function isNearWater([east, north]: Xy, metres: number): boolean {
  const banks = banksAt(east);
  return (
    (north > banks.south - metres && north < banks.north + metres) ||
    (east > MOUTH - 500 && east > shoreAt(north) - metres)
  );
}
