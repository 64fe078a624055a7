import type { NotificationScheduler } from '../src/services/NotificationScheduler';
import type { Permission } from '../src/services/Permission';
import type { Instant } from '../src/transit/time/units';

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

  async schedule(id: string, fireAt: Instant, title: string, body: string): Promise<void> {
    await this.cancel(id);
    // Like Android, it drops the alarm without a word when it is not allowed.
    if (this.permission === 'granted' && this.allowsExactAlarms) {
      this.pending = [...this.pending, { id, fireAt, title, body }].sort(
        (a, b) => a.fireAt - b.fireAt,
      );
    }
  }

  cancel(id: string): Promise<void> {
    this.pending = this.pending.filter(notification => notification.id !== id);
    return Promise.resolve();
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
    const due = this.pending.filter(({ fireAt }) => fireAt <= now);
    this.pending = this.pending.filter(({ fireAt }) => fireAt > now);
    this.fired.push(...due);
    return due;
  }
}
