import type { Unsubscribe } from './appServices';
import type { NotificationPermission } from './settings';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The inventory item that a tap opens. Absent when the notification covers several items. */
  itemId?: string;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the Unix epoch. */
  triggerTime: number;
}

export interface PermissionState {
  /** Android 13 and later report `denied`, not `unknown`, before the first request. */
  status: NotificationPermission;
  canRequest: boolean;
}

/** Local notifications of the operating system. */
export interface SystemScheduler {
  readonly isAvailable: true;
  /** The largest number of notifications that may be scheduled at one time. */
  readonly pendingLimit: number;
  /** Creates or renames the Android channel. Must precede `requestPermission` and the first notification. */
  configureChannel(name: string): Promise<void>;
  getPermission(): Promise<PermissionState>;
  /** Resolves when the user has answered the system prompt. */
  requestPermission(): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Delivers `notification` immediately, also in the foreground. */
  presentNotification(notification: LocalNotification): Promise<void>;
  /** Removes every scheduled and every delivered notification. */
  clearNotifications(): Promise<void>;
  /** Calls `listener` once for each tap, including a tap that launched the app before this call. */
  subscribeToTaps(listener: (itemId: string | undefined) => void): Unsubscribe;
}

export type NotificationScheduler = SystemScheduler | { readonly isAvailable: false };
