import type { LiveSource } from '../region/liveSource';
import type { Instant } from '../time/units';
import { localDay } from '../time/zone';
import type { Run } from '../timetable/runs';
import type { Pattern } from '../timetable/types';
import { readStopIds } from '../timetable/visits';
import type { FeedContext } from './FeedContext';
import { findTrips } from './findTrips';
import {
  byNearestTime,
  byOriginTime,
  byPlannedTime,
  byStartTime,
  byTrainNumber,
  byTripId,
  type Candidate,
  type Matcher,
} from './matchers';
import { startOf, type FeedTime, type TripUpdate } from './tripUpdate';

/** An update and the run that it is about. */
export interface Pairing {
  match: Candidate;
  /** The feed's own stop id for each of the run's calls. */
  stopIds: readonly string[];
}

/** Matching one pattern can mean decoding dozens of trains. */
const PATTERNS_PER_BATCH = 4;

/** The most trusted first. */
const MATCHERS: Record<NonNullable<LiveSource['match']>, Matcher[]> = {
  tripId: [byTripId],
  tripIdAndSequence: [byTripId],
  tripIdOrPlannedTime: [byTripId, byPlannedTime],
  trainNumber: [byTrainNumber],
  startTime: [byStartTime],
  originTime: [byOriginTime],
  nearestTime: [byNearestTime],
};

/** Pairs a file's updates with the runs of some patterns. No update and no run is used twice. */
export async function pairRuns(
  context: FeedContext,
  updates: readonly TripUpdate[],
  patterns: readonly Pattern[],
  madeAt: Instant,
): Promise<Pairing[]> {
  const { source, timetable, runs, pacer } = context;
  const feed = { zone: timetable.info.zone, madeAt };
  const running = await runs.around(patterns, madeAt);
  const timetabled = updates.filter(
    ({ trip }) => trip.relationship !== 'duplicated' && trip.relationship !== 'new',
  );

  const pairings = await pairCopies(context, updates, patterns, feed);
  const taken = new Set<TripUpdate | Run>();
  for (const matcher of MATCHERS[source.match ?? 'tripId']) {
    const candidatesIn = matcher(
      timetabled.filter(update => !taken.has(update)),
      feed,
    );
    const rivals: Pairing[] = [];
    await pacer.inBatches(running, PATTERNS_PER_BATCH, batch =>
      batch.forEach(listed =>
        candidatesIn(listed).forEach(match => rivals.push({ match, stopIds: listed.stopIds })),
      ),
    );
    for (const pairing of rivals.sort((a, b) => a.match.gap - b.match.gap)) {
      const { update, run } = pairing.match;
      if (!taken.has(update) && !taken.has(run)) {
        taken.add(update).add(run);
        pairings.push(pairing);
      }
    }
  }
  return pairings;
}

/** A duplicated trip is a new run with the calls of any trip, on whatever day that one runs. */
async function pairCopies(
  { timetable, pacer }: FeedContext,
  updates: readonly TripUpdate[],
  patterns: readonly Pattern[],
  feed: FeedTime,
): Promise<Pairing[]> {
  const copies = updates.filter(({ trip }) => trip.relationship === 'duplicated');
  const originals = await findTrips({ timetable, pacer }, patterns, copies);
  const pairings: Pairing[] = [];
  for (const update of copies) {
    const original = originals.get(update.trip.tripId);
    const start = update.copy && startOf(update.copy, feed);
    if (original && start !== null) {
      const { pattern, trip, name } = original;
      const run = { pattern, trip, serviceDay: localDay(feed.zone, start), start };
      const stopIds = await readStopIds(timetable, pattern);
      pairings.push({ match: { update, run, name, gap: 0 }, stopIds });
    }
  }
  return pairings;
}
