import { getScoringText } from '../i18n/scoringText';
import type { RuleReference, ScoreFactor } from '../types/score';

/** Creates the factor for `rule` with its English text. `points` are signed. */
export function createFactor(rule: RuleReference, points: number): ScoreFactor {
  const { kind, key, profile } = rule;
  const { label, reason } = getScoringText(rule, 'en');
  const id = profile ? `${kind}:${key}:${profile}` : `${kind}:${key}`;
  return { id, label, points, reason, ...(profile && { profile }), rule };
}
