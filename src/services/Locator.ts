import type { Position } from '../transit/geo';
import type { Permission } from './Permission';

/** `blocked` is a refusal without a question, which only the phone's settings can change. */
export type LocationPermission = Permission | 'blocked';

/** `denied` includes a rider who has not been asked yet. */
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
  requestPermission(): Promise<LocationPermission>;
  /** Never rejects, never opens a dialog, and always settles within the timeout. */
  locate(options: LocateOptions): Promise<LocationReading>;
}
