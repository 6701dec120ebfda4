import type { InterfaceLanguage } from '../types/language';
import type { NutrimentKey } from '../types/product';
import { getNutrimentUnit } from '../utils/typedLabel/labelForm';
import { getFormatters } from './formatters';

/** The smallest amount that `formatNumber` does not round to zero. */
const MIN_DISPLAYED_AMOUNT = 0.01;

export function formatNutriment(key: NutrimentKey, amount: number, language: InterfaceLanguage): string {
  const { formatNumber } = getFormatters(language);
  const unit = getNutrimentUnit(key);
  if (amount > 0 && amount < MIN_DISPLAYED_AMOUNT) return `<${formatNumber(MIN_DISPLAYED_AMOUNT)} ${unit}`;
  return `${formatNumber(unit === 'kcal' ? Math.round(amount * 10) / 10 : amount)} ${unit}`;
}
