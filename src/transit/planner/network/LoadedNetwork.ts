import { groupBy } from '../../collections';
import type { Pacer } from '../../Pacer';
import { HOUR, type Instant } from '../../time/units';
import type { Timetable } from '../../timetable/Timetable';
import type { Network } from '../../timetable/types';
import { HORIZON_SECONDS } from '../limits';
import type { AvoidedRun } from '../types';
import { layerOfCells, layerOfStops, type Layer } from './layers';
import { MirroredPatterns, mirrorLayer } from './mirror';
import { listRuns, withoutRuns } from './runLists';
import { linkRuns, withRuns, type ListedPattern, type TimedPatterns } from './timedPatterns';

/** Runs are listed this far around the asked time, so that nearby times need no new lists. */
const SPARE_BEFORE = 3 * HOUR;
const SPARE_AFTER = 18 * HOUR;

/** The network in one direction of time. */
export interface View {
  stops: Layer;
  cells: Layer;
  patterns: TimedPatterns;
}

/** Every run within the horizon of any time from `from` to `to`, but for the avoided ones. */
export interface Period {
  from: Instant;
  to: Instant;
  avoided: string;
  listed: ListedPattern[];
  forward: View;
  backward: View;
}

/** The network in memory. It keeps the last period that it was asked for. */
export class LoadedNetwork {
  private readonly mirroredLayers: Pick<View, 'stops' | 'cells'>;
  private period: Period | null = null;

  private constructor(
    readonly network: Network,
    private readonly timetable: Timetable,
    private readonly layers: Pick<View, 'stops' | 'cells'>,
  ) {
    this.mirroredLayers = { stops: mirrorLayer(layers.stops), cells: mirrorLayer(layers.cells) };
  }

  static async read(timetable: Timetable, pacer: Pacer): Promise<LoadedNetwork> {
    const network = await timetable.readNetwork(pacer);
    const stops = layerOfStops(network);
    await pacer.yieldIfDue();
    const cells = layerOfCells(network);
    await pacer.yieldIfDue();
    return new LoadedNetwork(network, timetable, { stops, cells });
  }

  async periodAround(time: Instant, avoid: readonly AvoidedRun[], pacer: Pacer): Promise<Period> {
    const { period } = this;
    const avoided = avoid.map(({ runId }) => runId).join();
    if (period?.avoided === avoided && time >= period.from && time <= period.to) {
      return period;
    }

    const from = time - SPARE_BEFORE;
    const to = time + SPARE_AFTER;
    const listed = await this.listPatterns(
      from - HORIZON_SECONDS,
      to + HORIZON_SECONDS,
      avoid,
      pacer,
    );
    this.period = {
      from,
      to,
      avoided,
      listed,
      forward: { ...this.layers, patterns: { at: index => listed[index]! } },
      backward: { ...this.mirroredLayers, patterns: new MirroredPatterns(listed) },
    };
    return this.period;
  }

  private async listPatterns(
    from: Instant,
    to: Instant,
    avoid: readonly AvoidedRun[],
    pacer: Pacer,
  ): Promise<ListedPattern[]> {
    const { timetable } = this;
    const { patterns } = this.network;
    const listed = await pacer.map(patterns, pattern =>
      withRuns(pattern, listRuns(timetable.info.calendar, pattern, from, to)),
    );

    for (const [routeId, runs] of groupBy(avoid, run => run.routeId)) {
      const ids = runs.map(({ runId }) => runId);
      for (const pattern of patterns.filter(
        ({ route }) => timetable.routes[route]!.id === routeId,
      )) {
        listed[pattern.index] = withRuns(
          pattern,
          await withoutRuns(listed[pattern.index]!, ids, pattern, timetable),
        );
        await pacer.yieldIfDue();
      }
    }
    await linkRuns(patterns, listed, pacer);
    return listed;
  }
}
