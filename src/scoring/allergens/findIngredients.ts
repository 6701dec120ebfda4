import type { Presence } from '../../types/allergen';
import type { Product } from '../../types/product';
import { memoizeByReference } from '../../utils/memoizeByReference';
import type { Match } from '../matcher/createMatcher';
import { getLabelTexts } from '../matcher/getLabelTexts';
import { tokenize, type TokenizedText } from '../matcher/tokenize';
import { findMisspelledConcepts } from './findMisspelledConcepts';
import { findTraceTokens } from './findTraceTokens';
import { INGREDIENT_CONCEPTS, ingredientMatcher } from './ingredientVocabulary';
import { isUnexplained } from './isUnexplained';

interface IngredientFindings {
  /** Every concept found, and the parents of each. */
  presenceByConcept: ReadonlyMap<string, Presence>;
  /** The concepts that a text or a trace tag names itself: "nuts", as opposed to "almonds". */
  namedConcepts: ReadonlySet<string>;
}

/** Tags that do not imply the allergen their words name: `en:nut` is also a parent of peanuts and chestnuts. */
const UNSPECIFIC_INGREDIENT_TAGS = new Set([
  'en:nut',
  'en:tree-nut',
  'en:nutmeg-nut',
  'en:shellfish',
  'en:wholemeal-flour',
]);

/** The words of `tags` as a list that the matcher can read, since a tag can be free text in any language. */
export function tokenizeTags(tags: readonly string[]): TokenizedText {
  return tokenize(tags.map((tag) => tag.slice(tag.indexOf(':') + 1)).join('. '));
}

export function getMatchPresence(source: TokenizedText, match: Match): Presence {
  return findTraceTokens(source).has(match.firstToken) ? 'mayContain' : 'contains';
}

/** Combines the allergen tags, the trace tags, every ingredient list and the ingredient tags of `product`. */
export const findIngredients = memoizeByReference((product: Product): IngredientFindings => {
  const presenceByConcept = new Map<string, Presence>();
  const namedConcepts = new Set<string>();
  const excludedConcepts = new Set<string>();
  const listWithParents = (concept: string): string[] => [concept, ...(INGREDIENT_CONCEPTS[concept]?.parents ?? [])];

  function addFinding(foundConcept: string, presence: Presence): void {
    for (const concept of listWithParents(foundConcept)) {
      if (presenceByConcept.get(concept) !== 'contains') presenceByConcept.set(concept, presence);
    }
  }

  for (const source of getLabelTexts(product)) {
    const analysis = ingredientMatcher.analyzeText(source);
    for (const concept of [...analysis.excludedConcepts].flatMap(listWithParents)) excludedConcepts.add(concept);
    for (const match of analysis.matches) {
      if (!INGREDIENT_CONCEPTS[match.concept]?.isImplied) addFinding(match.concept, getMatchPresence(source, match));
      else if (isUnexplained(source, match)) addFinding(match.concept, 'mayContain');
      namedConcepts.add(match.concept);
    }
    for (const concept of findMisspelledConcepts(source)) addFinding(concept, 'mayContain');
  }
  for (const { concept } of ingredientMatcher.findMatches(tokenizeTags(product.allergenTags)))
    addFinding(concept, 'contains');
  for (const { concept } of ingredientMatcher.findMatches(tokenizeTags(product.traceTags))) {
    addFinding(concept, 'mayContain');
    namedConcepts.add(concept);
  }

  // The database derives these tags from the text without reading negations, so they only add what the text left open.
  const decidedConcepts = new Set([...presenceByConcept.keys(), ...excludedConcepts]);
  const tagSource = tokenizeTags(
    product.ingredientTags.filter((tag) => tag.startsWith('en:') && !UNSPECIFIC_INGREDIENT_TAGS.has(tag)),
  );
  for (const match of ingredientMatcher.findMatches(tagSource)) {
    const isDecided = listWithParents(match.concept).some(
      (concept) => decidedConcepts.has(concept) && presenceByConcept.get(concept) !== 'contains',
    );
    if (!isDecided && !INGREDIENT_CONCEPTS[match.concept]?.isImplied)
      addFinding(match.concept, getMatchPresence(tagSource, match));
  }
  return { presenceByConcept, namedConcepts };
});
