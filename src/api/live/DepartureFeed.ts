import type { LimitFunction } from 'p-limit';
import type { HttpRequest } from '../../services/Http';
import { groupBy } from '../../transit/collections';
import { canceledCalls, cancellationOf } from '../../transit/live/cancellations';
import type { FeedContext } from '../../transit/live/FeedContext';
import { LIVE_SECONDS } from '../../transit/live/liveWindow';
import type { LiveCall, StationVisits } from '../../transit/live/types';
import { unlistedCalls } from '../../transit/live/unlistedCalls';
import type { Instant } from '../../transit/time/units';
import { runIdOf } from '../../transit/timetable/runId';
import type { Station } from '../../transit/timetable/types';
import type { DepartureAdapter, DepartureSnapshot } from './adapter';
import { Endpoint, type LiveServices } from './Endpoint';
import type { KnownCancellations } from './KnownCancellations';

/** What all of a region's feeds share. */
export interface SharedByFeeds {
  services: LiveServices;
  queue: LimitFunction;
  cancellations: KnownCancellations;
}

/** A good answer, and what has been matched from it so far. */
interface Answer {
  snapshot: DepartureSnapshot;
  calls: Map<Station, LiveCall[]>;
  areCancellationsNoted: boolean;
}

/** One address of live times. Its async methods are called from the queue, one at a time. */
export class DepartureFeed {
  readonly endpoint: Endpoint;
  /** Whether the address gives away which stop is wanted. */
  readonly namesStop: boolean;
  private answer: Answer | null = null;

  constructor(
    { read, pathFor }: DepartureAdapter,
    readonly context: FeedContext,
    request: HttpRequest,
    private readonly shared: SharedByFeeds,
  ) {
    const receive = async (body: Uint8Array, fetchedAt: Instant): Promise<void> =>
      this.keep(await shared.queue(() => read(body, context, fetchedAt)));
    this.endpoint = new Endpoint(shared.services, request, receive, context.source.refreshSeconds);
    this.namesStop = pathFor !== undefined;
  }

  isLive(): boolean {
    const now = this.shared.services.clock.now();
    return this.answer !== null && Math.abs(now - this.answer.snapshot.madeAt) <= LIVE_SECONDS;
  }

  /** From the last good answer. Remembered cancellations join in, unless a fresh file has them all. */
  async callsAt(stations: readonly StationVisits[]): Promise<LiveCall[]> {
    const calls = this.answer ? await this.match(this.answer, stations) : [];
    if (this.isLive() && !this.namesStop) {
      return calls;
    }
    const { cancellations, services } = this.shared;
    const visits = stations.flatMap(station => station.visits);
    return calls.concat(
      await canceledCalls(this.context, cancellations.current(), visits, services.clock.now()),
    );
  }

  /** A fresh file has the last word on all of its lines, also far from any board that is open. */
  async noteCancellations(): Promise<void> {
    const { answer } = this;
    if (answer?.snapshot.cancellations && !answer.areCancellationsNoted && this.isLive()) {
      const heard = await answer.snapshot.cancellations();
      const routeIds = new Set(Array.from(this.context.coverage.keys(), route => route.id));
      this.shared.cancellations.revise(heard, ({ routeId }) => routeIds.has(routeId));
      answer.areCancellationsNoted = true;
    }
  }

  private async match(
    { snapshot, calls }: Answer,
    stations: readonly StationVisits[],
  ): Promise<LiveCall[]> {
    const unmatched = stations.filter(({ station }) => !calls.has(station));
    const matched = unmatched.length > 0 ? await snapshot.callsAt(unmatched) : [];
    const byStop = groupBy(matched, call => call.stopId);
    for (const { station, visits } of unmatched) {
      const listed = station.stops.flatMap(stop => byStop.get(stop.id) ?? []);
      const unlisted =
        this.context.source.listsEveryTrain && visits.length > 0
          ? await unlistedCalls(this.context, visits, listed, snapshot.madeAt)
          : [];
      calls.set(station, listed.concat(unlisted));
    }
    if (this.namesStop) {
      this.noteCancellationsIn(matched);
    }
    return stations.flatMap(({ station }) => calls.get(station) ?? []);
  }

  /** An answer about one station speaks only for the runs in it. */
  private noteCancellationsIn(calls: readonly LiveCall[]): void {
    const runIds = new Set(
      calls.map(({ tripId, runCall }) => runCall && runIdOf(tripId, runCall.run)),
    );
    const heard = calls.flatMap(({ status, route, tripId, runCall }) =>
      status === 'canceled' && runCall ? cancellationOf(route, tripId, runCall.run, false) : [],
    );
    this.shared.cancellations.revise(heard, ({ runId }) => runIds.has(runId));
  }

  /**
   * Operators' servers now and then hand out an older file than before, or an empty one. Only a feed
   * that promises every train means it when it stays empty: its lines are closed.
   */
  private keep(snapshot: DepartureSnapshot): void {
    const live = this.isLive() ? this.answer?.snapshot : undefined;
    const mayBeEmpty = this.context.source.promisedMinutes !== undefined && (live?.isEmpty ?? true);
    if (snapshot.madeAt >= (live?.madeAt ?? 0) && (mayBeEmpty || !snapshot.isEmpty)) {
      this.answer = { snapshot, calls: new Map(), areCancellationsNoted: false };
    }
  }
}
