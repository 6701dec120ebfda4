import type { PackCode } from '../types/packCode';
import { parseBarcode } from './barcode';
import { parseGs1 } from './gs1';

const RETAIL_FORMATS = new Set(['ean13', 'ean8', 'upc_a', 'upc_e']);

/** Interprets a decoded symbol; `format` is expo-camera's name for it. `undefined` when it identifies no product. */
export function parsePackCode(text: string, format: string): PackCode | undefined {
  const data = RETAIL_FORMATS.has(format) ? { gtin: text } : parseGs1(text);
  const barcode = data && parseBarcode(data.gtin, format);
  return barcode ? { barcode, expiryDate: data.expiryDate } : undefined;
}
