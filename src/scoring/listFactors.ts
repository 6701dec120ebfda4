import type { Product } from '../types/product';
import type { Profile, RuleReference, ScoredNutriment, ScoreFactor } from '../types/score';
import { getNutriments, getProductType } from '../utils/productFields';
import { getAdditiveRule } from './additives/additiveRules';
import { getCosmeticRule } from './cosmetics/cosmeticRules';
import { createFactor } from './createFactor';
import { analyzeProduct } from './findings/analyzeProduct';
import { getNutritionBasis, meetsThreshold } from './nutritionThresholds';
import { SCORE_RULES } from './scoreRules';

interface IngredientPoints {
  points: number;
  childExtraPoints: number;
  pregnancyExtraPoints: number;
}

function listNutritionFactors(product: Product): ScoreFactor[] {
  if (getProductType(product) !== 'food') return [];
  const nutriments = getNutriments(product);
  const basis = getNutritionBasis(product);
  return (Object.keys(SCORE_RULES.nutrition) as ScoredNutriment[]).flatMap((key) => {
    const amount = nutriments[key];
    const rule = SCORE_RULES.nutrition[key];
    if (amount === undefined || !meetsThreshold(amount, rule)) return [];
    return createFactor({ kind: 'nutrition', key, amount, threshold: rule.threshold, basis }, rule.points);
  });
}

/** One factor for the points that apply to everyone and one for the profile's extra points, where not zero. */
function listIngredientFactors(
  reference: RuleReference,
  rule: IngredientPoints | undefined,
  profile: Profile,
): ScoreFactor[] {
  if (!rule) return [];
  const factors = rule.points > 0 ? [createFactor(reference, -rule.points)] : [];
  if (profile === 'none') return factors;
  const extraPoints = rule[`${profile}ExtraPoints`];
  return extraPoints > 0 ? [...factors, createFactor({ ...reference, profile }, -extraPoints)] : factors;
}

function listCountFactors(count: number): ScoreFactor[] {
  const { freeCount, points } = SCORE_RULES.additiveCount;
  return count > freeCount
    ? [createFactor({ kind: 'count', key: 'additives', count }, (count - freeCount) * points)]
    : [];
}

/** The factors of `product` under `profile`, before clamping and caps. */
export function listFactors(product: Product, profile: Profile): ScoreFactor[] {
  const { additives, cosmeticCodes, keywords, notes } = analyzeProduct(product);
  const productType = getProductType(product);
  return [
    ...listNutritionFactors(product),
    ...additives.flatMap((key) =>
      listIngredientFactors({ kind: 'additive', key, productType }, getAdditiveRule(key, productType), profile),
    ),
    ...listCountFactors(additives.length),
    ...cosmeticCodes.flatMap((key) => listIngredientFactors({ kind: 'cosmetic', key }, getCosmeticRule(key), profile)),
    ...SCORE_RULES.keywords.flatMap((rule) => {
      const key = rule.profile === profile && rule.keywords.find((keyword) => keywords.includes(keyword));
      return key ? createFactor({ kind: 'keyword', key, productType, profile: rule.profile }, rule.points) : [];
    }),
    ...notes.flatMap((key) => {
      const rule = SCORE_RULES.notes[key];
      return !rule.profile || rule.profile === profile ? createFactor({ kind: 'note', key, ...rule }, 0) : [];
    }),
  ];
}
