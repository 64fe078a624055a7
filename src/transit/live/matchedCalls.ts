import { groupBy, itemAt } from '../collections';
import { feedOf, qualifiedId } from '../timetable/ids';
import { canBoard, type Visit } from '../timetable/visits';
import { callOfRun } from './callOfRun';
import type { MatchScope } from './MatchScope';
import { livePlatform } from './platforms';
import { predictCall } from './predictCall';
import type { TrackedRun } from './trackRuns';
import { ownTripId } from './tripUpdate';
import type { LiveCall } from './types';

/** What becomes of the timetable's calls, for the trains that were found in it. */
export async function matchedCalls(
  { stations, pacer, visits, platforms, madeAt }: MatchScope,
  trains: readonly TrackedRun[],
): Promise<LiveCall[]> {
  const nameOf = await stations.readNames(trains.flatMap(train => otherEndId(train) ?? []));

  function describe(train: TrackedRun, visit: Visit): LiveCall | [] {
    const { run, name, update } = train;
    const prediction = predictCall(train, visit.call, madeAt);
    if (prediction === null) {
      return [];
    }
    const isLive = typeof prediction === 'object';
    const call = callOfRun({ run, name, visit }, isLive ? 'live' : prediction, madeAt);
    call.liveTripId = ownTripId(update, visit.route);
    if (update.trip.relationship === 'duplicated') {
      // It only borrows the calls of a trip, whose own run is another train.
      call.tripId = call.liveTripId;
      call.runCall = null;
    }
    if (isLive) {
      const stopUpdate = itemAt(train.placed, visit.call);
      const endId = otherEndId(train);
      call.arrivalAt = prediction.arrival;
      call.departureAt = takesRidersOn(train, visit) ? prediction.departure : null;
      call.headsign = (endId && nameOf(endId)) ?? call.headsign;
      call.platform = stopUpdate && livePlatform(platforms, stopUpdate);
    }
    return call;
  }

  const visitsByPattern = groupBy(visits, visit => visit.pattern);
  const calls = await pacer.map(trains, train =>
    (visitsByPattern.get(train.run.pattern) ?? []).flatMap(visit => describe(train, visit)),
  );
  return calls.flat();
}

function otherEndId({ name, otherEnd }: TrackedRun): string | null {
  return otherEnd && qualifiedId(feedOf(name.id), otherEnd.stopId);
}

/** Nobody boards where a train ends early, and riders do where it runs on past its last stop. */
function takesRidersOn({ placed, otherEnd }: TrackedRun, visit: Visit): boolean {
  return otherEnd
    ? visit.call < otherEnd.call && (canBoard(visit) || visit.call === placed.length - 1)
    : canBoard(visit);
}
