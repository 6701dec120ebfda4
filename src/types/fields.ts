import { z } from 'zod';

/** A normalised product key: 8 to 14 digits. */
export const barcodeSchema = z.string().regex(/^\d{8,14}$/);

export const idSchema = z.string().min(1).max(64);

/** An instant in UTC, as produced by `Date.prototype.toISOString`. */
export const timestampSchema = z.iso.datetime();

/** A date without a time or a time zone: `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;
