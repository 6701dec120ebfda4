import { unparse } from 'papaparse';

export type CsvRow = (string | number | undefined)[];

/** Excel reads a file without it in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that a spreadsheet would evaluate as a formula, or convert to a number or a date (a barcode, "007", "1/2"),
 * except an ISO date. papaparse prefixes a match with an apostrophe. Its default pattern misses multi-line formulas.
 */
const CONVERTIBLE_TEXT = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]|^(?!\d{4}-\d\d-\d\d( \d\d:\d\d)?$)\d[\d\s.,:/%eE+-]*$/;

/** `regionTag` is a BCP 47 tag. Where it uses a decimal comma, spreadsheets expect semicolons between fields. */
export function formatCsv(rows: CsvRow[], regionTag: string | undefined): string {
  const delimiter = (0.5).toLocaleString(regionTag).includes(',') ? ';' : ',';
  const quotes = (value: unknown): boolean => typeof value === 'string';
  return `${BYTE_ORDER_MARK}${unparse(rows, { delimiter, quotes, escapeFormulae: CONVERTIBLE_TEXT })}\r\n`;
}
