import type { RuleReference } from '../types/score';
import type { Tone } from './palette';

const SEVERE_POINTS = -10;

export function getPointsTone(points: number): Tone {
  if (points === 0) return 'neutral';
  if (points > 0) return 'success';
  return points <= SEVERE_POINTS ? 'danger' : 'warning';
}

/** A cap or a note needs attention even when it takes no points. */
export function getRuleTone({ rule, points }: { rule: RuleReference; points: number }): Tone {
  if (rule.kind === 'cap') return 'danger';
  if (rule.kind === 'note') return 'warning';
  return rule.kind === 'clamp' ? 'neutral' : getPointsTone(points);
}
