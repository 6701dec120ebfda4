import type { NutrimentKey, Nutriments, Product } from '../../types/product';
import { getNutriments, getProductType } from '../../utils/productFields';
import { createMatcher } from '../matcher/createMatcher';
import { Boundary, type TokenizedText } from '../matcher/tokenize';
import { getNutritionBasis } from '../nutritionThresholds';
import drinkVocabulary from '../ruleTable/vocabulary/alcoholicDrink.json';
import { SCORE_RULES } from '../scoreRules';
import { hasUsableList, type Evidence } from './collectEvidence';
import { conceptMatcher } from './conceptMatcher';
import { findDeclaredStrength } from './findDeclaredStrength';

/** Grams per 100 g that no drink exceeds; cream and egg liqueurs stay below them. */
const DRINK_MAXIMUMS: Nutriments = { fat: 20, protein: 8, salt: 1.5, fibre: 4 };
/** Above these, a product filed under beverages is a powder or a syrup. */
const READY_TO_DRINK_MAXIMUMS: Nutriments = { ...DRINK_MAXIMUMS, energyKcal: 150, sugars: 30 };
/** Separates beer, wine and spirits from bread and other foods made of the same grain or fruit. */
const FERMENTED_DRINK_MAXIMUMS: Nutriments = { fat: 1, protein: 2, salt: 0.3 };
/** A wine lists grapes and a preservative; a biscuit named "Bourbon" lists more. */
const MAXIMUM_FERMENTED_LIST_TOKENS = 6;
const ZERO_PERCENT = /(^|[^\d.,])0[.,]0($|\D)|(^|[^\d.,])0 ?% ?(alc|alk|vol)/i;

const alcoholFreeMatcher = createMatcher({ alcoholFree: { terms: drinkVocabulary.alcoholicDrink.qualifiers } });

function exceedsAny(product: Product, maximums: Nutriments): boolean {
  const nutriments = getNutriments(product);
  return Object.entries(maximums).some(([key, maximum]) => (nutriments[key as NutrimentKey] ?? 0) > maximum);
}

/** An excluded mention counts too, because a word like "alkoholfrei" is its own negation. */
function mentionsAlcoholFree(source: TokenizedText): boolean {
  const { matches, excludedConcepts } = alcoholFreeMatcher.analyzeText(source);
  return matches.length + excludedConcepts.size > 0;
}

function isDeclaredAlcoholFree({ categories, names, texts }: Evidence, listsAlcohol: boolean): boolean {
  if (categories.has('alcoholFree') || ZERO_PERCENT.test(names.text)) return true;
  // A mixed drink can list an alcohol-free component beside an alcoholic one.
  return [names, ...(listsAlcohol ? [] : texts)].some(mentionsAlcoholFree);
}

/** Whether a name is nothing but a drink ("Vin rouge", unlike "Coq au vin") and the rest of the record agrees. */
function isPlainlyNamedDrink(evidence: Evidence, listsAlcohol: boolean): boolean {
  const { product, names, texts, listed, categories } = evidence;
  if ([...categories].some((category) => category !== 'drink')) return false;
  const startsName = (index: number): boolean =>
    (names.tokens[index]?.boundary ?? Boundary.sentence) === Boundary.sentence;
  const isWholeName = conceptMatcher
    .findMatches(names)
    .some(
      (match) => match.concept === 'alcoholicDrink' && startsName(match.firstToken) && startsName(match.lastToken + 1),
    );
  if (!isWholeName) return false;
  if (!hasUsableList(evidence)) return getNutriments(product).energyKcal !== undefined;
  const isShortList = texts.some(({ tokens }) => tokens.length <= MAXIMUM_FERMENTED_LIST_TOKENS);
  return listsAlcohol || (isShortList && listed.has('fermentationInput'));
}

/** Over the rule table's percentage, or an alcoholic drink by category that the rest of the record does not contradict. */
export function isAlcoholicProduct(evidence: Evidence): boolean {
  const { product, categories, listed, listedDirectly, listedFirst, named, listStatus } = evidence;
  const { alcoholPercent } = product;
  // Zero is not decisive, because editors also enter it for "unknown".
  const strength = alcoholPercent || findDeclaredStrength(evidence);
  if (strength) return strength > SCORE_RULES.alcoholicAbovePercent;

  const listsAlcohol = listed.has('ethanol') || listed.has('alcoholicDrink');
  const isNamedAsDrink = named.has('alcoholicDrink');
  const isDescribedAsDrink = isNamedAsDrink && (listedDirectly.has('hops') || listedFirst.has('alcoholicDrink'));
  // A typed label has no category, so its name and ingredients together stand in for one.
  const isUncategorizedDrink =
    getProductType(product) === 'food' &&
    ((product.categories.length === 0 && isDescribedAsDrink) ||
      (isNamedAsDrink && isPlainlyNamedDrink(evidence, listsAlcohol)));
  if (!categories.has('alcoholicDrink') && !isUncategorizedDrink) return false;

  if (isDeclaredAlcoholFree(evidence, listsAlcohol) || exceedsAny(product, DRINK_MAXIMUMS)) return false;
  if (categories.has('solidFood')) return isDescribedAsDrink;
  if (listsAlcohol) return true;
  if (alcoholPercent === 0 && categories.has('softDrink')) return false;
  if (isNamedAsDrink) return true;
  if (alcoholPercent === 0) return false;
  if (listed.has('hops')) return true;
  const canBeFermented = listed.has('fermentationInput') && !exceedsAny(product, FERMENTED_DRINK_MAXIMUMS);
  return !categories.has('softDrink') && (listStatus !== 'readable' || canBeFermented);
}

/** `hasStimulant`: the record shows caffeine or guarana. */
export function isEnergyDrink(evidence: Evidence, hasStimulant: boolean): boolean {
  const { product, categories, listed, listedFirst, named } = evidence;
  const canBeDrink = getProductType(product) === 'food' && !categories.has('solidFood');
  if (categories.has('energyDrink') || (canBeDrink && named.has('energyDrinkName'))) {
    return hasStimulant || !hasUsableList(evidence);
  }
  return canBeDrink && hasStimulant && listed.has('taurine') && (categories.has('drink') || listedFirst.has('water'));
}

export function isSugaryDrink({ product, categories }: Evidence): boolean {
  if (getProductType(product) !== 'food') return false;
  if ((getNutriments(product).sugars ?? 0) < SCORE_RULES.sugaryDrinkMinimumGrams) return false;
  const isMeasuredByVolume = getNutritionBasis(product) === '100ml';
  const isDrink = product.categories.length === 0 ? isMeasuredByVolume : categories.has('drink');
  if (!isDrink || (categories.has('concentrate') && !product.isNutritionPrepared)) return false;
  if (categories.has('solidFood') && categories.has('alcoholicDrink')) return false;
  return !exceedsAny(product, categories.has('alcoholicDrink') ? DRINK_MAXIMUMS : READY_TO_DRINK_MAXIMUMS);
}
