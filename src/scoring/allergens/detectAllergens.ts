import { ALLERGENS, type AllergenReport } from '../../types/allergen';
import { LABEL_LANGUAGES } from '../../types/language';
import type { Product } from '../../types/product';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { assessIngredientList } from '../findings/assessIngredientList';
import { getLabelTexts } from '../matcher/getLabelTexts';
import { findIngredients } from './findIngredients';
import { ingredientMatcher } from './ingredientVocabulary';

const READABLE_LANGUAGES = new Set<string | undefined>([...LABEL_LANGUAGES, undefined]);

/** Stricter than the score's test, because a single unread ingredient can be the allergen. */
function hasCheckableList(product: Product): boolean {
  const { ingredientTags, isIngredientsTruncated, language, userLabel } = product;
  if (isIngredientsTruncated && !userLabel?.ingredientsText) return false;
  const texts = getLabelTexts(product).filter((source) => READABLE_LANGUAGES.has(source.language));
  if (assessIngredientList(product, texts, (source) => ingredientMatcher.findMatches(source).length) === 'readable')
    return true;
  // The database prefixes an ingredient that it does not recognise with the record's language.
  return (
    !READABLE_LANGUAGES.has(language) &&
    ingredientTags.length > 0 &&
    ingredientTags.every((tag) => tag.startsWith('en:'))
  );
}

export const detectAllergens = memoizeByReference((product: Product): AllergenReport => {
  const { presenceByConcept } = findIngredients(product);
  return {
    contains: ALLERGENS.filter((allergen) => presenceByConcept.get(allergen) === 'contains'),
    mayContain: ALLERGENS.filter((allergen) => presenceByConcept.get(allergen) === 'mayContain'),
    hasData: hasCheckableList(product),
  };
});
