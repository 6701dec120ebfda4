import { z } from 'zod';
import { MAX_QUANTITY, MAX_REMINDER_LEAD_DAYS } from '../config/limits';
import { barcodeSchema, calendarDateSchema, idSchema, timestampSchema } from './fields';

/** The units that the form offers: no weights or volumes, since a scan counts one. A stored `unit` can be any text. */
export const UNITS = ['pcs', 'pack', 'bottle', 'can', 'jar', 'box', 'bag', 'roll'] as const;
export type Unit = (typeof UNITS)[number];
export const DEFAULT_UNIT: Unit = 'pcs';

const quantitySchema = z.int().min(0).max(MAX_QUANTITY);

/** The last version of an item whose packs were used up or moved to another item. */
const tombstoneSchema = z.object({ id: idSchema, updatedAt: timestampSchema });
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** Packs of one product that share their dates. Several items of one product form an inventory group. */
export const inventoryItemSchema = z.object({
  id: idSchema,
  barcode: barcodeSchema.optional(),
  /** Empty when the item follows the name of the product with the same `barcode`. */
  name: z.string(),
  quantity: quantitySchema,
  unit: z.string(),
  lowStockThreshold: quantitySchema.optional(),
  /** How many the user last chose to buy on the shopping list. */
  restockCount: quantitySchema.min(1).optional(),
  /** True from the removal of the product's automatic shopping line until its stock is sufficient again. */
  isRestockDismissed: z.boolean().optional(),
  expiryDate: calendarDateSchema.optional(),
  warrantyEndDate: calendarDateSchema.optional(),
  reminderLeadDays: z.int().min(0).max(MAX_REMINDER_LEAD_DAYS),
  notes: z.string().optional(),
  notificationIds: z.array(z.string()),
  lowStockNotified: z.boolean(),
  /** True while a product created without the form has only been added to: undoing every addition then removes it. */
  isProvisional: z.boolean().optional(),
  /** Removed items of the same product, whose packs a merged backup must not add again. */
  tombstones: z.array(tombstoneSchema).optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

/** The fields that the Inventory Item form saves. */
export type ItemDraft = Pick<
  InventoryItem,
  | 'barcode'
  | 'name'
  | 'quantity'
  | 'unit'
  | 'lowStockThreshold'
  | 'expiryDate'
  | 'warrantyEndDate'
  | 'reminderLeadDays'
  | 'notes'
>;

/** A change of quantity, with enough of its item to revert it after the item has been removed. */
export const packChangeSchema = inventoryItemSchema.pick({ expiryDate: true, reminderLeadDays: true }).extend({
  groupKey: z.string(),
  itemId: idSchema,
  /** Positive for added packs, negative for consumed packs. */
  delta: z.int().min(-MAX_QUANTITY).max(MAX_QUANTITY),
});
export type PackChange = z.infer<typeof packChangeSchema>;
