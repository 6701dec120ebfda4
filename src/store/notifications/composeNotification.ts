import { getLanguage, i18n } from '../../i18n';
import { getFormatters } from '../../i18n/formatters';
import { describeQuantity } from '../../i18n/inventoryText';
import type { PlannedNotification, Reminder } from '../../reminders/planReminders';
import type { InventoryItem } from '../../types/inventoryItem';
import type { LocalNotification, ScheduledNotification } from '../../types/notificationScheduler';
import { getItemName, type InventoryGroup } from '../../utils/inventoryGroups';
import { selectProduct } from '../products/productsSlice';
import type { RootState } from '../rootReducer';

/** About the height of an expanded notification. */
const MAX_LINE_COUNT = 8;

function selectName(state: RootState, item: Pick<InventoryItem, 'barcode' | 'name'>): string {
  return getItemName(item, selectProduct(state, item.barcode), getLanguage());
}

function formatLines<Entry>(entries: Entry[], formatEntry: (entry: Entry) => string): string {
  if (entries.length <= MAX_LINE_COUNT) return entries.map(formatEntry).join('\n');
  const lines = entries.slice(0, MAX_LINE_COUNT - 1).map(formatEntry);
  return [...lines, i18n.t('reminders.more', { count: entries.length - lines.length })].join('\n');
}

function describeReminder(state: RootState, { kind, item, leadDays }: Reminder): string {
  const name = selectName(state, item);
  return leadDays === 0
    ? i18n.t(`reminders.${kind}.today`, { name })
    : i18n.t(`reminders.${kind}.ahead`, { name, count: leadDays });
}

/** Orders warranties first and then the nearest due dates, so that truncation removes them last. */
function compareReminders(first: Reminder, second: Reminder): number {
  return Number(first.kind === 'expiry') - Number(second.kind === 'expiry') || first.leadDays - second.leadDays;
}

export function composeReminder(
  state: RootState,
  { id, triggerTime, reminders }: PlannedNotification,
): ScheduledNotification {
  if (reminders.length > 1) {
    return {
      id,
      triggerTime,
      title: i18n.t('reminders.mergedTitle', { count: reminders.length }),
      body: formatLines([...reminders].sort(compareReminders), (reminder) => describeReminder(state, reminder)),
    };
  }
  const [reminder] = reminders;
  const date = getFormatters(getLanguage()).formatDate(reminder.dueDate);
  return {
    id,
    triggerTime,
    itemId: reminder.item.id,
    title: describeReminder(state, reminder),
    body: i18n.t(`reminders.${reminder.kind}.body`, { date }),
  };
}

/** Composes one alert for all of `groups`, which must not be empty. */
export function composeLowStockAlert(state: RootState, groups: InventoryGroup[]): LocalNotification {
  const group = groups[0]!;
  // The last item is consumed last, so it is the most likely to exist when the alert is tapped.
  const itemId = group.items.at(-1)!.id;
  const id = `lowStock:${itemId}`;
  if (groups.length > 1) {
    return {
      id,
      title: i18n.t('reminders.lowStock.mergedTitle', { count: groups.length }),
      body: formatLines(groups, (lowGroup) => selectName(state, lowGroup)),
    };
  }
  return {
    id,
    itemId,
    title: i18n.t('reminders.lowStock.title', { name: selectName(state, group) }),
    body: i18n.t('reminders.lowStock.body', { quantity: describeQuantity(group.total, group.unit, i18n.t) }),
  };
}
