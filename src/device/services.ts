import { Linking } from 'react-native';
import { systemClock } from '../lib/systemClock';
import type { Services } from '../services';
import { backgroundTasks } from './backgroundTasks';
import { config } from './config';
import { connectivity } from './connectivity';
import { databases } from './databases';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { readPhoneFormats } from './formats';
import { http } from './http';
import { keyValues } from './keyValues';
import { locator } from './locator';
import { notifications } from './notifications';
import { StreetMap } from './StreetMap';

export const deviceServices: Services = {
  config,
  clock: systemClock,
  locator,
  connectivity,
  http,
  files,
  databases,
  keyValues,
  notifications,
  backgroundTasks,
  openSystemSettings: () => Linking.openSettings(),
  readPhoneFormats,
  DateTimePicker,
  StreetMap,
};
