import { z } from 'zod';
import { barcodeSchema, idSchema, timestampSchema } from './fields';

/** One read of the unfinished "Add to home" or "Use up" batch. */
export const batchEntrySchema = z.object({
  id: idSchema,
  barcode: barcodeSchema,
  mode: z.enum(['add', 'consume']),
  createdAt: timestampSchema,
});
export type BatchEntry = z.infer<typeof batchEntrySchema>;
