import { detectAllergens } from '../../scoring/allergens/detectAllergens';
import type { FetchedProduct, Product } from '../../types/product';
import { omitUndefined } from '../../utils/omitUndefined';
import { createPendingProduct } from '../../utils/productFields';

type Field = keyof FetchedProduct;

/** Each group is replaced as a whole, and only when the response has a value for its first field. */
const FIELD_GROUPS: [Field, ...Field[]][] = [
  ['name', 'nameTranslations'],
  ['brand'],
  ['imageUrl', 'thumbnailUrl'],
  [
    'ingredientsText',
    'isIngredientsTruncated',
    'language',
    'ingredientsTranslations',
    'additives',
    'ingredientTags',
    'allergenTags',
    'traceTags',
    'novaGroup',
    'source',
    'type',
  ],
  ['nutriments', 'nutritionBasis', 'isNutritionPrepared', 'nutriScoreGrade', 'source', 'type'],
  ['categories'],
  ['alcoholPercent'],
  ['caffeineGrams'],
];

/** Without a new ingredient list, a response can add to these and cannot remove from them. */
const TAG_FIELDS = ['additives', 'allergenTags', 'traceTags'] as const;

function hasValue(value: FetchedProduct[Field]): boolean {
  return typeof value === 'object' ? Object.keys(value).length > 0 : Boolean(value);
}

/** `response` without an unreadable list that would replace a readable one, and with the cached values that it lacks. */
function completeResponse(product: Product, response: FetchedProduct): FetchedProduct {
  const hasReadableList = (fields: FetchedProduct): boolean =>
    detectAllergens({ ...createPendingProduct(product.barcode), ...fields, userLabel: undefined }).hasData;
  const isSameBasis =
    product.nutritionBasis === response.nutritionBasis && product.isNutritionPrepared === response.isNutritionPrepared;
  return {
    ...response,
    ...(!hasReadableList(response) && hasReadableList(product) && { ingredientsText: undefined }),
    ...(isSameBasis &&
      hasValue(response.nutriments) && { nutriments: { ...product.nutriments, ...response.nutriments } }),
  };
}

/** Applies a response to `product`. User fields never change, and an empty part of a response removes nothing. */
export function mergeFetchedProduct(product: Product, response: FetchedProduct, fetchedAt: string): Product {
  if (product.status !== 'found') return { ...product, ...response, status: 'found', fetchedAt };
  const fetched = completeResponse(product, response);
  const replacedFields = FIELD_GROUPS.filter(([firstField]) => hasValue(fetched[firstField])).flat();
  return omitUndefined({
    ...product,
    ...Object.fromEntries(TAG_FIELDS.map((field) => [field, [...new Set([...product[field], ...fetched[field]])]])),
    ...Object.fromEntries(replacedFields.map((field) => [field, fetched[field]])),
    fetchedAt,
  });
}
