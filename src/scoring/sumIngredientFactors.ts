import type { Highlight, RuleReference, ScoreFactor } from '../types/score';

/** The total points of the additive or cosmetic ingredient that `rule` names, with its profile's rule if one applies. */
export function sumIngredientFactors(
  factors: readonly ScoreFactor[],
  rule: RuleReference,
): Pick<Highlight, 'points' | 'rule' | 'profile'> {
  const ownFactors = factors.filter((factor) => factor.rule.kind === rule.kind && factor.rule.key === rule.key);
  const points = ownFactors.reduce((total, factor) => total + factor.points, 0);
  const profileFactor = ownFactors.find((factor) => factor.profile);
  return { points, rule: profileFactor?.rule ?? rule, profile: profileFactor?.profile };
}
