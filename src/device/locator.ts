import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import type {
  LocateOptions,
  LocationPermission,
  LocationReading,
  Locator,
} from '../services/Locator';
import { iosStatus } from './iosStatus';

async function askAndroid(): Promise<LocationPermission> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  // Android wants both in one request, and the rider may grant only the approximate one.
  const answers = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  if (Object.values(answers).includes('granted')) {
    return 'granted';
  }
  return Object.values(answers).includes('never_ask_again') ? 'blocked' : 'denied';
}

async function askIos(): Promise<LocationPermission> {
  const willAsk = await iosStatus?.isLocationUndecided();
  if ((await Geolocation.requestAuthorization('whenInUse')) === 'granted') {
    return 'granted';
  }
  return willAsk ? 'denied' : 'blocked';
}

async function locate(options: LocateOptions): Promise<LocationReading> {
  // Until the rider has been asked, iOS neither gives a position nor refuses one.
  return (await iosStatus?.isLocationUndecided()) ? { status: 'denied' } : readPosition(options);
}

function readPosition({ maxAgeSeconds, timeoutSeconds }: LocateOptions): Promise<LocationReading> {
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
