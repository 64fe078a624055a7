import type { LocationPermission, LocationReading, Locator } from '../../src/services/Locator';
import type { Permission } from '../../src/services/Permission';
import type { Position } from '../../src/transit/geo';
import { SAMPLE_POSITION } from '../samples/alderport/map';

export class FakeLocator implements Locator {
  /** The rider's answer. It counts only once they have been asked. */
  permission: Permission = 'granted';
  hasAsked = true;
  /** Null for no fix. */
  position: Position | null = SAMPLE_POSITION;
  accuracyMetres = 10;

  /** As on iOS, the rider is asked only once. */
  requestPermission(): Promise<LocationPermission> {
    const isBlocked = this.hasAsked && this.permission === 'denied';
    this.hasAsked = true;
    return Promise.resolve(isBlocked ? 'blocked' : this.permission);
  }

  locate(): Promise<LocationReading> {
    const { hasAsked, permission, position, accuracyMetres } = this;
    if (!hasAsked || permission === 'denied') {
      return Promise.resolve({ status: 'denied' });
    }
    return Promise.resolve(
      position ? { status: 'found', position, accuracyMetres } : { status: 'noFix' },
    );
  }
}
