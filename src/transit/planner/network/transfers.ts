import { firstIndexWhere, lastOf } from '../../collections';
import type { Pacer } from '../../Pacer';
import { MINUTE } from '../../time/units';
import type { Column, Footpaths, Network } from '../../timetable/types';
import { ordinaryWalkMetres, walkMinutes } from '../../walking/rule';
import { MIN_CHANGE_SECONDS } from '../limits';
import { findChange, FORBIDDEN, type Changes } from './graph';
import type { Mirrored } from './mirror';

/** Times every change at a walking speed: the largest of two minutes, the walk and the feed's rule. */
export async function timeChanges(
  footpaths: Footpaths,
  network: Network,
  speedMps: number,
  pacer: Pacer,
): Promise<Mirrored<Changes>> {
  const forward = await layOutByStop(footpaths, network, speedMps, pacer);
  const backward = { ...forward, costs: forward.costs.slice() };
  for (const { from, to, minSeconds } of network.transferRules) {
    const change = findChange(forward, from, to);
    const cost = Math.min(Math.max(forward.costs[change]!, minSeconds ?? FORBIDDEN), FORBIDDEN);
    forward.costs[change] = cost;
    backward.costs[findChange(backward, to, from)] = cost;
  }
  return { forward, backward };
}

/** Footpaths come shortest first, so a few measurements find where each minute's walks end. */
async function layOutByStop(
  footpaths: Footpaths,
  { stopPositions }: Network,
  speedMps: number,
  pacer: Pacer,
): Promise<Changes> {
  const { southEnds, northEnds, offsets } = footpaths;
  const minutesOf = (footpath: number): number =>
    walkMinutes(
      ordinaryWalkMetres(
        stopPositions[southEnds[footpath]!]!,
        stopPositions[northEnds[footpath]!]!,
      ),
      speedMps,
    );

  const count = lastOf(offsets);
  const changes = {
    offsets,
    targets: northEnds instanceof Uint32Array ? new Uint32Array(count) : new Uint16Array(count),
    walkSeconds: new Uint16Array(count),
    costs: new Uint16Array(count),
  };
  const nextFree = offsets.slice();
  for (let first = 0; first < southEnds.length;) {
    const minutes = minutesOf(first);
    const end = firstIndexWhere(southEnds.length, footpath => minutesOf(footpath) > minutes);
    const walks = {
      southEnds: southEnds.subarray(first, end),
      northEnds: northEnds.subarray(first, end),
    };
    addBothWays(walks, minutes * MINUTE, changes, nextFree);
    first = end;
    await pacer.yieldIfDue();
  }
  return changes;
}

function addBothWays(
  { southEnds, northEnds }: Omit<Footpaths, 'offsets'>,
  seconds: number,
  { targets, walkSeconds, costs }: Changes,
  nextFree: Column,
): void {
  const cost = Math.max(seconds, MIN_CHANGE_SECONDS);

  const count = southEnds.length;
  for (let footpath = 0; footpath < count; footpath++) {
    const south = southEnds[footpath]!;
    const north = northEnds[footpath]!;
    // For a stop's footpath to itself, these two are the same place.
    const northward = nextFree[south]!;
    const southward = nextFree[north]!;
    nextFree[south] = northward + 1;
    nextFree[north] = southward + 1;
    targets[northward] = north;
    targets[southward] = south;
    walkSeconds[northward] = walkSeconds[southward] = seconds;
    costs[northward] = costs[southward] = cost;
  }
}
