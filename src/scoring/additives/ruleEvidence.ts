import type { AdditiveTexts, RuleEvidence, RuleSource } from '../../types/ingredientRule';
import evidenceTiers from '../ruleTable/evidenceTiers.json';

/** The points of a tier of the rubric in docs/rule-table.md. */
export function getTierPoints(tier: string): number {
  return evidenceTiers[tier as keyof typeof evidenceTiers];
}

export function describeEvidence(
  { reasonKey, citation }: RuleEvidence,
  texts: AdditiveTexts,
): { reason: string; source: RuleSource } {
  const title = texts.sources[citation.publisher]?.replace('{{reference}}', citation.reference) ?? '';
  return { reason: texts.reasons[reasonKey] ?? '', source: { title, url: citation.url } };
}
