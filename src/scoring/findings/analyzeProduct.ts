import type { Product } from '../../types/product';
import { KEYWORDS, type CapId, type Keyword, type MissingData, type NoteId } from '../../types/score';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { getNutriments, getProductType } from '../../utils/productFields';
import { getCosmeticRule } from '../cosmetics/cosmeticRules';
import { findCosmeticMentions } from '../cosmetics/findCosmeticMentions';
import { listAdditives } from '../listAdditives';
import { isAlcoholicProduct, isEnergyDrink } from './classifyDrink';
import { collectEvidence, type Evidence } from './collectEvidence';
import { detectNotes } from './detectNotes';
import { hasKeyword } from './hasKeyword';

/** What is known about a product, whatever the profile. */
interface ProductAnalysis {
  /** Whether there are ingredients or nutriments to score. */
  hasData: boolean;
  missingData: MissingData[];
  additives: string[];
  cosmeticCodes: string[];
  keywords: Keyword[];
  notes: NoteId[];
  caps: CapId[];
}

const REQUIRED_NUTRIMENTS = ['sugars', 'salt', 'satFat', 'energyKcal'] as const;

function listMissingData({ product, texts, listStatus }: Evidence): MissingData[] {
  const missingData: MissingData[] = [];
  if (listStatus === 'absent' || texts.length === 0) missingData.push('ingredients');
  const isTruncated = product.isIngredientsTruncated && !product.userLabel?.ingredientsText;
  if (listStatus === 'unreadable' || isTruncated) missingData.push('readableIngredients');
  if (getProductType(product) === 'general') return missingData;
  const nutriments = getNutriments(product);
  return [...missingData, ...REQUIRED_NUTRIMENTS.filter((key) => nutriments[key] === undefined)];
}

export const analyzeProduct = memoizeByReference((product: Product): ProductAnalysis => {
  const evidence = collectEvidence(product);
  const isFood = getProductType(product) === 'food';
  const additives = listAdditives(product);
  const cosmeticMentions = isFood ? [] : evidence.texts.flatMap((source) => findCosmeticMentions(source));
  const cosmeticCodes = [...new Set(cosmeticMentions.map((mention) => mention.code))];
  const keywords = new Set(KEYWORDS.filter((keyword) => hasKeyword(evidence, keyword)));
  const hasStimulant = keywords.has('caffeine') || keywords.has('guarana');
  const hasNutriments = isFood && Object.values(getNutriments(product)).some((amount) => amount !== undefined);
  const hasData = evidence.listStatus !== 'absent' || additives.length > 0 || hasNutriments;

  const caps: CapId[] = [];
  if (cosmeticCodes.some((code) => getCosmeticRule(code).isProhibitedInEu)) caps.push('prohibitedIngredient');
  if (isAlcoholicProduct(evidence)) {
    caps.push('alcoholicProduct');
    keywords.add('alcohol');
  }
  // A cap gives a score, which a name alone must not.
  if ((hasData || product.categories.length > 0) && isEnergyDrink(evidence, hasStimulant)) {
    caps.push('energyDrink');
    if (!hasStimulant) keywords.add('caffeine');
  }

  return {
    hasData,
    missingData: listMissingData(evidence),
    additives,
    cosmeticCodes,
    keywords: KEYWORDS.filter((keyword) => keywords.has(keyword)),
    notes: detectNotes(evidence),
    caps,
  };
});
