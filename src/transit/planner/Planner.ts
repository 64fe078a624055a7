import { Pacer, type CancelSignal } from '../Pacer';
import type { RegionPackage } from '../RegionPackage';
import { MINUTE, type Instant } from '../time/units';
import { buildItinerary } from './itinerary';
import { DEFAULT_WINDOW_MINUTES } from './limits';
import { LoadedNetwork } from './network/LoadedNetwork';
import { findNoRouteCause } from './noRouteCause';
import { findWindow } from './raptor/findWindow';
import { awardLabels, fastestJourney, shortlist } from './shortlist';
import { doorsOf, toQuery, type PlanInputs } from './toQuery';
import { TRIP_LABELS, type Itinerary, type PlanOutcome, type PlanRequest } from './types';

/** Plans trips from one region's package and nothing else. docs/planner.md explains how. */
export class Planner {
  private constructor(
    private readonly parts: RegionPackage,
    private readonly loaded: LoadedNetwork,
  ) {}

  /** Reads the network, and readies it for the time that will likely be asked. */
  static async load(parts: RegionPackage, now: Instant, signal?: CancelSignal): Promise<Planner> {
    const pacer = new Pacer(signal);
    const loaded = await LoadedNetwork.read(parts.timetable, pacer);
    await loaded.periodAround(now, [], pacer);
    return new Planner(parts, loaded);
  }

  async plan(request: PlanRequest, signal?: CancelSignal): Promise<PlanOutcome> {
    const inputs = await this.inputsFor(request, new Pacer(signal));
    const query = toQuery(inputs);
    if (query.directWalkSeconds === 0) {
      return { kind: 'alreadyThere' };
    }

    const { fastestOnly, windowMinutes = DEFAULT_WINDOW_MINUTES } = request;
    const window = await findWindow(query, windowMinutes * MINUTE);
    const fastest = await fastestJourney(window);
    if (!fastest) {
      return { kind: 'noRoute', cause: await findNoRouteCause(inputs) };
    }

    const winners = fastestOnly
      ? awardLabels([fastest], ['fastest'])
      : awardLabels(await shortlist(window, fastest), TRIP_LABELS);
    // The window leaves out the patterns that are idle in it, but a ride's next run may be on one.
    const withIdlePatterns = { ...window.query, usable: query.usable };
    const itineraries: Itinerary[] = [];
    for (const [journey, labels] of winners) {
      await inputs.pacer.yieldIfDue();
      itineraries.push(await buildItinerary(inputs, withIdlePatterns, journey, labels));
    }
    return { kind: 'trips', itineraries };
  }

  private async inputsFor(request: PlanRequest, pacer: Pacer): Promise<PlanInputs> {
    const { parts, loaded } = this;
    const period = await loaded.periodAround(request.time, request.avoid ?? [], pacer);
    const fromOrigin = await parts.ground.walksFrom(doorsOf(request.origin));
    await pacer.yieldIfDue();
    const fromDestination = await parts.ground.walksFrom(doorsOf(request.destination));
    await pacer.yieldIfDue();
    return { request, parts, network: loaded.network, period, fromOrigin, fromDestination, pacer };
  }
}
