import type { PackCode } from '../types/packCode';
import { parseBarcode } from './barcode';

const RETAIL_FORMATS = new Set(['ean13', 'ean8', 'upc_a', 'upc_e']);

/** Interprets a decoded symbol; `format` is expo-camera's name for it. `undefined` when it identifies no product. */
export function parsePackCode(text: string, format: string): PackCode | undefined {
  const barcode = RETAIL_FORMATS.has(format) ? parseBarcode(text, format) : undefined;
  return barcode ? { barcode } : undefined;
}
