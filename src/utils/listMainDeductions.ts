import type { ScoreFactor, ScoreResult } from '../types/score';

const MAX_DEDUCTION_COUNT = 3;

/** The largest deductions of `result` whose subject is not already among its findings. */
export function listMainDeductions({ factors, findings }: ScoreResult): ScoreFactor[] {
  return factors
    .filter(({ points, rule }) => points < 0 && !findings.some((finding) => finding.rule.key === rule.key))
    .sort((left, right) => left.points - right.points)
    .slice(0, MAX_DEDUCTION_COUNT);
}
