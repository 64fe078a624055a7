import { chunk, uniq } from 'es-toolkit/array';
import { itemAt } from '../collections';
import type { Pacer } from '../Pacer';
import { MINUTE, type Instant } from '../time/units';
import { gtfsIdOf } from '../timetable/ids';
import { tripNumberOf, variantOf, type Run } from '../timetable/runs';
import type { Timetable } from '../timetable/Timetable';
import type { Pattern, Route, TripName } from '../timetable/types';
import type { Visit } from '../timetable/visits';
import { runsAround } from './liveWindow';

/** Runs are listed for hours around, so a list serves many refreshes. */
const RELIST_SECONDS = 15 * MINUTE;

/** As many as can be decoded between two frames. */
const IDS_PER_QUERY = 500;
const SHAPES_PER_QUERY = 10;

export interface NamedRun {
  run: Run;
  name: TripName;
}

/** A pattern's runs around now, with the ids that live data knows them by. */
export interface PatternRuns {
  pattern: Pattern;
  route: Route;
  /** The feed's own stop id for each call. */
  stopIds: string[];
  runs: NamedRun[];
}

/** A run at one of its calls. */
export interface DueRun extends NamedRun {
  visit: Visit;
}

/** All that matching needs from the package, read in a few queries and kept between refreshes. */
export class RunIndex {
  private listedAt: Instant = 0;
  private readonly listed = new Map<Pattern, PatternRuns | null>();
  private readonly sequences = new Map<number, readonly number[]>();

  constructor(
    private readonly timetable: Timetable,
    private readonly pacer: Pacer,
  ) {}

  /** Leaves out the patterns that have no run around that time. */
  async around(patterns: readonly Pattern[], time: Instant): Promise<PatternRuns[]> {
    if (Math.abs(time - this.listedAt) > RELIST_SECONDS) {
      this.listed.clear();
      this.listedAt = time;
    }
    const wanted = uniq(patterns);
    const unread = wanted.filter(pattern => !this.listed.has(pattern));
    if (unread.length > 0) {
      await this.list(unread);
    }
    return wanted.flatMap(pattern => this.listed.get(pattern) ?? []);
  }

  /** Each run around that time, at each of the visits that it makes. */
  async dueAt(visits: readonly Visit[], time: Instant): Promise<DueRun[]> {
    await this.around(patternsOf(visits), time);
    return visits.flatMap(
      visit =>
        this.listed.get(visit.pattern)?.runs.map(({ run, name }) => ({ run, name, visit })) ?? [],
    );
  }

  /** Reads the `stop_sequence` of each call of some runs. These are slow to read, and seldom needed. */
  async readSequences(runs: readonly Run[]): Promise<(run: Run) => readonly number[]> {
    const unread = runs
      .map(run => variantOf(run).shape)
      .filter(shape => !this.sequences.has(shape));
    const shapeOf = await this.read(unread, SHAPES_PER_QUERY, some => this.timetable.shapes(some));
    unread.forEach(shape => this.sequences.set(shape, shapeOf(shape).sequences));
    return run => this.sequences.get(variantOf(run).shape) ?? [];
  }

  private async list(patterns: readonly Pattern[]): Promise<void> {
    const { timetable, pacer, listedAt } = this;
    const all = await pacer.map(patterns, pattern => ({
      pattern,
      runs: runsAround(timetable.info.calendar, pattern, listedAt),
    }));
    const running = all.filter(({ runs }) => runs.length > 0);
    const stops = running.flatMap(({ pattern }) => Array.from(pattern.stops));
    const stopOf = await this.read(stops, IDS_PER_QUERY, some => timetable.namedStops(some));
    const trips = running.flatMap(({ runs }) => runs.map(tripNumberOf));
    const nameOf = await this.read(trips, IDS_PER_QUERY, some => timetable.tripNames(some));

    patterns.forEach(pattern => this.listed.set(pattern, null));
    await pacer.map(running, ({ pattern, runs }) =>
      this.listed.set(pattern, {
        pattern,
        route: itemAt(timetable.routes, pattern.route),
        stopIds: Array.from(pattern.stops, stop => gtfsIdOf(stopOf(stop).id)),
        runs: runs.map(run => ({ run, name: nameOf(tripNumberOf(run)) })),
      }),
    );
  }

  private async read<T>(
    indexes: readonly number[],
    perQuery: number,
    query: (indexes: number[]) => Promise<T[]>,
  ): Promise<(index: number) => T> {
    const wanted = uniq(indexes);
    const values: T[] = [];
    for (const some of chunk(wanted, perQuery)) {
      values.push(...(await query(some)));
      await this.pacer.yieldIfDue();
    }
    const positions = new Map(wanted.map((index, position) => [index, position]));
    return index => itemAt(values, positions.get(index) ?? -1);
  }
}

export function patternsOf(visits: readonly Visit[]): Pattern[] {
  return visits.map(visit => visit.pattern);
}
