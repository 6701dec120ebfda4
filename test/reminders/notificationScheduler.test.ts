import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationScheduler } from '../../src/services/createNotificationScheduler';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
// The enum values are those of Notifications.types.ts and NotificationChannelManager.types.ts.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const triggerTime = new Date('2027-03-15T09:00').getTime();
const TEXT = { title: 'Expires today: Milk', body: 'Expiry date: 15 Mar 2027' };
const REMINDER = { id: 'reminder-1', ...TEXT, itemId: 'item-1', triggerTime };
const REQUEST = {
  identifier: 'reminder-1',
  content: { ...TEXT, data: { itemId: 'item-1', triggerTime }, sound: true },
};

function createScheduler(platform: 'ios' | 'android') {
  jest.resetAllMocks();
  Platform.OS = platform;
  return createNotificationScheduler();
}

test('shows notifications in the foreground, and asks for nothing at launch', async () => {
  createScheduler('ios');
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

// CalendarTriggerRecord (Swift) counts months from 1. NotificationScheduler.kt rejects the calendar type.
test.each([
  ['ios', 64, { type: 'calendar', year: 2027, month: 3, day: 15, hour: 9, minute: 0 }],
  ['android', 200, { type: 'date', date: triggerTime, channelId: 'reminders' }],
])('schedules under the given id on %s, up to %d notifications', async (platform, pendingLimit, trigger) => {
  const scheduler = createScheduler(platform);
  await scheduler.scheduleNotification(REMINDER);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([[{ ...REQUEST, trigger }]]);
  expect(scheduler.pendingLimit).toBe(pendingLimit);
});

// parseTrigger maps a trigger with only channelId to immediate delivery on both platforms.
test('presents an alert immediately on the channel, without undefined payload values', async () => {
  await createScheduler('android').presentNotification({ id: 'alert-1', ...TEXT, itemId: undefined });
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toStrictEqual({
    identifier: 'alert-1',
    content: { ...TEXT, data: {}, sound: true },
    trigger: { channelId: 'reminders' },
  });
});

test('lists what it scheduled, and a request without a payload', async () => {
  const scheduler = createScheduler('ios');
  const emptyRequest = { identifier: 'other', content: { title: null, body: null, data: null } };
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST, emptyRequest]);
  expect(await scheduler.listScheduled()).toEqual([REMINDER, { id: 'other', title: '', body: '', triggerTime: 0 }]);
});

test('cancels one notification, or clears the scheduled and the delivered ones', async () => {
  const scheduler = createScheduler('ios');
  await scheduler.cancelNotification('reminder-1');
  await scheduler.clearNotifications();
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['reminder-1']]);
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', [['reminders', { name: 'Erinnerungen', importance: 6 }]]],
  ['ios', []],
])('creates the channel only on Android: %s', async (platform, expectedCalls) => {
  await createScheduler(platform).configureChannel('Erinnerungen');
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

// NotificationPermissionsModule.kt can return `granted: true` with the status denied, so only `status` is read.
test.each([
  ['ios', { status: 'undetermined', canAskAgain: true }, undefined, { status: 'unknown', canRequest: true }],
  ['android', { status: 'denied', granted: true, canAskAgain: true }, 6, { status: 'denied', canRequest: true }],
  ['android', { status: 'granted', canAskAgain: true }, 6, { status: 'granted', canRequest: true }],
  ['android', { status: 'granted', canAskAgain: true }, 2, { status: 'denied', canRequest: false }],
])('maps the %s permission %j with channel importance %s', async (platform, response, importance, expected) => {
  const scheduler = createScheduler(platform);
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });
  expect(await scheduler.getPermission()).toEqual(expected);
});

test('reports the tap that launched the app and later taps, and clears each', () => {
  const scheduler = createScheduler('ios');
  const [listener, remove] = [jest.fn(), jest.fn()];
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: REQUEST } });

  const unsubscribe = scheduler.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
  emitResponse({ notification: { request: { identifier: 'day:2027-03-15', content: { data: { triggerTime } } } } });
  unsubscribe();
  expect(listener.mock.calls).toEqual([['item-1'], [undefined]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(remove).toHaveBeenCalledTimes(1);
});
