import { z } from 'zod';
import {
  DEFAULT_REMINDER_LEAD_DAYS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
  MAX_REMINDER_LEAD_DAYS,
} from '../config/limits';
import { calendarDateSchema } from '../types/fields';
import { DEFAULT_UNIT, type InventoryItem, type ItemDraft } from '../types/inventoryItem';
import { TYPED_YEAR_RANGE } from './calendarDate';
import type { InventoryGroup } from './inventoryGroups';
import { AMBIGUOUS_NUMBER } from './typedLabel/parseAmount';

/** The value of a date field that holds a partly typed date. */
export const INVALID_DATE_INPUT = 'invalid';

/** Digits, optionally with spaces between thousands or a zero fraction: "12", "1 000", "2,0". */
const WHOLE_NUMBER = /^(\d+|\d{1,3}(\s\d{3})+)([.,]0{1,2})?$/;

type ErrorCode = 'nameRequired' | 'tooLong' | 'wholeNumber' | 'ambiguousNumber' | 'date';

function createIntegerField(max: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine((text) => !AMBIGUOUS_NUMBER.test(text), 'ambiguousNumber' satisfies ErrorCode)
    .regex(WHOLE_NUMBER, 'wholeNumber' satisfies ErrorCode)
    .transform((text) => Number.parseInt(text.replace(/\s/g, ''), 10))
    .refine((value) => value <= max, 'wholeNumber' satisfies ErrorCode);
}

function allowBlank<Output>(field: z.ZodType<Output, string>): z.ZodType<Output | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(field.optional());
}

const dateField = allowBlank(
  z.string().refine((text) => calendarDateSchema.safeParse(text).success, 'date' satisfies ErrorCode),
);

const productItemSchema = z.object({
  name: z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, 'tooLong' satisfies ErrorCode),
  quantity: createIntegerField(MAX_QUANTITY),
  unit: z.string(),
  lowStockThreshold: allowBlank(createIntegerField(MAX_QUANTITY)),
  expiryDate: dateField,
  warrantyEndDate: dateField,
  reminderLeadDays: createIntegerField(MAX_REMINDER_LEAD_DAYS),
  notes: allowBlank(z.string().max(MAX_NOTES_LENGTH, 'tooLong' satisfies ErrorCode)),
});

const manualItemSchema = productItemSchema.extend({
  name: productItemSchema.shape.name.min(1, 'nameRequired' satisfies ErrorCode),
});

export type ItemFormValues = z.input<typeof productItemSchema>;
export type ItemFormField = keyof ItemFormValues;

interface FieldError {
  code: ErrorCode;
  min: number;
  max: number;
}

type ItemFormResult = { kind: 'valid'; draft: ItemDraft } | { kind: 'invalid'; errors: Map<ItemFormField, FieldError> };

/** The ranges that error messages name. */
const FIELD_RANGES: Record<Exclude<ItemFormField, 'unit'>, Omit<FieldError, 'code'>> = {
  name: { min: 1, max: MAX_NAME_LENGTH },
  quantity: { min: 0, max: MAX_QUANTITY },
  lowStockThreshold: { min: 0, max: MAX_QUANTITY },
  expiryDate: TYPED_YEAR_RANGE,
  warrantyEndDate: TYPED_YEAR_RANGE,
  reminderLeadDays: { min: 0, max: MAX_REMINDER_LEAD_DAYS },
  notes: { min: 0, max: MAX_NOTES_LENGTH },
};

/** What the form was opened with. `item` is absent for a new item, and `group` for a new product. */
export interface ItemFormSource {
  item?: InventoryItem;
  group?: InventoryGroup;
  barcode?: string;
  productName?: string;
  /** The date that the scanned code carries, for a new item. */
  expiryDate?: string;
}

export function getInitialValues({ item, group, productName, expiryDate }: ItemFormSource): ItemFormValues {
  return {
    name: group?.name || (productName ?? ''),
    quantity: String(item?.quantity ?? 1),
    unit: group?.unit ?? DEFAULT_UNIT,
    lowStockThreshold: String(group?.threshold ?? ''),
    expiryDate: (item ? item.expiryDate : expiryDate) ?? '',
    warrantyEndDate: item?.warrantyEndDate ?? '',
    reminderLeadDays: String((item ?? group?.items[0])?.reminderLeadDays ?? DEFAULT_REMINDER_LEAD_DAYS),
    notes: item?.notes ?? '',
  };
}

/** Overlays `edits`. Restocking a finished item empties the expiry date, which belonged to the used-up pack. */
export function applyEdits(initialValues: ItemFormValues, edits: Partial<ItemFormValues>): ItemFormValues {
  const isRestocked = initialValues.quantity === '0' && (edits.quantity ?? '0') !== '0';
  return { ...initialValues, ...(isRestocked && { expiryDate: '' }), ...edits };
}

export function parseItemForm(values: ItemFormValues, { group, barcode, productName }: ItemFormSource): ItemFormResult {
  const followsProductName = !group?.name && values.name.trim() === productName?.trim();
  const schema = barcode === undefined ? manualItemSchema : productItemSchema;
  const result = schema.safeParse(followsProductName ? { ...values, name: '' } : values);
  if (result.success) return { kind: 'valid', draft: { ...result.data, barcode } };

  const errors = new Map<ItemFormField, FieldError>();
  for (const { path, message } of result.error.issues) {
    const field = path[0] as keyof typeof FIELD_RANGES;
    if (!errors.has(field)) errors.set(field, { code: message as ErrorCode, ...FIELD_RANGES[field] });
  }
  return { kind: 'invalid', errors };
}
