import type { ScoreLevel, ScoreSummary } from '../types/score';
import type { Tone } from './palette';

const LEVEL_TONES: Record<ScoreLevel, Tone> = {
  good: 'success',
  moderate: 'warning',
  caution: 'danger',
  unknown: 'neutral',
};

/** A good score that rests on incomplete data is never green. */
export function getScoreTone({ level, isPartial }: ScoreSummary): Tone {
  return isPartial && level === 'good' ? 'neutral' : LEVEL_TONES[level];
}
