import { parseISO } from 'date-fns/parseISO';
import type { InterfaceLanguage } from '../types/language';
import { getLocalTimeAsUtc } from '../utils/calendarDate';

interface Formatters {
  /** Formats a calendar date, or the local date of a timestamp: "23 Mar 2027". */
  formatDate(isoValue: string): string;
  formatDateTime(timestamp: string): string;
  /** Formats with at most two fraction digits. */
  formatNumber(value: number): string;
}

/** Smaller integers have no separator: texts quote them as input limits, and the quantity field rejects "9,999". */
const MIN_GROUPED_INTEGER = 10_000;

const formattersByLanguage = new Map<InterfaceLanguage, Formatters>();

function createFormatters(language: InterfaceLanguage): Formatters {
  const locale = language === 'en' ? 'en-GB' : language;
  // A month name keeps the date unambiguous in every region.
  const dateOptions: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' };
  const dateFormat = new Intl.DateTimeFormat(locale, { ...dateOptions, timeZone: 'UTC' });
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...dateOptions,
    hour: '2-digit',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  // A cached `Intl.DateTimeFormat` keeps the time zone it was built in, so the current offset is applied per call.
  return {
    formatDate: (isoValue) => dateFormat.format(getLocalTimeAsUtc(parseISO(isoValue))),
    formatDateTime: (timestamp) => dateTimeFormat.format(getLocalTimeAsUtc(parseISO(timestamp))),
    formatNumber: (value) =>
      Number.isInteger(value) && Math.abs(value) < MIN_GROUPED_INTEGER ? String(value) : numberFormat.format(value),
  };
}

export function getFormatters(language: InterfaceLanguage): Formatters {
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}
