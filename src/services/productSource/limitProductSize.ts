import { detectAllergens } from '../../scoring/allergens/detectAllergens';
import type { Allergen } from '../../types/allergen';
import type { FetchedProduct, Translations } from '../../types/product';
import { createPendingProduct } from '../../utils/productFields';

/** Limits in bytes of UTF-8 encoded JSON. `ingredients` covers the main text first and then its translations. */
const BYTE_LIMITS = {
  name: 320,
  nameTranslations: 800,
  brand: 200,
  ingredients: 8000,
  ingredientTags: 2600,
  additives: 600,
  categories: 800,
  allergenTags: 400,
};

const encoder = new TextEncoder();

function countBytes(value: unknown): number {
  return encoder.encode(JSON.stringify(value)).length;
}

/** The `items` that fit into `byteLimit`, in order; the same array when all of them fit. */
function limitItems<Item>(items: Item[], byteLimit: number): Item[] {
  if (countBytes(items) <= byteLimit) return items;
  let remainingBytes = byteLimit;
  return items.filter((item) => {
    const byteCount = countBytes(item) + 1;
    if (byteCount > remainingBytes) return false;
    remainingBytes -= byteCount;
    return true;
  });
}

function limitText(text: string, byteLimit: number): string {
  let limitedText = text;
  for (let byteCount = countBytes(text); byteCount > byteLimit; byteCount = countBytes(limitedText)) {
    const length = Math.floor((limitedText.length * byteLimit) / byteCount) - 1;
    limitedText = `${limitedText.slice(0, length).replace(/[\ud800-\udbff]$/, '')}…`;
  }
  return limitedText;
}

/** Drops whole translations, never a part of one. */
function limitTranslations(translations: Translations | undefined, byteLimit: number): Translations | undefined {
  if (!translations || countBytes(translations) <= byteLimit) return translations;
  return Object.fromEntries(limitItems(Object.entries(translations), byteLimit));
}

function addAllergenTags(tags: string[], allergens: readonly Allergen[]): string[] {
  return [...new Set([...allergens.map((allergen) => `en:${allergen}`), ...tags])];
}

/** Bounds the stored size of `product`. Allergens named in any removed part are kept as tags. */
export function limitProductSize(product: FetchedProduct): FetchedProduct {
  const ingredientsText = product.ingredientsText && limitText(product.ingredientsText, BYTE_LIMITS.ingredients);
  const translationByteLimit = BYTE_LIMITS.ingredients - countBytes(ingredientsText ?? '');
  const limitedProduct: FetchedProduct = {
    ...product,
    name: limitText(product.name, BYTE_LIMITS.name),
    nameTranslations: limitTranslations(product.nameTranslations, BYTE_LIMITS.nameTranslations),
    brand: product.brand && limitText(product.brand, BYTE_LIMITS.brand),
    ingredientsText,
    ingredientsTranslations: limitTranslations(product.ingredientsTranslations, translationByteLimit),
    ingredientTags: limitItems(product.ingredientTags, BYTE_LIMITS.ingredientTags),
    additives: limitItems(product.additives, BYTE_LIMITS.additives),
    categories: limitItems(product.categories, BYTE_LIMITS.categories),
    allergenTags: limitItems(product.allergenTags, BYTE_LIMITS.allergenTags),
    traceTags: limitItems(product.traceTags, BYTE_LIMITS.allergenTags),
  };
  const isAnyLimited = (...fields: (keyof FetchedProduct)[]): boolean =>
    fields.some((field) => limitedProduct[field] !== product[field]);

  if (isAnyLimited('ingredientsText', 'additives')) limitedProduct.isIngredientsTruncated = true;
  if (isAnyLimited('ingredientsText', 'ingredientsTranslations', 'ingredientTags', 'allergenTags', 'traceTags')) {
    const { contains, mayContain } = detectAllergens({ ...createPendingProduct(''), ...product, status: 'found' });
    limitedProduct.allergenTags = addAllergenTags(limitedProduct.allergenTags, contains);
    limitedProduct.traceTags = addAllergenTags(limitedProduct.traceTags, mayContain);
  }
  return limitedProduct;
}
