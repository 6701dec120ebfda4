import type { TFunction } from 'i18next';
import { getNutritionBasis } from '../scoring/nutritionThresholds';
import type { Product } from '../types/product';

export function describeNutritionBasis(product: Product, t: TFunction): string {
  return t(
    `product.nutrition.${product.isNutritionPrepared ? 'preparedBasis' : 'basis'}.${getNutritionBasis(product)}`,
  );
}
