import type { Notifier } from '@/platform/notifier';

// Notifee's own JavaScript runs in these tests, with its validation. Only its native module is mocked.

const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const [DISMISSED, PRESS] = [0, 1];
const [SET_AND_ALLOW_WHILE_IDLE, SET_EXACT_AND_ALLOW_WHILE_IDLE] = [1, 3];
const EVENT_NAME = 'app.notifee.notification-event';
const FUTURE = new Date('2100-01-01T00:00Z');

type NativeEvent = { type: number; detail: { notification: { id: string } } };
type LaunchOptions = { apiLevel?: number; authorizationStatus?: number; alarm?: number; storage?: Map<string, string> };

function createNativeModule({ apiLevel = 34, authorizationStatus = AUTHORIZED, alarm = 1 }: LaunchOptions) {
  const triggerNotifications: { notification: object; trigger: object }[] = [];
  const settings = { authorizationStatus, android: { alarm } };
  return {
    ANDROID_API_LEVEL: apiLevel,
    triggerNotifications,
    getNotificationSettings: async () => settings,
    requestPermission: jest.fn(async () => settings),
    createChannel: jest.fn(async () => {}),
    isChannelBlocked: jest.fn(async () => false),
    createTriggerNotification: async (notification: object, trigger: object) =>
      triggerNotifications.push({ notification, trigger }),
    getTriggerNotifications: async () => triggerNotifications,
    cancelTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async (): Promise<NativeEvent['detail'] | null> => null),
    openNotificationSettings: jest.fn(async () => {}),
  };
}

/** Loads the notifier afresh, as a launch of the app does. */
function launchNotifier(os: 'android' | 'ios', options: LaunchOptions = {}) {
  const storage = options.storage ?? new Map<string, string>();
  const native = createNativeModule(options);
  const openSettings = jest.fn();
  const eventListeners = new Map<string, (event: NativeEvent) => void>();
  const headlessTasks = new Map<string, () => (event: NativeEvent) => Promise<void>>();

  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS: os, Version: native.ANDROID_API_LEVEL },
    Linking: { openSettings },
    NativeModules: { NotifeeApiModule: native },
    AppRegistry: { registerHeadlessTask: headlessTasks.set.bind(headlessTasks) },
    NativeEventEmitter: jest.fn(() => ({ addListener: eventListeners.set.bind(eventListeners) })),
  }));
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    createAsyncStorage: () => ({
      getItem: async (key: string) => storage.get(key) ?? null,
      setItem: async (key: string, value: string) => storage.set(key, value),
    }),
  }));
  const notifier: Notifier = jest.requireActual('@/platform/native/notifier').createNativeNotifier();

  return {
    notifier,
    native,
    storage,
    openSettings,
    emitForegroundEvent: (type: number, id: string) =>
      eventListeners.get(EVENT_NAME)!({ type, detail: { notification: { id } } }),
    runHeadlessPress: (id: string) =>
      headlessTasks.get(EVENT_NAME)!()({ type: PRESS, detail: { notification: { id } } }),
  };
}

/** Subscribes, and resolves once the initial notification has been read. */
async function collectPresses(notifier: Notifier) {
  const pressedIds: string[] = [];
  notifier.subscribeToPress((id) => pressedIds.push(id));
  await new Promise((resolve) => setTimeout(resolve, 0));
  return pressedIds;
}

describe('scheduling', () => {
  test('the Android channel has the given name and a sound', async () => {
    const { notifier, native } = launchNotifier('android');
    await notifier.registerChannel('リマインダー');
    expect(native.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'reminders', name: 'リマインダー', sound: 'default' }),
    );
  });

  test('an Android notification has the channel, the small icon and a press action', async () => {
    const { notifier, native } = launchNotifier('android');
    await notifier.schedule('a', FUTURE, 'Title', 'Body');
    expect(native.triggerNotifications[0]!.notification).toMatchObject({
      android: { channelId: 'reminders', smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    });
  });

  test('an iOS notification has a sound and unescaped text', async () => {
    const { notifier, native } = launchNotifier('ios');
    await notifier.schedule('a', FUTURE, 'R&D', 'Body');
    expect(native.triggerNotifications[0]!.notification).toMatchObject({ title: 'R&D', ios: { sound: 'default' } });
  });

  test('text is escaped on Android, which parses it as HTML', async () => {
    const { notifier, native } = launchNotifier('android');
    await notifier.schedule('a', FUTURE, 'R&D', '<b> tags');
    expect(native.triggerNotifications[0]!.notification).toMatchObject({ title: 'R&amp;D', body: '&lt;b&gt; tags' });
  });

  test.each([
    { alarm: 1, type: SET_EXACT_AND_ALLOW_WHILE_IDLE },
    { alarm: 0, type: SET_AND_ALLOW_WHILE_IDLE },
  ])('alarm setting $alarm selects alarm type $type', async ({ alarm, type }) => {
    const { notifier, native } = launchNotifier('android', { alarm });
    await notifier.schedule('a', FUTURE, 'Title', 'Body');
    expect(native.triggerNotifications[0]!.trigger).toMatchObject({ alarmManager: { type } });
  });

  test('a past time is skipped', async () => {
    const { notifier } = launchNotifier('ios');
    await notifier.schedule('a', new Date(Date.now() - 1), 'Title', 'Body');
    expect(await notifier.getPending()).toEqual([]);
  });

  test.each(['android', 'ios'] as const)('getPending returns what was scheduled on %s', async (os) => {
    const { notifier } = launchNotifier(os);
    await notifier.schedule('a', FUTURE, 'R&D', '<b>');
    expect(await notifier.getPending()).toEqual([{ id: 'a', at: FUTURE, title: 'R&D', body: '<b>' }]);
  });

  test('cancel removes the trigger', async () => {
    const { notifier, native } = launchNotifier('ios');
    await notifier.cancel('a');
    expect(native.cancelTriggerNotification).toHaveBeenCalledWith('a');
  });
});

