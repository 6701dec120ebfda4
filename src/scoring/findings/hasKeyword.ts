import type { Keyword } from '../../types/score';
import { SCORE_RULES } from '../scoreRules';
import { hasUsableList, type Evidence } from './collectEvidence';
import type { Concept } from './conceptMatcher';

export const KEYWORD_CONCEPTS: Record<Keyword, readonly Concept[]> = {
  caffeine: ['caffeine', 'caffeineSource'],
  guarana: ['guarana'],
  liquorice: ['liquorice'],
  quinine: ['quinine'],
  alcohol: ['ethanol', 'alcoholicDrink'],
};

function isDecaffeinated({ categories, tagged, named }: Evidence): boolean {
  return categories.has('caffeineFree') || tagged.has('caffeineFree') || named.has('caffeineFreeName');
}

function isMeasured(evidence: Evidence, keyword: Keyword): boolean {
  const { caffeineGrams = 0, alcoholPercent = 0 } = evidence.product;
  if (keyword === 'alcohol') return alcoholPercent > SCORE_RULES.alcoholFreeMaximumPercent;
  return keyword === 'caffeine' && caffeineGrams > 0 && !isDecaffeinated(evidence);
}

function isTagged({ tagged }: Evidence, keyword: Keyword): boolean {
  if (keyword !== 'caffeine') return tagged.has(keyword);
  // Decaffeinated coffee carries its parent tag, `en:coffee`.
  return tagged.has('caffeine') || (tagged.has('caffeineSource') && !tagged.has('caffeineFree'));
}

function isImpliedByCategory(evidence: Evidence, keyword: Keyword): boolean {
  if (keyword === 'alcohol' || keyword === 'guarana') return false;
  return evidence.categories.has(keyword) && !(keyword === 'caffeine' && isDecaffeinated(evidence));
}

/** Weighs the evidence in order of reliability: the text and measured amounts, then tags, then categories. */
export function hasKeyword(evidence: Evidence, keyword: Keyword): boolean {
  const { listed, excluded, listStatus } = evidence;
  const concepts = KEYWORD_CONCEPTS[keyword];
  if (concepts.some((concept) => listed.has(concept)) || isMeasured(evidence, keyword)) return true;
  // The database derives its tags from the same text, and tags "wine vinegar" and "sans alcool" as alcohol.
  if (listStatus === 'readable' && concepts.some((concept) => excluded.has(concept))) return false;
  return isTagged(evidence, keyword) || (!hasUsableList(evidence) && isImpliedByCategory(evidence, keyword));
}
