import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_QUANTITY } from '../config/limits';
import type { CalendarDate } from '../types/fields';
import { DEFAULT_UNIT } from '../types/inventoryItem';
import type { ShoppingLine } from '../types/shoppingLine';
import { hasExpiredStock } from './inventoryFilters';
import { foldName, type InventoryGroup } from './inventoryGroups';

/** One line of the shopping list: a product that needs restocking, a typed line, or both. */
export interface ShoppingEntry {
  key: string;
  name: string;
  unit: string;
  /** How many to buy. */
  count: number;
  /** Absent when the line is only typed. */
  reason?: 'low' | 'finished' | 'expired';
  group?: InventoryGroup;
  line?: ShoppingLine;
}

/** The number of packs that lifts the unexpired stock above the threshold, or above 0 when there is none. */
export function getShortfall(group: InventoryGroup, today: CalendarDate): number {
  const usableCount = hasExpiredStock(group, today)
    ? group.items.reduce(
        (sum, { expiryDate, quantity }) => (expiryDate && expiryDate < today ? sum : sum + quantity),
        0,
      )
    : group.total;
  return Math.max(0, Math.min((group.threshold ?? 0) + 1, MAX_QUANTITY) - usableCount);
}

/** Whether `group` has an automatic line. A warranty marks a durable good, unless the user has set a threshold. */
export function needsRestock(group: InventoryGroup, today: CalendarDate): boolean {
  if (group.isRestockDismissed || getShortfall(group, today) === 0) return false;
  return group.threshold !== undefined || !group.items.some((item) => item.warrantyEndDate);
}

function getReason(group: InventoryGroup, today: CalendarDate): ShoppingEntry['reason'] {
  if (group.total === 0) return 'finished';
  return hasExpiredStock(group, today) ? 'expired' : 'low';
}

/** Lists typed lines, newest first, and then the products to restock. A typed line joins the product of that name. */
export function buildShoppingList(
  groups: readonly InventoryGroup[],
  lines: readonly ShoppingLine[],
  today: CalendarDate,
  getName: (group: InventoryGroup) => string,
): ShoppingEntry[] {
  const typedEntries = [...lines]
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .map((line): ShoppingEntry => ({
      key: line.id,
      name: line.text,
      unit: DEFAULT_UNIT,
      count: line.count ?? 1,
      line,
    }));
  const typedEntriesByName = new Map(typedEntries.map((entry) => [foldName(entry.name), entry]));
  const derivedEntries: ShoppingEntry[] = [];

  for (const group of groups) {
    const reason = needsRestock(group, today) ? getReason(group, today) : undefined;
    const typedEntry = lines.length > 0 ? typedEntriesByName.get(foldName(getName(group))) : undefined;
    if (!reason && !typedEntry) continue;
    const count = group.items[0].restockCount ?? Math.max(1, getShortfall(group, today));
    const fields = { name: getName(group), unit: group.unit, count, reason, group };
    if (typedEntry && !typedEntry.group) Object.assign(typedEntry, fields, { count: typedEntry.line?.count ?? count });
    else if (reason) derivedEntries.push({ key: group.key, ...fields });
  }
  return [...typedEntries, ...derivedEntries];
}

type LineError = 'empty' | 'tooLong' | 'duplicate';
type LineResult = { kind: 'valid'; text: string } | { kind: 'invalid'; error: LineError };

export function parseLineText(input: string, entries: readonly ShoppingEntry[]): LineResult {
  const result = z
    .string()
    .trim()
    .min(1, 'empty' satisfies LineError)
    .max(MAX_NAME_LENGTH, 'tooLong' satisfies LineError)
    .refine(
      (text) => !entries.map(({ name }) => foldName(name)).includes(foldName(text)),
      'duplicate' satisfies LineError,
    )
    .safeParse(input);
  return result.success
    ? { kind: 'valid', text: result.data }
    : { kind: 'invalid', error: result.error.issues[0]?.message as LineError };
}
