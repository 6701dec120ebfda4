import { z } from 'zod';
import { batchEntrySchema } from '../../types/batchEntry';
import { inventoryItemSchema } from '../../types/inventoryItem';
import { productSchema } from '../../types/product';
import { scanEntrySchema } from '../../types/scanEntry';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../types/settings';
import { shoppingLineSchema } from '../../types/shoppingLine';
import type { CollectionName, StoredRecord } from './collections';
import { migrateRecord } from './migrations';

const RECORD_SCHEMAS: Record<CollectionName, z.ZodType<StoredRecord>> = {
  products: productSchema,
  scans: scanEntrySchema,
  inventory: inventoryItemSchema,
  shoppingLines: shoppingLineSchema,
  batch: batchEntrySchema,
};

/** The field that every stored value and every backup file has, in every format version. */
export const versionedSchema = z.object({ formatVersion: z.int().positive() });

/** Returns `undefined` when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Migrates and validates one record; returns `undefined` when it is invalid. */
export function parseRecord(name: CollectionName, input: unknown, formatVersion: number): StoredRecord | undefined {
  const { data } = RECORD_SCHEMAS[name].safeParse(migrateRecord(name, input, formatVersion));
  // Immer does not descend into a frozen record, so the first change after a load does not traverse every record.
  return data && Object.freeze(data);
}

/** Validates field by field and list element by list element, so that one invalid value drops no allergen. */
export function parseSettings(input: unknown, formatVersion: number): { settings: Settings; isIntact: boolean } {
  const migrated = migrateRecord('settings', input, formatVersion);
  const { data } = settingsSchema.safeParse(migrated);
  if (data) return { settings: data, isIntact: true };

  const fields = z.record(z.string(), z.unknown()).catch({}).parse(migrated);
  const validFields = Object.entries<z.ZodType>(settingsSchema.shape).flatMap(([key, schema]) => {
    const field = fields[key];
    const result = schema.safeParse(
      Array.isArray(field) ? field.filter((element) => schema.safeParse([element]).success) : field,
    );
    return result.data === undefined ? [] : [[key, result.data]];
  });
  return { settings: { ...DEFAULT_SETTINGS, ...Object.fromEntries(validFields) }, isIntact: false };
}
