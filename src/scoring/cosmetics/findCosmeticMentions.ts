import type { CosmeticMention } from '../../types/ingredientRule';
import { createMatcher, type ConceptVocabulary, type Matcher } from '../matcher/createMatcher';
import type { TokenizedText } from '../matcher/tokenize';
import lookalikes from '../ruleTable/cosmeticLookalikes.json';
import { getCosmeticIngredients } from './cosmeticRules';

/** Longer names of other substances. As terms of their own they win over the rule's name that they contain. */
const LOOKALIKE_CONCEPT = 'lookalike';

let matcher: Matcher | undefined;

function buildVocabulary(): Record<string, ConceptVocabulary> {
  const vocabulary: Record<string, ConceptVocabulary> = { [LOOKALIKE_CONCEPT]: { terms: { inci: lookalikes } } };
  for (const { code, name, terms = [] } of getCosmeticIngredients().values()) {
    vocabulary[code] = { terms: { inci: [name, ...terms] } };
  }
  return vocabulary;
}

/** Finds the cosmetic ingredients of `source` that have a rule, in text order. */
export function findCosmeticMentions(source: TokenizedText): CosmeticMention[] {
  matcher ??= createMatcher(buildVocabulary());
  return matcher
    .findMatches(source)
    .filter(({ concept }) => concept !== LOOKALIKE_CONCEPT)
    .map(({ concept, start, end }) => ({ code: concept, start, end }));
}
