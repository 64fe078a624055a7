import type { LocationReading, Locator } from '../../src/services/Locator';
import type { Permission } from '../../src/services/Permission';
import type { Position } from '../../src/transit/geo';
import { SAMPLE_POSITION } from '../samples/alderport/map';

export class FakeLocator implements Locator {
  permission: Permission = 'granted';
  /** Null for no fix. */
  position: Position | null = SAMPLE_POSITION;
  accuracyMetres = 10;

  requestPermission(): Promise<Permission> {
    return Promise.resolve(this.permission);
  }

  locate(): Promise<LocationReading> {
    const { permission, position, accuracyMetres } = this;
    if (permission === 'denied') {
      return Promise.resolve({ status: 'denied' });
    }
    return Promise.resolve(
      position ? { status: 'found', position, accuracyMetres } : { status: 'noFix' },
    );
  }
}
