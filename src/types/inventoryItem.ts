import { z } from 'zod';
import { MAX_QUANTITY, MAX_REMINDER_LEAD_DAYS } from '../config/limits';
import { barcodeSchema, calendarDateSchema, idSchema, timestampSchema } from './fields';

const quantitySchema = z.int().min(0).max(MAX_QUANTITY);

/** Packs of one product that share their dates. Several items of one product form an inventory group. */
export const inventoryItemSchema = z.object({
  id: idSchema,
  barcode: barcodeSchema.optional(),
  /** Empty when the item follows the name of the product with the same `barcode`. */
  name: z.string(),
  quantity: quantitySchema,
  unit: z.string(),
  lowStockThreshold: quantitySchema.optional(),
  expiryDate: calendarDateSchema.optional(),
  warrantyEndDate: calendarDateSchema.optional(),
  reminderLeadDays: z.int().min(0).max(MAX_REMINDER_LEAD_DAYS),
  notes: z.string().optional(),
  notificationIds: z.array(z.string()),
  lowStockNotified: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type InventoryItem = z.infer<typeof inventoryItemSchema>;
