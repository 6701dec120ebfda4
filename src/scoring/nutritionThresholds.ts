import type { NutrimentKey, NutritionBasis, Product } from '../types/product';
import { SCORE_RULES } from './scoreRules';

interface NutritionThreshold {
  /** Per 100 g or 100 ml, in grams or kcal. */
  threshold: number;
  isInclusive: boolean;
  /** Signed: positive for fibre. */
  points: number;
}

/** Fat and protein have no threshold. */
export const NUTRITION_THRESHOLDS: Partial<Record<NutrimentKey, NutritionThreshold>> = SCORE_RULES.nutrition;

/** The quantity to which the nutriments of `product`, and therefore the thresholds, refer. */
export function getNutritionBasis(product: Product): NutritionBasis {
  return product.userLabel?.nutritionBasis ?? product.nutritionBasis ?? '100g';
}

/** Whether `amount` triggers the rule's points. */
export function meetsThreshold(amount: number, { threshold, isInclusive }: NutritionThreshold): boolean {
  return isInclusive ? amount >= threshold : amount > threshold;
}
