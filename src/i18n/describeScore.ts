import type { TFunction } from 'i18next';
import type { ScoreSummary } from '../types/score';

/** The sentence that a screen reader speaks for a score. */
export function describeScore({ score, level, isPartial }: ScoreSummary, t: TFunction): string {
  if (score === null) return t('common.scoreDescription.unknown');
  return t(`common.scoreDescription.${isPartial ? 'partial' : 'complete'}`, {
    score,
    level: t(`common.level.${level}`),
  });
}
