import type { LiveSource } from '../region/liveSource';
import { DAY, MINUTE, type Instant } from '../time/units';
import type { Run } from '../timetable/runs';
import type { Pattern } from '../timetable/types';
import type { FeedContext } from './FeedContext';
import { runsAround } from './liveWindow';
import {
  asCopies,
  byOriginTime,
  byStartTime,
  byTimeAtStop,
  byTrainNumber,
  byTripId,
  type Matcher,
  type MatchInput,
  type Pairing,
} from './matchers';
import { timeOf, type StopUpdate, type TripUpdate } from './tripUpdate';

const PLANNED_TIME_TOLERANCE_SECONDS = 30;
const NEAREST_TIME_TOLERANCE_SECONDS = 5 * MINUTE;

/** Each way's matchers, the most trusted first. */
const WAYS: Record<NonNullable<LiveSource['match']>, (input: MatchInput) => Matcher[]> = {
  tripId: input => [byTripId(input)],
  tripIdAndSequence: input => [byTripId(input)],
  tripIdOrPlannedTime: input => [
    byTripId(input),
    byTimeAtStop(input, PLANNED_TIME_TOLERANCE_SECONDS, plannedTime),
  ],
  trainNumber: input => [byTrainNumber(input)],
  startTime: input => [byStartTime(input)],
  originTime: input => [byOriginTime(input)],
  nearestTime: input => [byTimeAtStop(input, NEAREST_TIME_TOLERANCE_SECONDS, timeOf)],
};

/** Pairs one snapshot's trips with the timetable's runs, for only the patterns that are asked for. */
export class RunMatcher {
  private readonly matchers: Matcher[];
  private readonly candidates = new Map<Pattern, Pairing[]>();

  constructor(
    private readonly context: FeedContext,
    updates: readonly TripUpdate[],
    private readonly madeAt: Instant,
  ) {
    const { timetable, source } = context;
    const copies = updates.filter(({ trip }) => trip.relationship === 'duplicated');
    const timetabled = updates.filter(
      ({ trip }) => trip.relationship !== 'duplicated' && trip.relationship !== 'new',
    );
    this.matchers = [
      ...WAYS[source.match ?? 'tripId']({ timetable, madeAt, updates: timetabled }),
      asCopies({ timetable, madeAt, updates: copies }),
    ];
  }

  /** No update and no run is used twice. */
  async pair(patterns: readonly Pattern[]): Promise<Pairing[]> {
    const candidates: Pairing[] = [];
    for (const pattern of patterns) {
      candidates.push(...(this.candidates.get(pattern) ?? (await this.findCandidates(pattern))));
    }

    const taken = new Set<TripUpdate | Run>();
    return candidates
      .sort((a, b) => a.gap - b.gap)
      .filter(({ update, run }) => {
        const isFree = !taken.has(update) && !taken.has(run);
        if (isFree) {
          taken.add(update).add(run);
        }
        return isFree;
      });
  }

  private async findCandidates(pattern: Pattern): Promise<Pairing[]> {
    const runs = runsAround(this.context.timetable.info.calendar, pattern, this.madeAt);
    const candidates: Pairing[] = [];
    for (const [rank, matcher] of this.matchers.entries()) {
      for (const pairing of await matcher(pattern, runs)) {
        // No true gap is as long as a day, so a less trusted matcher never beats a better one.
        candidates.push({ ...pairing, gap: pairing.gap + rank * DAY });
      }
    }
    this.candidates.set(pattern, candidates);
    await this.context.pacer.yieldIfDue();
    return candidates;
  }
}

function plannedTime({ departure, arrival }: StopUpdate): Instant | null {
  const event = departure ?? arrival;
  return event?.time ? event.time - (event.delay ?? 0) : null;
}
