import { LABEL_LANGUAGES } from '../../types/language';
import type { FetchedProduct, Translations } from '../../types/product';
import type { FetchOutcome, ProductDatabase } from '../../types/productSource';
import { omitUndefined } from '../../utils/omitUndefined';
import { limitProductSize } from './limitProductSize';
import { parseNutrition } from './parseNutrition';
import { responseSchema, TRANSLATED_FIELD_SCHEMAS, type DatabaseRecord } from './responseSchema';

const NON_FOOD_CATEGORIES = ['en:non-food-products', 'en:open-beauty-facts', 'en:open-products-facts'];

interface TranslatedText {
  text: string | undefined;
  language: string | undefined;
  translations: Translations | undefined;
}

/** Reads `field` and its distinct translations. A blank main value is replaced with a translation. */
function readTranslatedText(record: DatabaseRecord, field: 'product_name' | 'ingredients_text'): TranslatedText {
  const entries = LABEL_LANGUAGES.flatMap((language) => {
    const translation = TRANSLATED_FIELD_SCHEMAS[field].parse(record[`${field}_${language}`]);
    return translation ? [[language, translation] as const] : [];
  });
  const fallbackEntry = entries.find(([language]) => language === record.lang) ?? entries[0];
  const [language, text] = record[field] || !fallbackEntry ? [record.lang, record[field]] : fallbackEntry;
  const distinctEntries = entries.filter(([, translation]) => translation !== text);
  return { text, language, translations: distinctEntries.length > 0 ? Object.fromEntries(distinctEntries) : undefined };
}

function convertRecord(record: DatabaseRecord, database: ProductDatabase): FetchedProduct {
  const name = readTranslatedText(record, 'product_name');
  const ingredients = readTranslatedText(record, 'ingredients_text');
  const nutrition = database === 'food' ? parseNutrition(record) : { nutriments: {} };
  // Categories are sometimes wrong, and the type `general` would switch off the nutrition factors.
  const isFood =
    Object.keys(nutrition.nutriments).length > 0 ||
    (database === 'food' && !record.categories_tags.some((tag) => NON_FOOD_CATEGORIES.includes(tag)));
  return {
    source: database,
    name: name.text ?? '',
    nameTranslations: name.translations,
    brand: record.brands?.split(/ ?, ?/).filter(Boolean).join(', '),
    type: isFood ? 'food' : 'general',
    imageUrl: record.image_url,
    thumbnailUrl: record.image_front_small_url,
    ingredientsText: ingredients.text,
    language: ingredients.language,
    ingredientsTranslations: ingredients.translations,
    additives: record.additives_tags,
    categories: record.categories_tags,
    ingredientTags: record.ingredients_tags,
    allergenTags: record.allergens_tags,
    traceTags: record.traces_tags,
    ...nutrition,
    ...(isFood && { nutriScoreGrade: record.nutriscore_grade, novaGroup: record.nova_group }),
  };
}

/** Interprets a decoded API v2 `body` from `database`. Only JSON with `status: 0` is a miss. Never throws. */
export function parseProductResponse(body: unknown, database: ProductDatabase): FetchOutcome {
  const response = responseSchema.safeParse(body).data;
  if (!response) return { kind: 'failed', cause: 'server' };
  if (response.status === 0) return { kind: 'notFound' };
  return { kind: 'found', product: omitUndefined(limitProductSize(convertRecord(response.product, database))) };
}
