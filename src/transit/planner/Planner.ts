import { Pacer, type CancelSignal } from '../Pacer';
import type { RegionPackage } from '../RegionPackage';
import type { Instant } from '../time/units';
import { buildItinerary } from './itinerary';
import { awardLabels } from './labels';
import { LoadedNetwork } from './network/LoadedNetwork';
import { findNoRouteCause } from './noRouteCause';
import { outlineOf } from './outline';
import { findJourneys } from './raptor/findJourneys';
import { toQuery } from './toQuery';
import { TRIP_LABELS, type Itinerary, type PlanOutcome, type PlanRequest } from './types';

/** Plans trips from one region's package and nothing else. docs/planner.md explains how. */
export class Planner {
  private constructor(
    private readonly parts: RegionPackage,
    private readonly loaded: LoadedNetwork,
  ) {}

  /** Reads the network and readies it for the time and walking speed that will likely be asked. */
  static async load(
    parts: RegionPackage,
    now: Instant,
    walkSpeedMps: number,
    signal?: CancelSignal,
  ): Promise<Planner> {
    const pacer = new Pacer(signal);
    const loaded = await LoadedNetwork.read(parts.timetable, pacer);
    await loaded.viewsAround(now, walkSpeedMps, pacer);
    return new Planner(parts, loaded);
  }

  async plan(request: PlanRequest, signal?: CancelSignal): Promise<PlanOutcome> {
    const { parts, loaded } = this;
    const { timetable } = parts;
    const query = await toQuery(request, parts, loaded, new Pacer(signal));
    if (query.directWalkSeconds === 0) {
      return { kind: 'alreadyThere' };
    }

    const journeys = await findJourneys(query);
    if (journeys.length === 0) {
      return { kind: 'noRoute', cause: await findNoRouteCause(request, query, timetable.info) };
    }

    const itineraries: Itinerary[] = [];
    const winners = awardLabels(journeys, query.fastestOnly ? ['fastest'] : TRIP_LABELS);
    for (const [journey, labels] of winners) {
      await query.pacer.yieldIfDue();
      const outline = outlineOf(journey, query, timetable, loaded.network.patterns);
      itineraries.push(await buildItinerary(timetable, request, outline, labels));
    }
    return { kind: 'trips', itineraries };
  }
}
