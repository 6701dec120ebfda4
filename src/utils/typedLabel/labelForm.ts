import { z } from 'zod';
import { MAX_TYPED_INGREDIENTS_LENGTH } from '../../config/limits';
import {
  NUTRIMENT_KEYS,
  type NutrimentKey,
  type Nutriments,
  type NutritionBasis,
  type UserLabel,
} from '../../types/product';
import { formatAmountInput, parseAmount, type AmountError, type AmountUnit } from './parseAmount';

type LabelField = NutrimentKey | 'ingredientsText';

export type LabelFormValues = Record<LabelField, string> & { nutritionBasis: NutritionBasis };

type LabelError =
  AmountError | 'tooManyGrams' | 'tooMuchEnergy' | 'exceedsFat' | 'exceedsTotal' | 'tooLong' | 'noIngredients';

export type LabelErrors = Partial<Record<LabelField, LabelError>>;

/** `label` is `undefined` when every field is empty. */
type ParsedLabelForm = { kind: 'valid'; label: UserLabel | undefined } | { kind: 'invalid'; errors: LabelErrors };

/** Pure fat has 900 kcal per 100 g. */
export const MAX_AMOUNTS: Record<AmountUnit, number> = { g: 100, kcal: 900 };

/** Packs round each value, so that a correct sum can slightly exceed 100 g. */
const MAX_TOTAL_GRAMS = 105;
/** The nutrients that do not include one another. */
const SUMMED_KEYS = ['fat', 'sugars', 'salt', 'protein', 'fibre'] as const;

const LETTER = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i;

export function getNutrimentUnit(key: NutrimentKey): AmountUnit {
  return key === 'energyKcal' ? 'kcal' : 'g';
}

function mapNutrimentKeys<Value>(getValue: (key: NutrimentKey) => Value): Record<NutrimentKey, Value> {
  return Object.fromEntries(NUTRIMENT_KEYS.map((key) => [key, getValue(key)])) as Record<NutrimentKey, Value>;
}

function addError(context: z.RefinementCtx, error: LabelError, path: LabelField[] = []): void {
  context.addIssue({ code: 'custom', message: error, path });
}

function createAmountSchema(key: NutrimentKey): z.ZodType<number | undefined, string> {
  const unit = getNutrimentUnit(key);
  return z.string().transform((text, context) => {
    const amount = parseAmount(text, unit);
    if (amount.kind === 'invalid') addError(context, amount.error);
    if (amount.kind !== 'valid') return undefined;
    if (amount.value > MAX_AMOUNTS[unit]) addError(context, unit === 'g' ? 'tooManyGrams' : 'tooMuchEnergy');
    return amount.value;
  });
}

function checkConsistency(nutriments: Nutriments, context: z.RefinementCtx): void {
  const { fat = Infinity, satFat = 0 } = nutriments;
  if (satFat > fat) addError(context, 'exceedsFat', ['satFat']);

  const getGrams = (key: NutrimentKey): number => nutriments[key] ?? 0;
  if (SUMMED_KEYS.reduce((total, key) => total + getGrams(key), 0) > MAX_TOTAL_GRAMS) {
    const largestKey = SUMMED_KEYS.reduce((first, second) => (getGrams(second) > getGrams(first) ? second : first));
    addError(context, 'exceedsTotal', [largestKey]);
  }
}

const labelFormSchema = z.lazy(() =>
  z
    .object({
      ingredientsText: z
        .string()
        .trim()
        .max(MAX_TYPED_INGREDIENTS_LENGTH, 'tooLong' satisfies LabelError)
        .refine((text) => text === '' || LETTER.test(text), 'noIngredients' satisfies LabelError),
      ...mapNutrimentKeys(createAmountSchema),
    })
    .superRefine(checkConsistency),
);

/** An empty field leaves no key in the label, because a key holding `undefined` would mask the fetched value. */
export function parseLabelForm(values: LabelFormValues): ParsedLabelForm {
  const { data, error } = labelFormSchema.safeParse(values);
  if (error) {
    const errors: LabelErrors = {};
    for (const issue of error.issues) errors[issue.path[0] as LabelField] ??= issue.message as LabelError;
    return { kind: 'invalid', errors };
  }

  const typedKeys = NUTRIMENT_KEYS.filter((key) => data[key] !== undefined);
  if (typedKeys.length === 0 && data.ingredientsText === '') return { kind: 'valid', label: undefined };

  const label: UserLabel = { nutriments: Object.fromEntries(typedKeys.map((key) => [key, data[key]])) };
  if (data.ingredientsText !== '') label.ingredientsText = data.ingredientsText;
  if (typedKeys.length > 0) label.nutritionBasis = values.nutritionBasis;
  return { kind: 'valid', label };
}

export function createLabelFormValues(
  label: UserLabel | undefined,
  nutritionBasis: NutritionBasis,
  decimalSeparator: string,
): LabelFormValues {
  return {
    ingredientsText: label?.ingredientsText ?? '',
    nutritionBasis,
    ...mapNutrimentKeys((key) => {
      const value = label?.nutriments[key];
      return value === undefined ? '' : formatAmountInput(value, decimalSeparator);
    }),
  };
}
