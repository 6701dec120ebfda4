/** Whitespace, hyphens, dashes and the invisible marks that pasted text carries. */
const SEPARATORS = /[\s\u00ad\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2060-\u2069\u2212-]/g;

export function removeBarcodeSeparators(input: string): string {
  return input.normalize('NFKC').replace(SEPARATORS, '');
}

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits].reverse().reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);
  return weightedSum % 10 === 0;
}

/** The form under which the databases store a GTIN: 8, 13 or 14 digits. */
function padToKey(digits: string): string {
  const significantDigits = digits.replace(/^0+/, '');
  return significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, '0');
}

/** Converts 8 UPC-E digits to 12 UPC-A digits. The seventh digit selects the position of the suppressed zeros. */
function expandUpcE(upcE: string): string {
  const selector = Number(upcE[6]);
  if (selector <= 2) return `${upcE.slice(0, 3)}${selector}0000${upcE.slice(3, 6)}${upcE[7]}`;
  if (selector <= 4) return `${upcE.slice(0, selector + 1)}00000${upcE.slice(selector + 1, 6)}${upcE[7]}`;
  return `${upcE.slice(0, 6)}0000${upcE.slice(6)}`;
}

/** The UPC-E form of the product key `barcode`, if it has one. */
export function compressToUpcE(barcode: string): string | undefined {
  if (barcode.length !== 13 || !barcode.includes('0000', 5) || !/^0[01]/.test(barcode)) return undefined;
  const upcA = barcode.slice(1);
  return [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA[3]}${upcA[11]}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3${upcA[11]}`,
    `${upcA.slice(0, 5)}${upcA[10]}4${upcA[11]}`,
    `${upcA.slice(0, 6)}${upcA.slice(10)}`,
  ].find((upcE) => expandUpcE(upcE) === upcA);
}

function isUpcE(digits: string, format: string | undefined): boolean {
  if (format === 'ean8' || !/^[01]\d{7}$/.test(digits)) return false;
  const upcA = expandUpcE(digits);
  if (!hasValidCheckDigit(upcA)) return false;
  if (format === 'upc_e' || !hasValidCheckDigit(digits)) return true;
  // Valid in both symbologies. Manufacturers' UPC-E codes start with 01 to 09; EAN-8 is the usual owner of 00 and 1.
  return /^0[1-9]/.test(digits) && compressToUpcE(`0${upcA}`) === digits;
}

/**
 * Returns the product key for a typed or scanned code, or `undefined` when its length or check digit is invalid.
 * `format` is the symbology as expo-camera names it; it decides between EAN-8 and UPC-E for 8 digits.
 */
export function parseBarcode(input: string, format?: string): string | undefined {
  const digits = removeBarcodeSeparators(input);
  if (!/^\d{8,14}$/.test(digits) || Number(digits) === 0) return undefined;
  if (isUpcE(digits, format)) return padToKey(expandUpcE(digits));
  return hasValidCheckDigit(digits) ? padToKey(digits) : undefined;
}

/** The product key `barcode` as packs print it: a UPC-A code has 12 digits. */
export function formatBarcode(barcode: string): string {
  return barcode.length === 13 && barcode.startsWith('0') ? barcode.slice(1) : barcode;
}

/** True for a product key in a GS1 restricted circulation range, which each shop assigns by itself. */
export function isInStoreBarcode(barcode: string): boolean {
  return /^(2\d{12}|0[24]\d{11}|[02]\d{7})$/.test(barcode);
}
