import { range } from '../../collections';
import type { Pacer } from '../../Pacer';
import { HOUR, type Instant } from '../../time/units';
import type { Calendar, Network } from '../../timetable/types';
import { HORIZON_SECONDS } from '../limits';
import type { View } from '../raptor/query';
import { timeChanges } from './changes';
import { mapLines, type Changes, type Line, type LineMap } from './graph';
import { mirrorLine, mirrorRuns, type Direction, type Mirrored } from './mirror';
import { listRuns, type RunList } from './runLists';
import { assignCells, sketchChanges, sketchLine, type Cells } from './sketch';

/** Runs are listed this far around the asked time, so that nearby times need no new lists. */
const SPARE_BEFORE = 3 * HOUR;
const SPARE_AFTER = 18 * HOUR;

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
}

/** The network in memory. It keeps the last walking speed and period that it was prepared for. */
export class LoadedNetwork {
  readonly stopSlots: Uint32Array;
  private walking: Walking | null = null;
  private period: Period | null = null;

  private constructor(
    readonly network: Network,
    readonly cells: Cells,
    private readonly calendar: Calendar,
    private readonly maps: Mirrored<LineMap>,
    private readonly sketchMaps: Mirrored<LineMap>,
  ) {
    this.stopSlots = Uint32Array.from(range(network.stopPositions.length));
  }

  static async prepare(network: Network, calendar: Calendar, pacer: Pacer): Promise<LoadedNetwork> {
    const cells = assignCells(network.stopPositions);
    const sketchLines = await pacer.map(network.patterns, line => sketchLine(line, cells));
    const maps = await mapBothWays(network.patterns, network.stopPositions.length, pacer);
    return new LoadedNetwork(
      network,
      cells,
      calendar,
      maps,
      await mapBothWays(sketchLines, cells.count, pacer),
    );
  }

  /** Views that hold every run within the horizon of a time, before it and after. */
  async viewsAround(time: Instant, speedMps: number, pacer: Pacer): Promise<Mirrored<View>> {
    const { changes, sketch } = await this.walkingAt(speedMps, pacer);
    const { runs } = await this.periodAround(time, pacer);
    const view = (direction: Direction): View => ({
      map: this.maps[direction],
      changes: changes[direction],
      runs: runs[direction],
      sketch: { map: this.sketchMaps[direction], changes: sketch },
    });
    return { forward: view('forward'), backward: view('backward') };
  }

  private async walkingAt(speedMps: number, pacer: Pacer): Promise<Walking> {
    if (this.walking?.speedMps !== speedMps) {
      const changes = await timeChanges(this.network, speedMps, pacer);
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
        listRuns(this.calendar, pattern, from - HORIZON_SECONDS, to + HORIZON_SECONDS),
      );
      const backward = await pacer.map(patterns, pattern =>
        mirrorRuns(forward[pattern.index]!, pattern),
      );
      this.period = { from, to, runs: { forward, backward } };
    }
    return this.period;
  }
}

async function mapBothWays(
  lines: Line[],
  stopCount: number,
  pacer: Pacer,
): Promise<Mirrored<LineMap>> {
  const backward = mapLines(await pacer.map(lines, mirrorLine), stopCount);
  await pacer.breathe();
  return { forward: mapLines(lines, stopCount), backward };
}
