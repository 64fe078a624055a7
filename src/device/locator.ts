import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import type { LocateOptions, LocationReading, Locator } from '../services/Locator';
import type { Permission } from '../services/Permission';

async function askAndroid(): Promise<Permission> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  // Android wants both in one request, and the rider may grant only the approximate one.
  const answers = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(answers).includes('granted') ? 'granted' : 'denied';
}

async function askIos(): Promise<Permission> {
  const answer = await Geolocation.requestAuthorization('whenInUse');
  return answer === 'granted' ? 'granted' : 'denied';
}

function locate({ maxAgeSeconds, timeoutSeconds }: LocateOptions): Promise<LocationReading> {
  return new Promise(resolve => {
    // Android starts the library's own timeout only after a settings check, which has no limit.
    const timer = setTimeout(() => resolve({ status: 'noFix' }), timeoutSeconds * 1000);

    function settle(reading: LocationReading): void {
      clearTimeout(timer);
      resolve(reading);
    }

    Geolocation.getCurrentPosition(
      ({ coords }) =>
        settle({
          status: 'found',
          position: { lat: coords.latitude, lon: coords.longitude },
          accuracyMetres: coords.accuracy,
        }),
      ({ code }) =>
        settle({ status: code === PositionError.PERMISSION_DENIED ? 'denied' : 'noFix' }),
      {
        // iOS holds its answer back until it reaches the accuracy asked for, which is slow indoors.
        accuracy: { android: 'high', ios: 'hundredMeters' },
        maximumAge: maxAgeSeconds * 1000,
        timeout: timeoutSeconds * 1000,
        // Use what is switched on, without Google's dialog that asks for more.
        showLocationDialog: false,
        forceRequestLocation: true,
      },
    );
  });
}

export const locator: Locator = {
  requestPermission: () => (Platform.OS === 'ios' ? askIos() : askAndroid()),
  locate,
};
