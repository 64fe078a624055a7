import type { LimitFunction } from 'p-limit';
import type { HttpRequest } from '../../services/Http';
import type { FeedContext } from '../../transit/live/FeedContext';
import { LIVE_SECONDS } from '../../transit/live/liveWindow';
import type { LiveCall } from '../../transit/live/types';
import type { Instant } from '../../transit/time/units';
import type { Station } from '../../transit/timetable/types';
import type { Visit } from '../../transit/timetable/visits';
import type { DepartureAdapter, DepartureSnapshot } from './adapter';
import { Endpoint, type LiveServices } from './Endpoint';

/** One address of live times, with its last good answer and what has been matched from that. */
export class DepartureFeed {
  readonly endpoint: Endpoint;
  /** Whether the address gives away which stop is wanted. */
  readonly namesStop: boolean;
  private cached: { snapshot: DepartureSnapshot; calls: Map<Station, LiveCall[]> } | null = null;

  constructor(
    { read, pathFor }: DepartureAdapter,
    context: FeedContext,
    request: HttpRequest,
    services: LiveServices,
    queue: LimitFunction,
  ) {
    const receive = async (body: Uint8Array, fetchedAt: Instant): Promise<void> =>
      this.keep(await queue(() => read(body, context, fetchedAt)), fetchedAt);
    this.endpoint = new Endpoint(services, request, receive, context.source.refreshSeconds);
    this.namesStop = pathFor !== undefined;
  }

  isLive(now: Instant): boolean {
    return this.cached !== null && Math.abs(now - this.cached.snapshot.madeAt) <= LIVE_SECONDS;
  }

  async cachedCalls(station: Station, visits: readonly Visit[]): Promise<LiveCall[]> {
    if (!this.cached) {
      return [];
    }
    const { snapshot, calls } = this.cached;
    const matched = calls.get(station) ?? (await snapshot.callsAt(station, visits));
    calls.set(station, matched);
    return matched;
  }

  matchedCalls(): LiveCall[] {
    return Array.from(this.cached?.calls.values() ?? []).flat();
  }

  /** Operators' servers now and then hand out an empty file, or an older one than before. */
  private keep(snapshot: DepartureSnapshot, now: Instant): void {
    const isOlder = this.isLive(now) && snapshot.madeAt < (this.cached?.snapshot.madeAt ?? 0);
    if (!snapshot.isEmpty && !isOlder) {
      this.cached = { snapshot, calls: new Map() };
    }
  }
}
