import { BASE_SCORE } from '../../scoring/scoreRules';
import type { ScoreFactor } from '../../types/score';

interface WaterfallStep {
  factor: ScoreFactor;
  /** The running total before and after the factor. */
  from: number;
  to: number;
}

interface WaterfallLayout {
  steps: WaterfallStep[];
  /** Maps a total to 0–100% of the axis, which extends past 0 or the base score when a running total does. */
  toPercent(total: number): number;
}

export function layOutWaterfall(factors: readonly ScoreFactor[]): WaterfallLayout {
  const steps: WaterfallStep[] = [];
  for (const factor of factors) {
    const from = steps.at(-1)?.to ?? BASE_SCORE;
    if (factor.points !== 0) steps.push({ factor, from, to: from + factor.points });
  }
  const totals = steps.map((step) => step.to);
  const minimum = Math.min(0, ...totals);
  const maximum = Math.max(BASE_SCORE, ...totals);
  return { steps, toPercent: (total) => (100 * (total - minimum)) / (maximum - minimum) };
}
