import type { Tags } from '../osm/types';

const ALLOWED = /^(yes|designated|permissive|destination|customers|official)$/;
const FORBIDDEN = /^(no|private|military|permit)$/;
const NOT_BUILT = /^(proposed|planned|construction|abandoned|razed|no)$/;
const FOR_VEHICLES = /^(motorway|motorway_link|busway|bus_guideway|raceway)$/;
/** Their `access` tag is meant for drivers. */
const STOPS_ONLY_VEHICLES = /^(bollard|block|lift_gate|swing_gate|chain|kerb|cycle_barrier)$/;

/** No way is walkable without one of these. */
export const WALKABLE_KEYS = ['highway', 'man_made', 'railway', 'public_transport'];

/** Roads, paths, steps, lifts, piers, platforms and squares, unless closed to people on foot. */
export function isWalkable(tags: Tags): boolean {
  const { highway = '' } = tags;
  const isWay = highway !== '' || tags.man_made === 'pier' || isPlatform(tags);
  if (!isWay || tags.route === 'ferry' || NOT_BUILT.test(highway)) {
    return false;
  }
  const isForVehicles = FOR_VEHICLES.test(highway) || tags.motorroad === 'yes';
  return welcomesWalkers(tags) || !(isForVehicles || isPrivate(tags));
}

/** Whether a node stops those who walk along its way. */
export function isLockedGate(tags: Tags): boolean {
  if (tags.barrier === undefined || STOPS_ONLY_VEHICLES.test(tags.barrier)) {
    return false;
  }
  return !welcomesWalkers(tags) && (tags.locked === 'yes' || isPrivate(tags));
}

/** Whether one can step onto a way from beside it. */
export function isOnGround(tags: Tags): boolean {
  const { bridge = 'no', tunnel = 'no', location, level = '0', layer = '0' } = tags;
  const isBelow = location === 'underground' || level.startsWith('-');
  // A raised or sunken platform seldom has a bridge or tunnel tag of its own.
  const isOnAnotherLayer = isPlatform(tags) && layer !== '0';
  return (
    (bridge === 'no' || bridge === 'boardwalk') &&
    (tunnel === 'no' || tunnel === 'building_passage') &&
    !isBelow &&
    !isOnAnotherLayer
  );
}

function isPlatform(tags: Tags): boolean {
  return tags.railway === 'platform' || tags.public_transport === 'platform';
}

function welcomesWalkers({ foot = '' }: Tags): boolean {
  return ALLOWED.test(foot);
}

function isPrivate({ foot = '', access = '' }: Tags): boolean {
  return FORBIDDEN.test(foot) || FORBIDDEN.test(access);
}
