import { ALLERGENS, type AllergenReport } from '../../types/allergen';
import { LABEL_LANGUAGES } from '../../types/language';
import type { Product } from '../../types/product';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { assessIngredientList } from '../findings/assessIngredientList';
import { getLabelTexts } from '../matcher/getLabelTexts';
import { findIngredients } from './findIngredients';
import { ingredientMatcher } from './ingredientVocabulary';

const READABLE_LANGUAGES = new Set<string | undefined>([...LABEL_LANGUAGES, undefined]);

/** The database prefixes an ingredient that it does not recognise with the record's language, so English tells nothing. */
export function hasCompleteIngredientTags({ ingredientTags, language = 'en' }: Product): boolean {
  return language !== 'en' && ingredientTags.length > 0 && ingredientTags.every((tag) => tag.startsWith('en:'));
}

/** Stricter than the score's test, because a single unread ingredient can be the allergen. */
function hasCheckableList(product: Product): boolean {
  if (product.isIngredientsTruncated && !product.userLabel?.ingredientsText) return false;
  const texts = getLabelTexts(product).filter((source) => READABLE_LANGUAGES.has(source.language));
  if (assessIngredientList(product, texts, (source) => ingredientMatcher.findMatches(source).length) === 'readable')
    return true;
  return hasCompleteIngredientTags(product);
}

export const detectAllergens = memoizeByReference((product: Product): AllergenReport => {
  const { presenceByConcept } = findIngredients(product);
  return {
    contains: ALLERGENS.filter((allergen) => presenceByConcept.get(allergen) === 'contains'),
    mayContain: ALLERGENS.filter((allergen) => presenceByConcept.get(allergen) === 'mayContain'),
    hasData: hasCheckableList(product),
  };
});
