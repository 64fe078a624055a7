import type { Instant } from '../transit/time/units';
import type { Permission } from './Permission';

/** Local notifications that show on the lock screen, with sound. */
export interface NotificationScheduler {
  /** Replaces a pending notification of the same id. One that is already due shows at once. */
  schedule(id: string, fireAt: Instant, title: string, body: string): Promise<void>;
  /** Removes it, whether it is pending or already showing. */
  cancel(id: string): Promise<void>;
  requestPermission(): Promise<Permission>;
  /** The same answer, without ever asking the rider. */
  checkPermission(): Promise<Permission>;
  /** False on Android until the rider allows "Alarms & reminders". Nothing fires without it. */
  canFireOnTime(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
}
