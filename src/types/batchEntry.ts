import { z } from 'zod';
import { barcodeSchema, idSchema, timestampSchema } from './fields';
import { packChangeSchema } from './inventoryItem';

export const SCAN_MODES = ['check', 'add', 'consume'] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

/** One read of the unfinished "Add to home" or "Use up" batch. */
export const batchEntrySchema = z.object({
  id: idSchema,
  barcode: barcodeSchema,
  mode: z.enum(SCAN_MODES).exclude(['check']),
  /** The change that the read made to the inventory. Absent when a consumed product was not at home. */
  change: packChangeSchema.optional(),
  createdAt: timestampSchema,
});
export type BatchEntry = z.infer<typeof batchEntrySchema>;
