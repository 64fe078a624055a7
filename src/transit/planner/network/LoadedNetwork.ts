import { range } from 'es-toolkit/math';
import type { Pacer } from '../../Pacer';
import { HOUR, type Instant } from '../../time/units';
import type { Timetable } from '../../timetable/Timetable';
import type { Network } from '../../timetable/types';
import { HORIZON_SECONDS } from '../limits';
import { mapPatterns, type Changes, type PatternCalls, type PatternMap } from './graph';
import { mirrorPattern, mirrorRuns, mirrorSpan, type Direction, type Mirrored } from './mirror';
import { listRuns, type RunList } from './runLists';
import { serviceSpans, type ServiceSpan } from './serviceSpans';
import { assignCells, sketchChanges, sketchPattern, type Cells } from './sketch';
import { timeChanges } from './transfers';

/** Runs are listed this far around the asked time, so that nearby times need no new lists. */
const SPARE_BEFORE = 3 * HOUR;
const SPARE_AFTER = 18 * HOUR;

/** The network in one direction of time, for some days and one walking speed. */
export interface View {
  map: PatternMap;
  changes: Changes;
  runs: RunList[];
  spans: ServiceSpan[];
  sketch: { map: PatternMap; changes: Changes };
}

interface Walking {
  speedMps: number;
  changes: Mirrored<Changes>;
  sketch: Changes;
}

interface Period {
  /** The asked times that it can serve. */
  from: Instant;
  to: Instant;
  runs: Mirrored<RunList[]>;
  spans: Mirrored<ServiceSpan[]>;
}

/** The network in memory. It keeps the last walking speed and period that it was prepared for. */
export class LoadedNetwork {
  readonly stopSlots: Uint32Array;
  private walking: Walking | null = null;
  private period: Period | null = null;

  private constructor(
    readonly network: Network,
    readonly cells: Cells,
    private readonly timetable: Timetable,
    private readonly maps: Mirrored<PatternMap>,
    private readonly sketchMaps: Mirrored<PatternMap>,
  ) {
    this.stopSlots = Uint32Array.from(range(network.stopPositions.length));
  }

  static async read(timetable: Timetable, pacer: Pacer): Promise<LoadedNetwork> {
    const network = await timetable.readNetwork(pacer);
    const cells = assignCells(network.stopPositions);
    const sketchPatterns = await pacer.map(network.patterns, pattern =>
      sketchPattern(pattern, cells),
    );
    const maps = await mapBothWays(network.patterns, network.stopPositions.length, pacer);
    return new LoadedNetwork(
      network,
      cells,
      timetable,
      maps,
      await mapBothWays(sketchPatterns, cells.count, pacer),
    );
  }

  /** Views that hold every run within the horizon of a time, before it and after. */
  async viewsAround(time: Instant, speedMps: number, pacer: Pacer): Promise<Mirrored<View>> {
    const { changes, sketch } = await this.walkingAt(speedMps, pacer);
    const { runs, spans } = await this.periodAround(time, pacer);
    const view = (direction: Direction): View => ({
      map: this.maps[direction],
      changes: changes[direction],
      runs: runs[direction],
      spans: spans[direction],
      sketch: { map: this.sketchMaps[direction], changes: sketch },
    });
    return { forward: view('forward'), backward: view('backward') };
  }

  private async walkingAt(speedMps: number, pacer: Pacer): Promise<Walking> {
    if (this.walking?.speedMps !== speedMps) {
      // Riders seldom change their speed, so the footpaths are read again instead of being kept.
      const footpaths = await this.timetable.readFootpaths(pacer);
      const changes = await timeChanges(footpaths, this.network, speedMps, pacer);
      this.walking = {
        speedMps,
        changes,
        sketch: await sketchChanges(changes.forward, this.cells, pacer),
      };
    }
    return this.walking;
  }

  private async periodAround(time: Instant, pacer: Pacer): Promise<Period> {
    if (!this.period || time < this.period.from || time > this.period.to) {
      const { patterns } = this.network;
      const from = time - SPARE_BEFORE;
      const to = time + SPARE_AFTER;
      const forward = await pacer.map(patterns, pattern =>
        listRuns(
          this.timetable.info.calendar,
          pattern,
          from - HORIZON_SECONDS,
          to + HORIZON_SECONDS,
        ),
      );
      const backward = await pacer.map(patterns, pattern =>
        mirrorRuns(forward[pattern.index]!, pattern),
      );
      const spansByPattern = await pacer.map(patterns, pattern =>
        serviceSpans(pattern, forward[pattern.index]!),
      );
      const spans = spansByPattern.flat();
      this.period = {
        from,
        to,
        runs: { forward, backward },
        spans: { forward: spans, backward: spans.map(mirrorSpan) },
      };
    }
    return this.period;
  }
}

async function mapBothWays(
  patterns: PatternCalls[],
  stopCount: number,
  pacer: Pacer,
): Promise<Mirrored<PatternMap>> {
  const backward = mapPatterns(await pacer.map(patterns, mirrorPattern), stopCount);
  await pacer.yieldIfDue();
  return { forward: mapPatterns(patterns, stopCount), backward };
}