describe('permission', () => {
  test.each([
    ['ios', NOT_DETERMINED, 0, 'undetermined'],
    ['ios', DENIED, 0, 'denied'],
    ['ios', AUTHORIZED, 0, 'granted'],
    ['android', DENIED, 33, 'undetermined'],
    ['android', DENIED, 32, 'denied'],
    ['android', AUTHORIZED, 33, 'granted'],
  ] as const)('%s status %d at API level %d is %s', async (os, authorizationStatus, apiLevel, expected) => {
    const { notifier } = launchNotifier(os, { authorizationStatus, apiLevel });
    expect(await notifier.permission()).toBe(expected);
  });

  test('a refused Android prompt stays denied after a relaunch', async () => {
    const { notifier, storage } = launchNotifier('android', { authorizationStatus: DENIED });
    expect(await notifier.requestPermission()).toBe('denied');
    const relaunched = launchNotifier('android', { authorizationStatus: DENIED, storage });
    expect(await relaunched.notifier.permission()).toBe('denied');
  });

  test('a blocked Android channel counts as denied', async () => {
    const { notifier, native } = launchNotifier('android');
    native.isChannelBlocked.mockResolvedValue(true);
    expect(await notifier.permission()).toBe('denied');
  });

  test('iOS opens the settings of the app', async () => {
    const { notifier, openSettings } = launchNotifier('ios');
    await notifier.openSystemSettings();
    expect(openSettings).toHaveBeenCalled();
  });

  test('Android opens the notification settings', async () => {
    const { notifier, native } = launchNotifier('android');
    await notifier.openSystemSettings();
    expect(native.openNotificationSettings).toHaveBeenCalled();
  });
});

describe('presses', () => {
  test('a foreground press is reported and a dismissal is not', async () => {
    const { notifier, emitForegroundEvent } = launchNotifier('ios');
    const pressedIds = await collectPresses(notifier);
    emitForegroundEvent(DISMISSED, 'a');
    emitForegroundEvent(PRESS, 'b');
    expect(pressedIds).toEqual(['b']);
  });

  test('a background press is kept until a listener subscribes', async () => {
    const { notifier, runHeadlessPress } = launchNotifier('android');
    await runHeadlessPress('a');
    expect(await collectPresses(notifier)).toEqual(['a']);
  });

  test('the notification that launched the app is reported', async () => {
    const { notifier, native } = launchNotifier('android');
    native.getInitialNotification.mockResolvedValue({ notification: { id: 'a' } });
    expect(await collectPresses(notifier)).toEqual(['a']);
  });

  test('a launch press that also arrives as an event is reported once', async () => {
    const { notifier, native, emitForegroundEvent } = launchNotifier('ios');
    native.getInitialNotification.mockResolvedValue({ notification: { id: 'a' } });
    const pressedIds = await collectPresses(notifier);
    emitForegroundEvent(PRESS, 'a');
    expect(pressedIds).toEqual(['a']);
  });

  test('a launch intent that Android repeats in a later launch is ignored', async () => {
    const first = launchNotifier('android');
    first.native.getInitialNotification.mockResolvedValue({ notification: { id: 'a' } });
    await collectPresses(first.notifier);
    const second = launchNotifier('android', { storage: first.storage });
    second.native.getInitialNotification.mockResolvedValue({ notification: { id: 'a' } });
    expect(await collectPresses(second.notifier)).toEqual([]);
  });
});
