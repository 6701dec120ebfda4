import type { TFunction } from 'i18next';
import type { CalendarDate } from '../types/fields';
import { UNITS, type InventoryItem, type Unit } from '../types/inventoryItem';
import type { InterfaceLanguage } from '../types/language';
import { getCountdown, type CountdownKind } from '../utils/countdown';
import { getFormatters } from './formatters';

function isKnownUnit(unit: string): unit is Unit {
  return UNITS.some((knownUnit) => knownUnit === unit);
}

export function getUnitName(unit: string, t: TFunction): string {
  return isKnownUnit(unit) ? t(`inventory.units.${unit}`) : unit;
}

/** For example "3 packs". */
export function describeQuantity(count: number, unit: string, t: TFunction): string {
  return isKnownUnit(unit) ? t(`inventory.quantity.${unit}`, { count }) : `${count} ${unit}`.trim();
}

/** For example "3 packs · 23 Mar 2027" or "1 piece · warranty until 2 Jan 2029". */
export function describePack(
  { quantity: count, unit, expiryDate, warrantyEndDate }: InventoryItem,
  language: InterfaceLanguage,
  t: TFunction,
): string {
  const quantity = describeQuantity(count, unit, t);
  const { formatDate } = getFormatters(language);
  const date = expiryDate && formatDate(expiryDate);
  if (!warrantyEndDate) return t(date ? 'inventory.datedPack' : 'inventory.undatedPack', { quantity, date });
  const warrantyDate = formatDate(warrantyEndDate);
  return t(date ? 'inventory.datedWarrantyPack' : 'inventory.warrantyPack', { quantity, date, warrantyDate });
}

export function describeCountdown(kind: CountdownKind, date: CalendarDate, today: CalendarDate, t: TFunction): string {
  const countdown = getCountdown(date, today);
  return 'count' in countdown
    ? t(`inventory.${kind}.${countdown.unit}`, { count: countdown.count })
    : t(`inventory.${kind}.${countdown.unit}`);
}
