import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type {
  LocalNotification,
  NotificationScheduler,
  PermissionState,
  ScheduledNotification,
} from '../types/notificationScheduler';

const CHANNEL_ID = 'reminders';
const IOS_PENDING_LIMIT = 64;
/** Android rejects an app's 501st alarm. Every alarm is set again on each launch, so this stays well below. */
const ANDROID_PENDING_LIMIT = 200;

/** Neither platform lists a trigger in the form in which it was scheduled, so `triggerTime` is part of the payload. */
const payloadSchema = z.object({ itemId: z.string().optional(), triggerTime: z.number().optional() }).catch({});

function createTrigger(triggerTime: number): Notifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date: triggerTime, channelId: CHANNEL_ID };
  // On iOS a DATE trigger becomes a countdown, which ignores changes to the clock. Android has no CALENDAR trigger.
  const date = new Date(triggerTime);
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

async function submitRequest(
  { id, title, body, itemId, triggerTime }: LocalNotification & { triggerTime?: number },
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  // The native modules return an undefined value as null.
  const data = { ...(itemId && { itemId }), ...(triggerTime && { triggerTime }) };
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
}

function parseRequest({ identifier, content }: Notifications.NotificationRequest): ScheduledNotification {
  const { itemId, triggerTime = 0 } = payloadSchema.parse(content.data);
  return { id: identifier, title: content.title ?? '', body: content.body ?? '', itemId, triggerTime };
}

async function getPermission(): Promise<PermissionState> {
  // The user can switch the channel off while the app's permission stays granted.
  const channel = Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
  if (channel?.importance === Notifications.AndroidImportance.NONE) return { status: 'denied', canRequest: false };
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  return { status: status === 'undetermined' ? 'unknown' : status, canRequest: canAskAgain };
}

export function createNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    isAvailable: true,
    pendingLimit: Platform.OS === 'android' ? ANDROID_PENDING_LIMIT : IOS_PENDING_LIMIT,
    configureChannel: async (name) => {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },
    getPermission,
    requestPermission: async () => {
      await Notifications.requestPermissionsAsync();
    },
    listScheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(parseRequest),
    scheduleNotification: (notification) => submitRequest(notification, createTrigger(notification.triggerTime)),
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    presentNotification: (notification) => submitRequest(notification, { channelId: CHANNEL_ID }),
    clearNotifications: async () => {
      await Promise.all([
        Notifications.cancelAllScheduledNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },
    subscribeToTaps: (listener) => {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        // The native module keeps the last response, which the next subscriber would receive again.
        Notifications.clearLastNotificationResponse();
        listener(parseRequest(notification.request).itemId);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
