import type { NotificationScheduler } from '../src/services/NotificationScheduler';
import type { Permission } from '../src/services/Permission';
import { HOUR, type Instant } from '../src/transit/time/units';

/** The most that Android allows itself for an alarm that is not exact. */
const INEXACT_LATENESS_SECONDS = HOUR;

export interface FakeNotification {
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
}

/** Keeps notifications in a list, and fires them when it is told what time it is. */
export class FakeScheduler implements NotificationScheduler {
  permission: Permission = 'granted';
  allowsExactAlarms = true;
  pending: FakeNotification[] = [];
  readonly fired: FakeNotification[] = [];
  private readonly lateCancels: string[] = [];

  schedule(id: string, fireAt: Instant, title: string, body: string): Promise<void> {
    this.remove(id);
    // Like Android, it raises no error when it is not allowed to notify, or to be on time.
    if (this.permission === 'granted') {
      const lateness = this.allowsExactAlarms ? 0 : INEXACT_LATENESS_SECONDS;
      const notification = { id, fireAt: fireAt + lateness, title, body };
      this.pending = [...this.pending, notification].sort((a, b) => a.fireAt - b.fireAt);
    }
    return Promise.resolve();
  }

  /** Like a phone, it goes on canceling after it has answered: until the clock next moves. */
  cancel(id: string): Promise<void> {
    this.remove(id);
    this.lateCancels.push(id);
    return Promise.resolve();
  }

  async cancelAll(): Promise<void> {
    await Promise.all(this.pending.map(({ id }) => this.cancel(id)));
  }

  requestPermission(): Promise<Permission> {
    return Promise.resolve(this.permission);
  }

  checkPermission(): Promise<Permission> {
    return Promise.resolve(this.permission);
  }

  canFireOnTime(): Promise<boolean> {
    return Promise.resolve(this.allowsExactAlarms);
  }

  /** The rider turns the switch on. */
  openAlarmSettings(): Promise<void> {
    this.allowsExactAlarms = true;
    return Promise.resolve();
  }

  /** Fires whatever is due by a time, and returns it. */
  advanceTo(now: Instant): FakeNotification[] {
    this.lateCancels.splice(0).forEach(id => this.remove(id));
    const due = this.pending.filter(({ fireAt }) => fireAt <= now);
    this.pending = this.pending.filter(({ fireAt }) => fireAt > now);
    this.fired.push(...due);
    return due;
  }

  private remove(id: string): void {
    this.pending = this.pending.filter(notification => notification.id !== id);
  }
}
