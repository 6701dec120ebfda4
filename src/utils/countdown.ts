import type { CalendarDate } from '../types/fields';
import { countDaysUntil, countMonthsUntil } from './calendarDate';

export type CountdownKind = 'expiry' | 'warranty';

/** A date at most this many days ahead is "soon". */
export const SOON_DAY_COUNTS: Record<CountdownKind, number> = { expiry: 7, warranty: 30 };

type Countdown = { unit: 'past' | 'today' | 'tomorrow' } | { unit: 'days' | 'months' | 'years'; count: number };

/** Months and years are rounded down, so a countdown never shows more time than is left. */
export function getCountdown(date: CalendarDate, today: CalendarDate): Countdown {
  if (date < today) return { unit: 'past' };
  const dayCount = countDaysUntil(date, today);
  if (dayCount <= 1) return { unit: dayCount === 0 ? 'today' : 'tomorrow' };
  const monthCount = countMonthsUntil(date, today);
  if (monthCount < 2) return { unit: 'days', count: dayCount };
  const isShownInYears = monthCount % 12 === 0 || monthCount > 36;
  return isShownInYears ? { unit: 'years', count: Math.floor(monthCount / 12) } : { unit: 'months', count: monthCount };
}
