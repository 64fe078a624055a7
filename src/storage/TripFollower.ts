import { randomInt } from 'es-toolkit/math';
import pLimit from 'p-limit';
import type { Services } from '../services';
import type { Permission } from '../services/Permission';
import { reschedule } from '../transit/following/reschedule';
import type { RunReports } from '../transit/following/runReport';
import type { ChosenTrip, FollowedTrip } from '../transit/following/trip';
import { tripState } from '../transit/following/tripState';
import type { Watchable } from './Observable';
import type { StoredRecord } from './StoredRecord';

const ID_PREFIXES = 1e9;

/** Why the phone would not deliver a warning. */
type Refusal = 'notificationsDenied' | 'alarmsDenied';

/** The one followed trip, and its warnings. A trip is stored only while it is active. */
export class TripFollower {
  readonly trip: Watchable<FollowedTrip | null>;
  private readonly queue = pLimit(1);
  /** Android wipes an app's alarms when it is force-stopped, so each run sets them again. */
  private hasSetWarnings = false;

  constructor(
    private readonly services: Pick<Services, 'notifications' | 'clock'>,
    private readonly record: StoredRecord<FollowedTrip | null>,
  ) {
    this.trip = record;
  }

  /** Takes the place of any trip that was being followed. */
  async follow(trip: ChosenTrip): Promise<'following' | Refusal> {
    const refusal = await this.findRefusal(await this.services.notifications.requestPermission());
    if (refusal) {
      return refusal;
    }
    await this.queue(async () => {
      await this.forget();
      try {
        // The phone may still be canceling the last trip's warnings, so these get ids of their own.
        await this.save({ ...trip, idPrefix: `${randomInt(ID_PREFIXES)}-`, scheduled: {} });
      } catch (error) {
        await this.services.notifications.cancelAll();
        throw error;
      }
    });
    return 'following';
  }

  stop(): Promise<void> {
    return this.queue(() => this.forget());
  }

  /** Moves the warnings to the live times, and lets go of a trip that is over or cannot warn. */
  refresh(
    readReports: (trip: FollowedTrip) => Promise<RunReports>,
  ): Promise<'following' | 'finished' | Refusal> {
    const { notifications, clock } = this.services;
    return this.queue(async () => {
      const before = this.record.get();
      if (!before) {
        return 'finished';
      }
      const trip = { ...before, reports: await readReports(before) };
      const now = clock.now();
      if (now >= tripState(trip, now).endsAt) {
        await this.forget();
        return 'finished';
      }
      const refusal = await this.findRefusal(await notifications.checkPermission());
      if (refusal) {
        await this.forget();
        return refusal;
      }
      if (!this.hasSetWarnings || JSON.stringify(trip.reports) !== JSON.stringify(before.reports)) {
        await this.save(trip);
      }
      return 'following';
    });
  }

  /** Sets the trip's warnings in place of those that are set, and stores it with them. */
  private async save(trip: FollowedTrip): Promise<void> {
    const { notifications, clock } = this.services;
    const now = clock.now();
    const { warnings } = tripState(trip, now);
    const { toSet, toCancel, scheduled } = reschedule(warnings, trip.scheduled, now);
    for (const id of toCancel) {
      await notifications.cancel(trip.idPrefix + id);
    }
    for (const { id, fireAt, title, body } of toSet) {
      await notifications.schedule(trip.idPrefix + id, fireAt, title, body);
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

  /** Cancels every warning, so that none outlives a record that was lost or damaged. */
  private async forget(): Promise<void> {
    await this.services.notifications.cancelAll();
    await this.record.update(() => null);
  }
}
