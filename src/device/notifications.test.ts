import { startPhone } from '../../__tests__/native/startPhone';

const NOW = 1_800_000_000;

function setUp(platform, { authorizationStatus = 1, alarm = 1, isChannelBlocked = false } = {}) {
  const channels = new Map();
  const pending = new Map();
  const showing = new Map();
  const settings = async () => ({ authorizationStatus, android: { alarm } });
  const storesByType = [[pending, showing], [showing], [pending]];

  startPhone(platform, {
    NotifeeApiModule: {
      getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
      requestPermission: settings,
      getNotificationSettings: settings,
      isChannelBlocked: async () => isChannelBlocked,
      createChannel: async channel => channels.set(channel.id, channel),
      displayNotification: async content => showing.set(content.id, content),
      createTriggerNotification: async (content, trigger) =>
        pending.set(content.id, { ...content, trigger }),
      getTriggerNotificationIds: async () => [...pending.keys()],
      getDisplayedNotifications: async () => [...showing.keys()].map(id => ({ id })),
      cancelAllNotificationsWithIds: async ([id], type) =>
        storesByType[type].forEach(store => store.delete(id)),
    },
  });
  const { notifications } = jest.requireActual('./notifications');
  const warnIn = (seconds, body = 'Change to the 7.') =>
    notifications.schedule('change', NOW + seconds, 'Harbour is next', body);
  const library = jest.requireActual('react-native-notify-kit');
  return { notifications, warnIn, channels, pending, showing, library };
}

beforeEach(() => jest.useFakeTimers({ now: NOW * 1000 }));
afterEach(() => jest.useRealTimers());

test('a warning is an exact alarm that fires while the phone dozes', async () => {
  const { warnIn, pending, library } = setUp('android');
  await warnIn(300);
  expect(pending.get('change').trigger).toMatchObject({
    timestamp: (NOW + 300) * 1000,
    alarmManager: { type: library.AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test('a second warning five minutes after the first is as exact as the first', async () => {
  const { notifications, warnIn, pending, library } = setUp('android');
  await warnIn(300);
  await notifications.schedule('end', NOW + 600, 'Get off at Hill', '');
  const alarmManager = { type: library.AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE };
  expect([...pending.values()]).toMatchObject([
    { trigger: { alarmManager } },
    { trigger: { alarmManager } },
  ]);
});

test('notifications that were switched off later are seen without asking', async () => {
  const { notifications } = setUp('ios', { authorizationStatus: 0 });
  expect(await notifications.checkPermission()).toBe('denied');
});

test('on Android a warning sounds and can be read on the lock screen', async () => {
  const { warnIn, pending, channels, library } = setUp('android');
  await warnIn(300);
  const { android } = pending.get('change');
  const prominent = {
    sound: 'default',
    importance: library.AndroidImportance.HIGH,
    visibility: library.AndroidVisibility.PUBLIC,
  };
  expect(android).toMatchObject(prominent);
  expect(channels.get(android.channelId)).toMatchObject(prominent);
});

test('on iOS a warning sounds through Focus', async () => {
  const { warnIn, pending } = setUp('ios');
  await warnIn(300);
  const { ios } = pending.get('change');
  expect(ios).toMatchObject({ sound: 'default', interruptionLevel: 'timeSensitive' });
});

test.each([-60, 0, 1])('a warning due in %i s shows at once', async seconds => {
  const { warnIn, showing } = setUp('android');
  await warnIn(seconds);
  expect(showing.get('change').title).toBe('Harbour is next');
});

test('a warning that is brought forward to now does not fire again later', async () => {
  const { warnIn, pending } = setUp('android');
  await warnIn(300);
  await warnIn(0);
  expect(pending.size).toBe(0);
});

test('cancelling removes a warning, pending or showing', async () => {
  const { notifications, warnIn, pending, showing } = setUp('android');
  await warnIn(0);
  await warnIn(300);
  await notifications.cancel('change');
  expect([...pending, ...showing]).toEqual([]);
});

test('cancelling all removes every warning, pending or showing', async () => {
  const { notifications, warnIn, pending, showing } = setUp('android');
  await warnIn(0);
  await notifications.schedule('end', NOW + 600, 'Get off at Hill', '');
  await notifications.cancelAll();
  expect([...pending, ...showing]).toEqual([]);
});

test.each([
  ['android', 'Take the &lt;F> at 5th &amp; Main.'],
  ['ios', 'Take the <F> at 5th & Main.'],
])('on %s a name that looks like markup stays text', async (platform, body) => {
  const { warnIn, pending } = setUp(platform);
  await warnIn(300, 'Take the <F> at 5th & Main.');
  expect(pending.get('change').body).toBe(body);
});

test('a warning may have no body', async () => {
  const { warnIn, pending } = setUp('android');
  await warnIn(300, '');
  expect(pending.has('change')).toBe(true);
});

test.each([
  ['ios', 1, 'granted'],
  ['ios', 0, 'denied'],
  ['android', 1, 'granted'],
  ['android', 0, 'denied'],
])('on %s, authorization status %i means %s', async (platform, authorizationStatus, permission) => {
  const { notifications } = setUp(platform, { authorizationStatus });
  expect(await notifications.requestPermission()).toBe(permission);
});

test('a rider who has switched off the warnings channel has denied them', async () => {
  const { notifications } = setUp('android', { isChannelBlocked: true });
  expect(await notifications.requestPermission()).toBe('denied');
});

test.each([
  ['android', 0, false],
  ['android', 1, true],
  ['ios', 0, true],
])('on %s with alarm setting %i, warnings can fire on time: %s', async (platform, alarm, can) => {
  expect(await setUp(platform, { alarm }).notifications.canFireOnTime()).toBe(can);
});
