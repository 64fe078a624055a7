import type { Position } from '../transit/geo';
import type { Permission } from './Permission';

export type LocationReading =
  | { status: 'found'; position: Position; accuracyMetres: number }
  | { status: 'denied' }
  | { status: 'noFix' };

export interface LocateOptions {
  /** A fix that the phone already has is good enough if it is no older than this. */
  maxAgeSeconds: number;
  timeoutSeconds: number;
}

export interface Locator {
  /** Asks for location "while using the app". */
  requestPermission(): Promise<Permission>;
  /** Never rejects, never opens a dialog, and always settles within the timeout. */
  locate(options: LocateOptions): Promise<LocationReading>;
}
