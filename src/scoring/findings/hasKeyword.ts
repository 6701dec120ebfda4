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

function isDecaffeinated({ categories, tagged, named, excludedByName }: Evidence): boolean {
  const isNamedFree = named.has('caffeineFreeName') || excludedByName.has('caffeine');
  return isNamedFree || categories.has('caffeineFree') || tagged.has('caffeineFree');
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

/** Against a usable list, the category and the name must agree. Without one, the category decides, else the name. */
function isImplied(evidence: Evidence, keyword: Keyword): boolean {
  if (keyword === 'caffeine' && isDecaffeinated(evidence)) return false;
  const isNamed = KEYWORD_CONCEPTS[keyword].some((concept) => evidence.named.has(concept));
  const isCategorized = keyword !== 'alcohol' && keyword !== 'guarana' && evidence.categories.has(keyword);
  if (hasUsableList(evidence)) return isCategorized && isNamed;
  return evidence.product.categories.length > 0 ? isCategorized : isNamed;
}

/** Weighs the evidence in order of reliability: the text and measured amounts, then tags, then categories and names. */
export function hasKeyword(evidence: Evidence, keyword: Keyword): boolean {
  const { listed, excluded, listStatus } = evidence;
  const concepts = KEYWORD_CONCEPTS[keyword];
  if (concepts.some((concept) => listed.has(concept)) || isMeasured(evidence, keyword)) return true;
  // The database derives its tags from the same text, and tags "apple cider" as alcohol and a tea flavouring as tea.
  if (listStatus === 'readable' && concepts.some((concept) => excluded.has(concept))) return false;
  return isTagged(evidence, keyword) || isImplied(evidence, keyword);
}
