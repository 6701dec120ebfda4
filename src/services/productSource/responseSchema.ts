import { z } from 'zod';
import { LABEL_LANGUAGES } from '../../types/language';
import { fetchedProductSchema } from '../../types/product';
import { cleanText, separateListLines } from './cleanText';

const PUNCTUATION_ONLY = /^[ .,;:?!*/()–—-]*$/;

/** Plain text; `undefined` for an absent, null, blank or placeholder value. */
const textSchema = z
  .string()
  .transform(cleanText)
  .refine((text) => !PUNCTUATION_ONLY.test(text))
  .optional()
  .catch(undefined);

/** The schemas of the fields that also exist with a language suffix. */
export const TRANSLATED_FIELD_SCHEMAS = {
  product_name: textSchema,
  ingredients_text: z.preprocess((value) => (typeof value === 'string' ? separateListLines(value) : value), textSchema),
};

const numericStringSchema = z
  .string()
  .trim()
  .regex(/^(\d+(\.\d*|,\d\d?)?|\.\d+)(e[+-]?\d+)?$/i)
  .transform((text) => Number(text.replace(',', '.')));

/** A finite, non-negative number, which older records hold as a string; `undefined` for anything else. */
export const numberSchema = z
  .union([z.number(), numericStringSchema])
  .pipe(z.number().nonnegative())
  .optional()
  .catch(undefined);

const tagsSchema = z
  .array(z.string().catch(''))
  .transform((tags) => [...new Set(tags)].filter(Boolean))
  .catch(() => []);

const { imageUrl, nutriScoreGrade, novaGroup } = fetchedProductSchema.shape;

/** An invalid field becomes an absent field, so that it cannot hide the rest of the record. */
const recordSchema = z.looseObject({
  product_name: TRANSLATED_FIELD_SCHEMAS.product_name,
  brands: textSchema,
  image_url: imageUrl,
  ingredients_text: TRANSLATED_FIELD_SCHEMAS.ingredients_text,
  additives_tags: tagsSchema,
  nutriments: z.record(z.string(), z.unknown()).catch(() => ({})),
  categories_tags: tagsSchema,
  image_front_small_url: imageUrl,
  ingredients_tags: tagsSchema,
  allergens_tags: tagsSchema,
  traces_tags: tagsSchema,
  lang: z
    .string()
    .regex(/^[a-z]{2}$/)
    .optional()
    .catch(undefined),
  nutrition_data_per: z.enum(['100g', '100ml']).catch('100g'),
  nutriscore_grade: nutriScoreGrade.catch(undefined),
  nova_group: numberSchema.pipe(novaGroup).catch(undefined),
});
export type DatabaseRecord = z.infer<typeof recordSchema>;

/** The body of `GET /api/v2/product/{barcode}.json`. */
export const responseSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal(0) }),
  z.object({ status: z.literal(1), product: recordSchema }),
]);

/** Identical for every user: all translations are requested, whatever the language setting. */
export const REQUESTED_FIELDS = [
  'code',
  ...Object.keys(recordSchema.shape),
  ...LABEL_LANGUAGES.flatMap((language) => [`product_name_${language}`, `ingredients_text_${language}`]),
];
