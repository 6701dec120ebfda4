/** Restricted-circulation prefixes 02 (UPC-A) and 20 to 29, five item digits, then the weight or price. */
const WEIGHED_LABEL = /^((?:02|2\d)\d{5})\d{6}$/;

/** The digits that all packs of one weighed item share; `undefined` when `barcode` is not a weighed label. */
export function getWeighedItemCode(barcode: string): string | undefined {
  return WEIGHED_LABEL.exec(barcode.padStart(13, '0'))?.[1];
}
