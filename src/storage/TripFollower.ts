import { TaskQueue } from '../lib/TaskQueue';
import type { Services } from '../services';
import { range } from '../transit/collections';
import { rideNews } from '../transit/following/rideNews';
import { isFinished, type FollowedTrip } from '../transit/following/trip';
import { warningId, warningsFor, type Warning } from '../transit/following/warnings';
import type { LiveCall } from '../transit/live/types';
import { MAX_RIDES } from '../transit/planner/limits';
import type { Watchable } from './Observable';
import type { StoredRecord } from './StoredRecord';

export type FollowOutcome = 'following' | 'notificationsDenied' | 'alarmsDenied';

/** The one followed trip, and its warnings. A trip is stored only while it is active. */
export class TripFollower {
  readonly trip: Watchable<FollowedTrip | null>;
  private readonly queue = new TaskQueue();
  /** Android wipes an app's alarms when it is force-stopped, so each run sets them again. */
  private hasSetWarnings = false;

  constructor(
    private readonly services: Pick<Services, 'notifications' | 'clock'>,
    private readonly record: StoredRecord<FollowedTrip | null>,
  ) {
    this.trip = record;
  }

  /** Takes the place of any trip that was being followed. */
  async follow(trip: FollowedTrip): Promise<FollowOutcome> {
    const { notifications } = this.services;
    if ((await notifications.requestPermission()) === 'denied') {
      return 'notificationsDenied';
    }
    if (!(await notifications.canFireOnTime())) {
      return 'alarmsDenied';
    }
    await this.queue.run(async () => {
      await this.forget();
      try {
        await this.schedule(warningsFor(trip), []);
        await this.record.update(() => trip);
      } catch (error) {
        await this.cancelWarnings();
        throw error;
      }
    });
    return 'following';
  }

  stop(): Promise<void> {
    return this.queue.run(() => this.forget());
  }

  /** Moves the warnings to the live times, and lets go of a trip that is over or cannot warn. */
  refresh(calls: readonly LiveCall[]): Promise<'following' | 'finished' | 'alarmsDenied'> {
    const { notifications, clock } = this.services;
    return this.queue.run(async () => {
      const before = this.record.get();
      if (!before) {
        return 'finished';
      }
      const now = clock.now();
      const trip = { ...before, news: rideNews(before.itinerary, calls, now, before.news) };
      if (isFinished(trip, now)) {
        await this.forget();
        return 'finished';
      }
      if (!(await notifications.canFireOnTime())) {
        await this.forget();
        return 'alarmsDenied';
      }
      if (!this.hasSetWarnings || JSON.stringify(trip.news) !== JSON.stringify(before.news)) {
        await this.schedule(warningsFor(trip), warningsFor(before));
        await this.record.update(() => trip);
      }
      return 'following';
    });
  }

  private async schedule(warnings: Warning[], previous: Warning[]): Promise<void> {
    const { notifications, clock } = this.services;
    const now = clock.now();
    for (const { id } of previous.filter(old => !warnings.some(warning => warning.id === old.id))) {
      await notifications.cancel(id);
    }
    for (const { id, fireAt, arriveAt, title, body } of warnings) {
      const hasFired = previous.some(old => old.id === id && old.fireAt <= now);
      if (fireAt > now || (arriveAt > now && !hasFired)) {
        await notifications.schedule(id, fireAt, title, body);
      } else if (!hasFired) {
        await notifications.cancel(id);
      }
    }
    this.hasSetWarnings = true;
  }

  private async forget(): Promise<void> {
    await this.cancelWarnings();
    await this.record.update(() => null);
  }

  /** By every possible id, so that none outlives a record that was lost or damaged. */
  private async cancelWarnings(): Promise<void> {
    await Promise.all(
      range(MAX_RIDES).map(ride => this.services.notifications.cancel(warningId(ride))),
    );
  }
}
