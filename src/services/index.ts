import type { ComponentType } from 'react';
import type { AppConfig } from './AppConfig';
import type { BackgroundTasks } from './BackgroundTasks';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { Databases } from './Database';
import type { DateTimePickerProps } from './DateTimePicker';
import type { FileStore } from './FileStore';
import type { Formats } from './Formats';
import type { Http } from './Http';
import type { KeyValueStore } from './KeyValueStore';
import type { Locator } from './Locator';
import type { NotificationScheduler } from './NotificationScheduler';
import type { StreetMapProps } from './StreetMap';

/** The phone and the outside world. The entry point hands them to `<App>`. */
export interface Services {
  config: AppConfig;
  clock: Clock;
  locator: Locator;
  connectivity: Connectivity;
  http: Http;
  files: FileStore;
  databases: Databases;
  keyValues: KeyValueStore;
  notifications: NotificationScheduler;
  backgroundTasks: BackgroundTasks;
  /** Opens this app's page in the phone's settings. */
  openSystemSettings: () => Promise<void>;
  /** The clock and units that the phone is set to now. */
  readPhoneFormats: () => Formats;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null in a build with no Maps key, where mounting Google's map would crash the app. */
  StreetMap: ComponentType<StreetMapProps> | null;
}
