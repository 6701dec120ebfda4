import type { PlannedNotification, ReminderPlan } from '../../reminders/planReminders';
import type { ScheduledNotification, SystemScheduler } from '../../types/notificationScheduler';
import { notificationIdsChanged } from '../inventory/inventorySlice';
import type { StoreAccess } from '../storeTypes';
import { composeReminder } from './composeNotification';

const COMPARED_KEYS = ['triggerTime', 'title', 'body', 'itemId'] as const;

function updateNotificationIds(store: StoreAccess, scheduled: PlannedNotification[]): void {
  const idsByItemId = new Map<string, string[]>();
  for (const { id, reminders } of scheduled) {
    for (const { item } of reminders) {
      const ids = idsByItemId.get(item.id) ?? [];
      if (!ids.includes(id)) idsByItemId.set(item.id, [...ids, id]);
    }
  }
  const changedEntries = store.getState().inventory.flatMap((item) => {
    const ids = idsByItemId.get(item.id) ?? [];
    return ids.join() === item.notificationIds.join() ? [] : [[item.id, ids] as const];
  });
  if (changedEntries.length > 0) store.dispatch(notificationIdsChanged(Object.fromEntries(changedEntries)));
}

/**
 * Makes the system's schedule and each item's `notificationIds` equal to `plan`. Unless `shouldRescheduleAll` is true,
 * a notification that is already correct is not touched. Attempts every call, then rejects with the first failure.
 */
export async function applyReminderPlan(
  scheduler: SystemScheduler,
  store: StoreAccess,
  plan: ReminderPlan,
  shouldRescheduleAll: boolean,
): Promise<void> {
  const expectedNotifications = plan.notifications.map((planned) => composeReminder(store.getState(), planned));
  const existingNotifications = await scheduler.listScheduled();
  const existingById = new Map(existingNotifications.map((notification) => [notification.id, notification]));
  const plannedIds = new Set(plan.notifications.map(({ id }) => id));

  async function removeNotification(notification: ScheduledNotification): Promise<void> {
    await scheduler.cancelNotification(notification.id);
    // A reminder of today is still pending when Android delays its alarm, or after travel to a later time zone.
    if (plan.overdueIds.has(notification.id)) await scheduler.presentNotification(notification);
  }

  async function upsertNotification(expected: ScheduledNotification): Promise<void> {
    const existing = existingById.get(expected.id);
    if (shouldRescheduleAll || COMPARED_KEYS.some((key) => existing?.[key] !== expected[key])) {
      await scheduler.scheduleNotification(expected);
    }
  }

  // Removals come first, so that the schedule never exceeds pendingLimit.
  const removals = await Promise.allSettled(
    existingNotifications.filter(({ id }) => !plannedIds.has(id)).map(removeNotification),
  );
  const upserts = await Promise.allSettled(expectedNotifications.map(upsertNotification));
  updateNotificationIds(
    store,
    plan.notifications.filter(({ id }, index) => upserts[index]?.status === 'fulfilled' || existingById.has(id)),
  );
  const failure = [...removals, ...upserts].find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
