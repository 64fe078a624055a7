import pLimit from 'p-limit';
import type { Services } from '../services';
import type { Permission } from '../services/Permission';
import { reschedule, type ScheduledWarnings } from '../transit/following/reschedule';
import { rideNews } from '../transit/following/rideNews';
import { isFinished, type ActiveTrip, type FollowedTrip } from '../transit/following/trip';
import { WARNING_IDS, warningsFor } from '../transit/following/warnings';
import type { LiveCall } from '../transit/live/types';
import type { Watchable } from './Observable';
import type { StoredRecord } from './StoredRecord';

/** Why the phone would not deliver a warning. */
type Refusal = 'notificationsDenied' | 'alarmsDenied';

/** The one followed trip, and its warnings. A trip is stored only while it is active. */
export class TripFollower {
  readonly trip: Watchable<ActiveTrip | null>;
  private readonly queue = pLimit(1);
  /** Android wipes an app's alarms when it is force-stopped, so each run sets them again. */
  private hasSetWarnings = false;

  constructor(
    private readonly services: Pick<Services, 'notifications' | 'clock'>,
    private readonly record: StoredRecord<ActiveTrip | null>,
  ) {
    this.trip = record;
  }

  /** Takes the place of any trip that was being followed. */
  async follow(trip: FollowedTrip): Promise<'following' | Refusal> {
    const refusal = await this.findRefusal(await this.services.notifications.requestPermission());
    if (refusal) {
      return refusal;
    }
    await this.queue(async () => {
      await this.forget();
      try {
        await this.save(trip, {});
      } catch (error) {
        await this.cancelWarnings();
        throw error;
      }
    });
    return 'following';
  }

  stop(): Promise<void> {
    return this.queue(() => this.forget());
  }

  /** Moves the warnings to the live times, and lets go of a trip that is over or cannot warn. */
  refresh(calls: readonly LiveCall[]): Promise<'following' | 'finished' | Refusal> {
    const { notifications, clock } = this.services;
    return this.queue(async () => {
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
      const refusal = await this.findRefusal(await notifications.checkPermission());
      if (refusal) {
        await this.forget();
        return refusal;
      }
      if (!this.hasSetWarnings || JSON.stringify(trip.news) !== JSON.stringify(before.news)) {
        await this.save(trip, before.scheduled);
      }
      return 'following';
    });
  }

  /** Sets the trip's warnings in place of those that are set, and stores it with them. */
  private async save(trip: FollowedTrip, before: ScheduledWarnings): Promise<void> {
    const { notifications, clock } = this.services;
    const now = clock.now();
    const { toSet, toCancel, scheduled } = reschedule(warningsFor(trip, now), before, now);
    for (const id of toCancel) {
      await notifications.cancel(id);
    }
    for (const { id, fireAt, title, body } of toSet) {
      await notifications.schedule(id, fireAt, title, body);
    }
    this.hasSetWarnings = true;
    await this.record.update(() => ({ ...trip, scheduled }));
  }

  private async findRefusal(permission: Permission): Promise<Refusal | null> {
    if (permission === 'denied') {
      return 'notificationsDenied';
    }
    return (await this.services.notifications.canFireOnTime()) ? null : 'alarmsDenied';
  }

  private async forget(): Promise<void> {
    await this.cancelWarnings();
    await this.record.update(() => null);
  }

  /** By every possible id, so that none outlives a record that was lost or damaged. */
  private async cancelWarnings(): Promise<void> {
    await Promise.all(WARNING_IDS.map(id => this.services.notifications.cancel(id)));
  }
}
