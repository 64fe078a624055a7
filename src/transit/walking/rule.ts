import { metresBetween, type Position } from '../geo';
import { MINUTE } from '../time/units';

export const DEFAULT_WALK_SPEED_MPS = 1.3;
export const MIN_WALK_SPEED_MPS = 0.8;
export const MAX_WALK_SPEED_MPS = 2;

/** Streets make an ordinary walk this much longer than the straight line. */
const DETOUR_FACTOR = 1.25;
export const MAX_WALK_METRES = 1500;

/** How far one walk may reach in a straight line. */
export const WALK_RANGE_METRES = MAX_WALK_METRES / DETOUR_FACTOR;

/** A walk has the street's length only where that is this much more than the ordinary one. */
export const LONG_WAY_ROUND_METRES = 200;

/** A door or a stop joins the nearest way on the ground, and any that is at most this much further. */
export const JOIN_SLACK_METRES = 25;
/** With no street this near, it is off the map, and all its walks are ordinary. */
export const OFF_MAP_METRES = 200;

/** The length of a walk that nothing forces a long way round. */
export function ordinaryWalkMetres(from: Position, to: Position): number {
  return metresBetween(from, to) * DETOUR_FACTOR;
}

/** Every walk takes whole minutes, on boards and in trips alike. */
export function walkMinutes(walkMetres: number, speedMps: number): number {
  return Math.ceil(walkMetres / speedMps / MINUTE);
}
