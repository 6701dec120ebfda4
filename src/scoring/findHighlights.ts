import type { Product } from '../types/product';
import type { Highlight, Profile, RuleReference, TextRange } from '../types/score';
import { getProductType } from '../utils/productFields';
import { normalizeAdditiveTags } from './additives/additiveTags';
import { findAdditiveMentions } from './additives/findAdditiveMentions';
import { computeScore } from './computeScore';
import { findCosmeticMentions } from './cosmetics/findCosmeticMentions';
import { conceptMatcher, type Concept } from './findings/conceptMatcher';
import { NOTE_CONCEPTS } from './findings/detectNotes';
import { KEYWORD_CONCEPTS } from './findings/hasKeyword';
import { getLabelTexts } from './matcher/getLabelTexts';
import { tokenize } from './matcher/tokenize';
import { SCORE_RULES } from './scoreRules';
import { sumIngredientFactors } from './sumIngredientFactors';

/** The concepts behind a factor's rule, each with the rule that explains it. One keyword factor can cover two keywords. */
function listConceptRules(rule: RuleReference): [Concept, RuleReference][] {
  if (rule.kind === 'note') return NOTE_CONCEPTS[rule.key].map((concept) => [concept, rule]);
  if (rule.kind !== 'keyword') return [];
  return SCORE_RULES.keywords
    .filter(({ keywords, profile }) => profile === rule.profile && keywords.includes(rule.key))
    .flatMap(({ keywords }) => keywords)
    .flatMap((key) => KEYWORD_CONCEPTS[key].map((concept): [Concept, RuleReference] => [concept, { ...rule, key }]));
}

/**
 * The ranges of `text`, an ingredient list of `product`, that name an additive or an ingredient with a factor under
 * `profile`. They are sorted and do not overlap.
 */
export function findHighlights(product: Product, text: string, profile: Profile): Highlight[] {
  const source = getLabelTexts(product).find((candidate) => candidate.text === text) ?? tokenize(text);
  const productType = getProductType(product);
  const { factors } = computeScore(product, profile);

  function highlightIngredient({ start, end }: TextRange, rule: RuleReference): Highlight {
    return { start, end, ...sumIngredientFactors(factors, rule) };
  }

  const conceptMatches = conceptMatcher.findMatches(source);
  const highlights = [
    ...findAdditiveMentions(source, productType).flatMap((mention) =>
      normalizeAdditiveTags([mention.tag]).map((key) =>
        highlightIngredient(mention, { kind: 'additive', key, productType }),
      ),
    ),
    ...(productType === 'general' ? findCosmeticMentions(source) : []).map((mention) =>
      highlightIngredient(mention, { kind: 'cosmetic', key: mention.code }),
    ),
    ...factors.flatMap(({ rule: factorRule, points }) =>
      listConceptRules(factorRule).flatMap(([concept, rule]) =>
        conceptMatches
          .filter((match) => match.concept === concept)
          .map(({ start, end }): Highlight => ({ start, end, points, rule, profile: rule.profile })),
      ),
    ),
  ];

  let previousEnd = 0;
  return highlights
    .sort((left, right) => left.start - right.start || left.points - right.points)
    .filter(({ start, end }) => {
      if (start < previousEnd) return false;
      previousEnd = end;
      return true;
    });
}
