import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import type { CalendarDate } from '../types/fields';

/** A typed year outside this range is a mistake, such as 0027 for 2027. */
export const TYPED_YEAR_RANGE = { min: 1990, max: 2099 };

/** No daylight saving transition skips or repeats this hour. */
const NOON_HOUR = 12;

/** The date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** The instant at which the device's clock shows `hour` on `date`. */
export function toLocalDate(date: CalendarDate, hour = NOON_HOUR): Date {
  return setHours(parseISO(date), hour);
}

/** Adds `duration`, which can be negative. A day that the resulting month lacks becomes that month's last day. */
export function addToCalendarDate(date: CalendarDate, duration: Duration): CalendarDate {
  return toCalendarDate(add(toLocalDate(date), duration));
}

/** Negative when `date` is before `today`. */
export function countDaysUntil(date: CalendarDate, today: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(date), toLocalDate(today));
}

/** Counts whole months only. */
export function countMonthsUntil(date: CalendarDate, today: CalendarDate): number {
  return differenceInMonths(toLocalDate(date), toLocalDate(today));
}

/** The instant whose UTC fields equal the fields of `instant` in the device's time zone. */
export function getLocalTimeAsUtc(instant: Date): Date {
  return new Date(instant.getTime() - instant.getTimezoneOffset() * 60_000);
}
