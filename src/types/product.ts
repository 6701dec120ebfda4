import { z } from 'zod';
import { IMAGE_URL_PATTERN } from '../config/productDatabases';
import { barcodeSchema, timestampSchema } from './fields';
import { LABEL_LANGUAGES } from './language';

export const PRODUCT_TYPES = ['food', 'general'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

const amountSchema = z.number().nonnegative().optional();

/** Per 100 g or 100 ml. An absent value is unknown, never zero. */
const nutrimentsSchema = z.object({
  energyKcal: amountSchema,
  fat: amountSchema,
  satFat: amountSchema,
  sugars: amountSchema,
  salt: amountSchema,
  protein: amountSchema,
  fibre: amountSchema,
});
export type Nutriments = z.infer<typeof nutrimentsSchema>;
export type NutrimentKey = keyof Nutriments;
export const NUTRIMENT_KEYS: readonly NutrimentKey[] = nutrimentsSchema.keyof().options;

const nutritionBasisSchema = z.enum(['100g', '100ml']);
export type NutritionBasis = z.infer<typeof nutritionBasisSchema>;

const translationsSchema = z.partialRecord(z.enum(LABEL_LANGUAGES), z.string());
export type Translations = z.infer<typeof translationsSchema>;

/** An address outside the databases' domains is dropped, whether it comes from a response or from a backup file. */
const imageUrlSchema = z.string().regex(IMAGE_URL_PATTERN).optional().catch(undefined);

/** The fields that a database supplies. A refetch changes no other field. */
export const fetchedProductSchema = z.object({
  source: z.enum(['food', 'beauty', 'user']),
  /** Empty when the record has no name in any language. */
  name: z.string(),
  brand: z.string().optional(),
  type: z.enum(PRODUCT_TYPES),
  imageUrl: imageUrlSchema,
  thumbnailUrl: imageUrlSchema,
  ingredientsText: z.string().optional(),
  /** True when the ingredient list exceeded the size limit, so that only its beginning is stored. */
  isIngredientsTruncated: z.boolean().optional(),
  /** ISO 639-1 code of `ingredientsText`, as the record declares it. */
  language: z.string().optional(),
  /** Translations that differ from `name`. */
  nameTranslations: translationsSchema.optional(),
  /** Translations that differ from `ingredientsText`. */
  ingredientsTranslations: translationsSchema.optional(),
  additives: z.array(z.string()),
  categories: z.array(z.string()),
  ingredientTags: z.array(z.string()),
  allergenTags: z.array(z.string()),
  traceTags: z.array(z.string()),
  nutriments: nutrimentsSchema,
  nutritionBasis: nutritionBasisSchema.optional(),
  /** True when `nutriments` describe the product as prepared rather than as sold. */
  isNutritionPrepared: z.boolean().optional(),
  alcoholPercent: amountSchema,
  caffeineGrams: amountSchema,
  nutriScoreGrade: z.enum(['a', 'b', 'c', 'd', 'e']).optional(),
  novaGroup: z.int().min(1).max(4).optional(),
});
export type FetchedProduct = z.infer<typeof fetchedProductSchema>;

/** Label data that the user typed from the pack. */
const userLabelSchema = z.object({
  ingredientsText: z.string().optional(),
  nutriments: nutrimentsSchema,
  nutritionBasis: nutritionBasisSchema.optional(),
});
export type UserLabel = z.infer<typeof userLabelSchema>;

export const productSchema = fetchedProductSchema.extend({
  barcode: barcodeSchema,
  status: z.enum(['found', 'notFound', 'pending']),
  fetchedAt: timestampSchema.optional(),
  userName: z.string().min(1).optional(),
  userType: z.enum(PRODUCT_TYPES).optional(),
  userLabel: userLabelSchema.optional(),
  /** Set by "Not my product": the barcode is never looked up again. */
  isFetchedDataRejected: z.boolean().optional(),
  /** Time of the last change to a user field. */
  editedAt: timestampSchema.optional(),
});
export type Product = z.infer<typeof productSchema>;
