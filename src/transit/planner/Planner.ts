import { lastOf } from '../collections';
import { modesOf } from '../modes';
import { Pacer, type CancelSignal } from '../Pacer';
import { MINUTE, type Instant } from '../time/units';
import { localDay } from '../time/zone';
import { runsStarting } from '../timetable/runs';
import type { Timetable } from '../timetable/Timetable';

import { measureEndWalks, type EndWalks } from './endWalks';
import { findJourneys } from './findJourneys';
import { buildItinerary, type TripOutline } from './itinerary';
import { awardLabels } from './labels';
import { DEFAULT_WINDOW_MINUTES, HORIZON_SECONDS } from './limits';
import { LoadedNetwork } from './LoadedNetwork';
import { mirrorCall } from './mirror';
import type { Journey, Query, Ride, View } from './query';
import { changeSeconds, trimWaits } from './trimWaits';
import {
  TRIP_LABELS,
  type Itinerary,
  type NoRouteCause,
  type PlanOutcome,
  type PlanRequest,
} from './types';

/** Plans trips from one region's package and nothing else. docs/planner.md explains how. */
export class Planner {
  private constructor(
    private readonly timetable: Timetable,
    private readonly loaded: LoadedNetwork,
  ) {}

  /** Reads the network and readies it for the time and walking speed that will likely be asked. */
  static async load(
    timetable: Timetable,
    now: Instant,
    walkSpeedMps: number,
    signal?: CancelSignal,
  ): Promise<Planner> {
    const pacer = new Pacer(signal);
    const loaded = await LoadedNetwork.prepare(
      await timetable.readNetwork(pacer),
      timetable.info.calendar,
      pacer,
    );
    await loaded.viewsAround(now, walkSpeedMps, pacer);
    return new Planner(timetable, loaded);
  }

  async plan(request: PlanRequest, signal?: CancelSignal): Promise<PlanOutcome> {
    const pacer = new Pacer(signal);
    const walks = measureEndWalks(
      request,
      this.timetable.terrain,
      this.loaded.network.stopPositions,
    );
    if (walks.directSeconds === 0) {
      return { kind: 'alreadyThere' };
    }

    const query = await this.queryFor(request, walks, pacer);
    const journeys = await findJourneys(query);
    if (journeys.length === 0) {
      return { kind: 'noRoute', cause: await this.findCause(request, walks, query) };
    }

    const itineraries: Itinerary[] = [];
    for (const [journey, labels] of awardLabels(
      journeys,
      query.fastestOnly ? ['fastest'] : TRIP_LABELS,
    )) {
      await pacer.breathe();
      const outline = this.outlineOf(journey, request, walks, query);
      itineraries.push(await buildItinerary(this.timetable, request, outline, labels));
    }
    return { kind: 'trips', itineraries };
  }

  /** Arrive by is the same search in the mirror, from the destination. */
  private async queryFor(request: PlanRequest, walks: EndWalks, pacer: Pacer): Promise<Query> {
    const {
      time,
      notBefore = -Infinity,
      windowMinutes = DEFAULT_WINDOW_MINUTES,
      fastestOnly = false,
    } = request;
    const { forward, backward } = await this.loaded.viewsAround(time, request.walkSpeedMps, pacer);
    const isAllowed = this.timetable.routes.map(route =>
      modesOf(route).some(mode => request.modes.includes(mode)),
    );
    const departAt: Query = {
      ahead: forward,
      back: backward,
      start: time,
      firstWalks: walks.fromOrigin,
      lastWalks: walks.toDestination,
      directWalkSeconds: walks.directSeconds,
      usable: new Uint8Array(
        this.loaded.network.patterns.map(({ route }) => (isAllowed[route] ? 1 : 0)),
      ),
      horizonSeconds: HORIZON_SECONDS,
      windowSeconds: fastestOnly ? 0 : windowMinutes * MINUTE,
      fastestOnly,
      stopSlots: this.loaded.stopSlots,
      cellSlots: this.loaded.cells.cellOf,
      pacer,
    };
    if (request.mode === 'departAt') {
      return departAt;
    }
    return {
      ...departAt,
      ahead: backward,
      back: forward,
      start: -time,
      firstWalks: walks.toDestination,
      lastWalks: walks.fromOrigin,
      horizonSeconds:
        time > notBefore ? Math.min(time - notBefore, HORIZON_SECONDS) : HORIZON_SECONDS,
    };
  }

  private outlineOf(
    journey: Journey,
    request: PlanRequest,
    walks: EndWalks,
    query: Query,
  ): TripOutline {
    if (journey.rides.length === 0) {
      return { rides: [], firstWalkSeconds: journey.seconds, lastWalkSeconds: 0 };
    }
    const { patterns } = this.loaded.network;
    const trimmed = trimWaits(
      query,
      journey.rides,
      line => this.timetable.routes[patterns[line]!.route]!.id,
    );
    const real = request.mode === 'departAt' ? query.ahead : query.back;
    const rides =
      request.mode === 'departAt'
        ? trimmed
        : trimmed.map(ride => outOfMirror(ride, real)).reverse();

    const firstStop = patterns[rides[0]!.line]!.stops[rides[0]!.boardCall];
    const lastStop = patterns[lastOf(rides).line]!.stops[lastOf(rides).alightCall];
    return {
      firstWalkSeconds: walks.fromOrigin.find(({ stop }) => stop === firstStop)!.seconds,
      lastWalkSeconds: walks.toDestination.find(({ stop }) => stop === lastStop)!.seconds,
      rides: rides.map((ride, at) => {
        const start = real.runs[ride.line]!.starts[ride.run]!;
        return {
          ...ride,
          run: runsStarting(this.timetable.info.calendar, patterns[ride.line]!, start, start)[0]!,
          changeSeconds: at === 0 ? 0 : changeSeconds(real, rides[at - 1]!, ride),
        };
      }),
    };
  }

  private async findCause(
    request: PlanRequest,
    walks: EndWalks,
    query: Query,
  ): Promise<NoRouteCause | null> {
    const { zone, firstDay, lastDay } = this.timetable.info;
    const day = localDay(zone, request.time);
    const wouldWorkWith = async (change: Partial<Query>): Promise<boolean> =>
      (await findJourneys({ ...query, ...change, windowSeconds: 0, fastestOnly: true })).length > 0;

    if (day < firstDay || day > lastDay) {
      return 'outsideTimetable';
    }
    if (walks.fromOrigin.length === 0) {
      return 'noStopNearOrigin';
    }
    if (walks.toDestination.length === 0) {
      return 'noStopNearDestination';
    }
    if (query.usable.includes(0) && (await wouldWorkWith({ usable: query.usable.map(() => 1) }))) {
      return 'modesSwitchedOff';
    }
    if (
      query.horizonSeconds < HORIZON_SECONDS &&
      (await wouldWorkWith({ horizonSeconds: HORIZON_SECONDS }))
    ) {
      return 'tooLateToLeave';
    }
    return null;
  }
}

function outOfMirror({ line, run, boardCall, alightCall }: Ride, { map, runs }: View): Ride {
  return {
    line,
    run: runs[line]!.starts.length - 1 - run,
    boardCall: mirrorCall(alightCall, map.lines[line]!),
    alightCall: mirrorCall(boardCall, map.lines[line]!),
  };
}
