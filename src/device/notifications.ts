import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { systemClock } from '../lib/systemClock';
import type { NotificationScheduler } from '../services/NotificationScheduler';
import type { Permission } from '../services/Permission';

/** Notifee throws on a time that has passed, so anything this close is shown straight away. */
const DUE_WITHIN_SECONDS = 3;

/** Notifee's defaults are silent and hide the text on the lock screen. */
const PROMINENT = {
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PUBLIC,
  sound: 'default',
};

const CHANNEL: AndroidChannel = {
  ...PROMINENT,
  id: 'trip-warnings',
  name: 'Trip warnings',
  description: 'When to change or get off on a trip that you follow.',
};

/** On Android, notifee reads titles and bodies as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function toNotification(id: string, title: string, body: string): Notification {
  return {
    id,
    title,
    body,
    android: {
      // Android 7 has no channels and reads these from the notification.
      ...PROMINENT,
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  };
}

async function permissionFrom({ authorizationStatus }: NotificationSettings): Promise<Permission> {
  const isAllowed =
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL.id));
  return isAllowed ? 'granted' : 'denied';
}

export const notifications: NotificationScheduler = {
  async schedule(id, fireAt, title, body) {
    const notification = toNotification(id, asPlainText(title), asPlainText(body));
    await notifee.createChannel(CHANNEL);

    if (fireAt <= systemClock.now() + DUE_WITHIN_SECONDS) {
      await notifee.cancelTriggerNotification(id);
      await notifee.displayNotification(notification);
    } else {
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt * 1000,
        // A dozing phone would put off notifee's default kinds of trigger.
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      });
    }
  },

  cancel: id => notifee.cancelNotification(id),

  // By id: on iOS the library's own "cancel all" resolves early, and could take a newer warning.
  async cancelAll() {
    const pending = await notifee.getTriggerNotificationIds();
    const showing = (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []);
    await Promise.all([...pending, ...showing].map(id => notifee.cancelNotification(id)));
  },

  requestPermission: async () => permissionFrom(await notifee.requestPermission()),

  checkPermission: async () => permissionFrom(await notifee.getNotificationSettings()),

  async canFireOnTime() {
    const { android } = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  },

  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};

/** Notifee expects a handler. A tap opens the app by itself, so there is nothing for it to do. */
export function ignoreBackgroundNotificationEvents(): void {
  notifee.onBackgroundEvent(() => Promise.resolve());
}
