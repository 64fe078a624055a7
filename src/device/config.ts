import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { AppConfig } from '../services/AppConfig';

function setting(name: string): string {
  return Config[name]?.trim() ?? '';
}

export const config: AppConfig = {
  packageHostUrl: setting('PACKAGE_HOST_URL').replace(/\/+$/, ''),
  feedSettings: Object.fromEntries(
    Object.keys(Config)
      .filter(name => name.startsWith('FEED_') && setting(name) !== '')
      .map(name => [name, setting(name)]),
  ),
};

/** Gradle and the app delegate hand the same setting to Google's SDK. */
export const hasMapsKey =
  setting(Platform.OS === 'ios' ? 'GOOGLE_MAPS_API_KEY_IOS' : 'GOOGLE_MAPS_API_KEY_ANDROID') !== '';
