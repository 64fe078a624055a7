import { range } from 'es-toolkit/math';
import type { RunCall } from '../departures/types';
import { rideLeg } from '../planner/rideLeg';
import type { RideLeg } from '../planner/types';
import { arrivalAt } from '../timetable/runs';
import { callsOfLeg, type LiveView } from './LiveView';
import type { RunReport } from './runReport';

/**
 * A leg as far as the stop where the rider should get off in place of their own, or null with none.
 * For a skipped stop that is the last one before it, or the first one after if that is too late.
 * On a run that is called off it is the next one.
 */
export async function divertLeg(
  leg: RideLeg,
  { run, call: plannedCall }: RunCall,
  { status, skipsTo, arriveDelay, divertedLeg }: RunReport,
  view: LiveView,
): Promise<RideLeg | null> {
  const { timetable, now } = view;
  const stopIds = (await timetable.namedStops([...run.pattern.stops])).map(stop => stop.id);
  const liveCalls = await callsOfLeg(leg, stopIds, view);
  const live = new Map(liveCalls.map(call => [call.runCall.call, call]));
  const isSkipped = (call: number): boolean =>
    call === plannedCall ? skipsTo : live.get(call)?.status === 'skipped';

  const boardCall = stopIds.lastIndexOf(leg.from.id, plannedCall - 1);
  const exits = range(boardCall + 1, stopIds.length).filter(
    call => run.pattern.canAlight[call] === 1 && !isSkipped(call),
  );
  const ahead = exits.filter(call => {
    const heard = live.get(call);
    const arrival = heard?.arrivalAt ?? arrivalAt(run, call) + arriveDelay;
    return heard?.status !== 'passed' && arrival > now;
  });
  const lastBeforePlanned = (calls: number[]): number | undefined =>
    calls.filter(call => call < plannedCall).at(-1);

  // A rider who was told to get off somewhere is taken to do so, also once it is behind the vehicle.
  const told = exits.find(
    call => stopIds[call] === divertedLeg?.to.id && arrivalAt(run, call) === divertedLeg?.arrive,
  );
  const nearest = status === 'running' ? (lastBeforePlanned(ahead) ?? ahead[0]) : ahead[0];
  const alightCall = told ?? nearest ?? lastBeforePlanned(exits);
  if (boardCall < 0 || alightCall === undefined) {
    return null;
  }

  const { to, arrive, intermediateStops, shapeSlice } = await rideLeg(timetable, {
    run,
    boardCall,
    alightCall,
  });
  const skippedIds = stopIds.filter((_, call) => isSkipped(call));
  const served = intermediateStops.filter(({ id }) => !skippedIds.includes(id));
  return { ...leg, to, arrive, shapeSlice, intermediateStops: served };
}
