import { itemAt } from '../collections';
import { servesRiders, type Run } from '../timetable/runs';
import type { MatchScope } from './MatchScope';
import type { Pairing } from './pairRuns';
import { needsSequences, placeUpdates, type CallFacts, type PlacedUpdates } from './placeUpdates';
import type { Platforms } from './platforms';
import type { NamedRun } from './RunIndex';
import {
  isRemoved,
  lastStopMade,
  listsWholeTrip,
  type StopUpdate,
  type TripUpdate,
} from './tripUpdate';

/** A run, and what a feed says about its calls. */
export interface TrackedRun extends NamedRun {
  update: TripUpdate;
  placed: PlacedUpdates;
  /** False where the timetable's times are only a guide. */
  keepsToTimetable: boolean;
  /** The update lists every call still to come, so one that it leaves out is not made. */
  isWholeTrip: boolean;
  /** Null where the train ends at its run's last stop. */
  otherEnd: TrainEnd | null;
}

interface TrainEnd {
  /** The feed's own. */
  stopId: string;
  /** Infinity for a stop that the run lacks. */
  call: number;
}

const NO_PLATFORMS: Platforms = new Map();

/** Lays each matched train's stop updates along its run. */
export async function trackRuns(
  { source, runs, pacer, platforms: stationPlatforms }: MatchScope,
  pairings: readonly Pairing[],
): Promise<TrackedRun[]> {
  // Such a feed's stop ids belong to another edition of the timetable.
  const believedIds = ({ stopIds }: Pairing): CallFacts['stopIds'] =>
    source.match === 'tripIdAndSequence' ? stopIds.map(() => null) : stopIds;
  // In New York, a train at a station's other stop is going the other way, and has not just moved.
  const platforms = source.listsEveryTrain ? NO_PLATFORMS : stationPlatforms;

  const numbered = await pacer.map(pairings, pairing =>
    needsSequences(stopUpdatesOf(pairing), believedIds(pairing)) ? [pairing.match.run] : [],
  );
  const sequencesOf = await runs.readSequences(numbered.flat());

  return pacer.map(pairings, pairing => {
    const { update, run, name, isLoose } = pairing.match;
    const facts = { stopIds: believedIds(pairing), sequences: sequencesOf(run), platforms };
    const placed = placeUpdates(stopUpdatesOf(pairing), facts);
    const isWholeTrip = listsWholeTrip(update, source) && placed.some(Boolean);
    const end = isWholeTrip
      ? listedEnd(update, placed)
      : endBeforeSkips(run, pairing.stopIds, placed);
    return {
      update,
      run,
      name,
      placed,
      keepsToTimetable: !isLoose && update.trip.relationship !== 'unscheduled',
      isWholeTrip,
      otherEnd: end?.call === placed.length - 1 ? null : end,
    };
  });
}

function stopUpdatesOf({ match: { update } }: Pairing): StopUpdate[] {
  return isRemoved(update) ? [] : update.stopUpdates();
}

function listedEnd(update: TripUpdate, placed: PlacedUpdates): TrainEnd | null {
  const last = lastStopMade(update);
  return (
    last && { stopId: last.stopId, call: placed.includes(last) ? placed.indexOf(last) : Infinity }
  );
}

/** Any feed can cut a trip short by skipping its last calls. */
function endBeforeSkips(
  { pattern }: Run,
  stopIds: readonly string[],
  placed: PlacedUpdates,
): TrainEnd | null {
  const isMade = (call: number): boolean =>
    placed[call]?.relationship !== 'skipped' && servesRiders(pattern, call);
  const isCutShort = placed[placed.length - 1]?.relationship === 'skipped';
  const call = isCutShort ? placed.map((_, at) => isMade(at)).lastIndexOf(true) : -1;
  return call >= 0 ? { stopId: itemAt(stopIds, call), call } : null;
}
