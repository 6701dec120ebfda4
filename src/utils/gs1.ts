import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseBarcode as splitElementString } from 'gs1-barcode-parser-mod';
import { calendarDateSchema, type CalendarDate } from '../types/fields';

interface Gs1Data {
  /** 14 digits. The check digit is not verified. */
  gtin: string;
  expiryDate?: CalendarDate;
}

const APPLICATION_IDENTIFIERS = { gtin: '01', bestBefore: '15', expiry: '17' } as const;

/** ML Kit reports a leading FNC1 as a symbology identifier in GS1-128 and as a group separator in DataMatrix. */
const LEADING_FNC1_PATTERN = /^(\][A-Za-z]\d)?\x1d?/;

/** The GTIN, followed only by its key qualifiers: variant, batch, serial number or third-party serial number. */
const DIGITAL_LINK_PATH_PATTERN = /\/01\/(\d{8}|\d{12,14})(?:\/(?:22|10|21|235)\/[^/]+)*\/?$/;

/** Parses `YYMMDD`, in which day 00 is the last day of the month. The library's dates turn 30 February into March. */
function parseGs1Date(value: string | null | undefined): CalendarDate | undefined {
  const [, year, month, day] = /^(\d\d)(\d\d)(\d\d)$/.exec(value ?? '') ?? [];
  if (day === undefined) return undefined;
  const dayOfMonth = day === '00' ? getDaysInMonth(new Date(2000 + Number(year), Number(month) - 1)) : day;
  return calendarDateSchema.safeParse(`20${year}-${month}-${dayOfMonth}`).data;
}

function findExpiryDate(values: { get(identifier: string): string | null | undefined }): CalendarDate | undefined {
  const { expiry, bestBefore } = APPLICATION_IDENTIFIERS;
  return parseGs1Date(values.get(expiry)) ?? parseGs1Date(values.get(bestBefore));
}

function parseElementString(text: string): Gs1Data | undefined {
  const { parsedCodeItems } = splitElementString(text.replace(LEADING_FNC1_PATTERN, ''));
  const values = new Map(parsedCodeItems.map(({ ai, raw }) => [ai, raw]));
  const gtin = values.get(APPLICATION_IDENTIFIERS.gtin);
  return gtin && /^\d{14}$/.test(gtin) ? { gtin, expiryDate: findExpiryDate(values) } : undefined;
}

function parseDigitalLink(text: string): Gs1Data | undefined {
  const { pathname, searchParams } = new URL(text);
  const gtin = DIGITAL_LINK_PATH_PATTERN.exec(pathname)?.[1];
  return gtin ? { gtin: gtin.padStart(14, '0'), expiryDate: findExpiryDate(searchParams) } : undefined;
}

/** Parses a GS1 element string or Digital Link. Returns `undefined` for any other `text`, and for one without a GTIN. */
export function parseGs1(text: string): Gs1Data | undefined {
  try {
    return /^https?:\/\//i.test(text) ? parseDigitalLink(text) : parseElementString(text);
  } catch {
    return undefined;
  }
}
