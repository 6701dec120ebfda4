import { z } from 'zod';
import { barcodeSchema, idSchema, timestampSchema } from './fields';
import { PROFILES, SCORE_LEVELS } from './score';

export const scanEntrySchema = z.object({
  id: idSchema,
  barcode: barcodeSchema,
  scannedAt: timestampSchema,
  profileAtScan: z.enum(PROFILES),
  /** The score under `profileAtScan`. Screens display the score under the current profile instead. */
  score: z.int().min(0).max(100).optional(),
  level: z.enum(SCORE_LEVELS),
});
export type ScanEntry = z.infer<typeof scanEntrySchema>;
