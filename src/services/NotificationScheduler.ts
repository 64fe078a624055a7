import type { Instant } from '../transit/time/units';
import type { Permission } from './Permission';

/** Local notifications that show on the lock screen, with sound. */
export interface NotificationScheduler {
  /** Replaces a pending notification of the same id. One that is already due shows at once. */
  schedule(id: string, fireAt: Instant, title: string, body: string): Promise<void>;
  /** Removes it, pending or showing. The phone may act late, so do not reuse the id at once. */
  cancel(id: string): Promise<void>;
  /** The same for every notification that is pending or showing now. */
  cancelAll(): Promise<void>;
  requestPermission(): Promise<Permission>;
  /** The same answer, without ever asking the rider. */
  checkPermission(): Promise<Permission>;
  /** False on Android until the rider allows "Alarms & reminders". They come late without it. */
  canFireOnTime(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
}
