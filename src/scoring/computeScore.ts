import type { Product } from '../types/product';
import type { CapId, Profile, RuleReference, ScoreFactor, ScoreLevel, ScoreResult } from '../types/score';
import { memoizeByReference } from '../utils/memoizeByReference';
import { createFactor } from './createFactor';
import { analyzeProduct } from './findings/analyzeProduct';
import { listFactors } from './listFactors';
import { BASE_SCORE, SCORE_RULES } from './scoreRules';

type CapRule = Extract<RuleReference, { kind: 'cap' }>;

const UNKNOWN_RESULT: ScoreResult = {
  score: null,
  level: 'unknown',
  isPartial: false,
  factors: [],
  findings: [],
  missingData: [],
};

function getLevel(score: number): ScoreLevel {
  if (score >= SCORE_RULES.levelMinimums.good) return 'good';
  return score >= SCORE_RULES.levelMinimums.moderate ? 'moderate' : 'caution';
}

function listCapRules(caps: readonly CapId[], profile: Profile): CapRule[] {
  return caps.flatMap((key): CapRule[] => {
    const limits = SCORE_RULES.caps[key];
    const limit = limits[profile];
    if (limit === undefined) return [];
    return [{ kind: 'cap', key, limit, ...(profile !== 'none' && limit !== limits.none && { profile }) }];
  });
}

function selectFindings(factors: readonly ScoreFactor[]): ScoreFactor[] {
  const caps = factors.filter(({ rule }) => rule.kind === 'cap');
  const isAlcoholic = caps.some(({ rule }) => rule.key === 'alcoholicProduct');
  const otherFindings = factors.filter(({ rule }) => {
    if (rule.kind === 'cap' || (isAlcoholic && rule.key === 'alcohol')) return false;
    return rule.profile !== undefined || rule.kind === 'note';
  });
  return [...caps, ...otherFindings.sort((left, right) => left.points - right.points)];
}

function buildResult(product: Product, profile: Profile): ScoreResult {
  const { hasData, caps, missingData } = analyzeProduct(product);
  const capRules = listCapRules(caps, profile);
  // A cap alone gives a score: a wine that is known only by its category must not appear as unknown.
  if (!hasData && capRules.length === 0) return UNKNOWN_RESULT;

  const factors = listFactors(product, profile);
  const sum = factors.reduce((total, factor) => total + factor.points, BASE_SCORE);
  let score = Math.min(BASE_SCORE, Math.max(SCORE_RULES.minimumScore, sum));
  if (score !== sum) {
    factors.push(createFactor({ kind: 'clamp', key: sum > score ? 'maximum' : 'minimum', limit: score }, score - sum));
  }
  for (const rule of capRules) {
    const points = Math.min(0, rule.limit - score);
    factors.push(createFactor(rule, points));
    score += points;
  }
  const isPartial = missingData.length > 0;
  return { score, level: getLevel(score), isPartial, factors, findings: selectFindings(factors), missingData };
}

const getResultCache = memoizeByReference<Product, Partial<Record<Profile, ScoreResult>>>(() => ({}));

/** Scores `product`. The result is the same object for the same product object, so a selector can return it. */
export function computeScore(product: Product | undefined, profile: Profile): ScoreResult {
  if (!product) return UNKNOWN_RESULT;
  return (getResultCache(product)[profile] ??= buildResult(product, profile));
}
