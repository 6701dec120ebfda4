import type { CalendarDate } from './fields';

/** The data that one code on a pack carries. */
export interface PackCode {
  /** The normalised product key. */
  barcode: string;
  /** The GS1 expiry date (17), else the best-before date (15). */
  expiryDate?: CalendarDate;
}
