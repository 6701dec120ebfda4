import { computeScore } from '../../scoring/computeScore';
import { getNutritionBasis } from '../../scoring/nutritionThresholds';
import { isRecommendable } from '../../store/suggestions/findSuggestions';
import type { NutrimentKey, Product } from '../../types/product';
import type { Settings } from '../../types/settings';
import { getNutriments, getProductType } from '../../utils/productFields';

/** The product with the highest value; `undefined` on a tie. */
function findUniqueMaximum(products: readonly Product[], getValue: (product: Product) => number): Product | undefined {
  const maximum = Math.max(...products.map(getValue));
  const matchingProducts = products.filter((product) => getValue(product) === maximum);
  return matchingProducts.length === 1 ? matchingProducts[0] : undefined;
}

export function getComparedAmount(product: Product, key: NutrimentKey): number | undefined {
  return getProductType(product) === 'food' ? getNutriments(product)[key] : undefined;
}

/** The product with the highest score, unless there is a tie or it cannot be recommended. */
export function findHighestScoring(products: readonly Product[], settings: Settings): Product | undefined {
  const highest = findUniqueMaximum(products, (product) => computeScore(product, settings.profile).score ?? -1);
  return highest && isRecommendable(highest, settings) ? highest : undefined;
}

/** The product with the lowest amount of `key`, provided that all products state it on the same basis. */
export function findLowestAmount(products: readonly Product[], key: NutrimentKey): Product | undefined {
  const bases = new Set(
    products.map((product) => `${getNutritionBasis(product)}/${Boolean(product.isNutritionPrepared)}`),
  );
  if (bases.size > 1 || products.some((product) => getComparedAmount(product, key) === undefined)) return undefined;
  return findUniqueMaximum(products, (product) => -(getComparedAmount(product, key) ?? 0));
}
