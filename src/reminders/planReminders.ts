import type { CalendarDate } from '../types/fields';
import type { InventoryItem } from '../types/inventoryItem';
import type { Settings } from '../types/settings';
import { addToCalendarDate, toCalendarDate, toLocalDate } from '../utils/calendarDate';
import { memoizeByReference } from '../utils/memoizeByReference';

export interface Reminder {
  kind: 'expiry' | 'warranty';
  item: InventoryItem;
  /** The expiry date or the warranty end date. */
  dueDate: CalendarDate;
  leadDays: number;
  /** `leadDays` before `dueDate`. */
  triggerDate: CalendarDate;
}

/** Reminders with the same `triggerDate`. */
type ReminderGroup = [Reminder, ...Reminder[]];

export interface PlannedNotification {
  id: string;
  /** Milliseconds since the Unix epoch. */
  triggerTime: number;
  reminders: ReminderGroup;
}

export interface ReminderPlan {
  /** Soonest first. */
  notifications: PlannedNotification[];
  /** Once today's trigger time has passed: the ids under which today's reminders can have been scheduled. */
  overdueIds: Set<string>;
}

const REMINDER_HOUR = 9;
/** This many of the soonest days are scheduled in every case. */
const MIN_SOONEST_DAY_COUNT = 8;

function createReminders(item: InventoryItem, kind: Reminder['kind'], dueDate: CalendarDate | undefined): Reminder[] {
  if (dueDate === undefined) return [];
  const dueReminder: Reminder = { kind, item, dueDate, leadDays: 0, triggerDate: dueDate };
  const leadDays = item.reminderLeadDays;
  if (leadDays === 0) return [dueReminder];
  return [{ ...dueReminder, leadDays, triggerDate: addToCalendarDate(dueDate, { days: -leadDays }) }, dueReminder];
}

const listItemReminders = memoizeByReference((item: InventoryItem): Reminder[] => [
  ...createReminders(item, 'expiry', item.quantity > 0 ? item.expiryDate : undefined),
  ...createReminders(item, 'warranty', item.warrantyEndDate),
]);

function getReminderId({ kind, item, triggerDate }: Reminder): string {
  return `${kind}:${triggerDate}:${item.id}`;
}

function getMergedId({ triggerDate }: Reminder): string {
  return `day:${triggerDate}`;
}

/** Returns one group for each trigger date, soonest first. */
function groupByDay(reminders: Reminder[]): ReminderGroup[] {
  const groups = new Map<CalendarDate, ReminderGroup>();
  for (const reminder of reminders) {
    const group = groups.get(reminder.triggerDate);
    if (group) group.push(reminder);
    else groups.set(reminder.triggerDate, [reminder]);
  }
  return [...groups.keys()].sort().map((date) => groups.get(date)!);
}

/** Returns the days that hold the earliest remaining reminder of some due date. */
function findFirstReminderDays(days: ReminderGroup[]): ReminderGroup[] {
  const announcedKeys = new Set<string>();
  return days.filter((day) => {
    const previousCount = announcedKeys.size;
    day.forEach(({ kind, item }) => announcedKeys.add(`${kind}:${item.id}`));
    return announcedKeys.size > previousCount;
  });
}

function hasWarranty(day: ReminderGroup): boolean {
  return day.some(({ kind }) => kind === 'warranty');
}

/**
 * Selects at most `limit` of `days`. First come the days that announce every due date once or, when those do not fit,
 * the soonest days up to half of `limit`; then the days with a warranty; then the soonest of the rest.
 */
function selectDays(days: ReminderGroup[], limit: number): ReminderGroup[] {
  const firstDays = findFirstReminderDays(days);
  const coveringDays = new Set([...days.slice(0, MIN_SOONEST_DAY_COUNT), ...firstDays]);
  const rankedDays = new Set([
    ...(coveringDays.size <= limit ? coveringDays : days.slice(0, limit / 2)),
    ...firstDays.filter(hasWarranty),
    ...days.filter(hasWarranty),
    ...days,
  ]);
  const selectedDays = new Set([...rankedDays].slice(0, limit));
  return days.filter((day) => selectedDays.has(day));
}

/** Computes the notifications, at most `limit`, that should be scheduled at `now` in the device's time zone. */
export function planReminders(
  items: readonly InventoryItem[],
  settings: Pick<Settings, 'expiryReminders' | 'warrantyReminders'>,
  now: Date,
  limit: number,
): ReminderPlan {
  const today = toCalendarDate(now);
  const upcoming: Reminder[] = [];
  const overdue: Reminder[] = [];
  const remindersOfToday = toLocalDate(today, REMINDER_HOUR) > now ? upcoming : overdue;
  for (const reminder of items.flatMap(listItemReminders)) {
    if (!(reminder.kind === 'expiry' ? settings.expiryReminders : settings.warrantyReminders)) continue;
    if (reminder.triggerDate > today) upcoming.push(reminder);
    else if (reminder.triggerDate === today) remindersOfToday.push(reminder);
  }

  const days = groupByDay(upcoming);
  const groups =
    upcoming.length <= limit ? days.flat().map((reminder): ReminderGroup => [reminder]) : selectDays(days, limit);
  return {
    notifications: groups.map((reminders) => ({
      id: reminders.length === 1 ? getReminderId(reminders[0]) : getMergedId(reminders[0]),
      triggerTime: toLocalDate(reminders[0].triggerDate, REMINDER_HOUR).getTime(),
      reminders,
    })),
    overdueIds: new Set(overdue.flatMap((reminder) => [getReminderId(reminder), getMergedId(reminder)])),
  };
}
