import type { TFunction } from 'i18next';
import type { IconName } from '../../components/Icon';
import { getScoringText } from '../../i18n/scoringText';
import type { Tone } from '../../theme/palette';
import { getRuleTone } from '../../theme/ruleTone';
import type { InterfaceLanguage } from '../../types/language';
import type { ScoreResult } from '../../types/score';

interface MainFinding {
  id: string;
  label: string;
  tone: Tone;
  icon: IconName | undefined;
}

/** Deductions fill the list up to this length. Caps, notes and the profile's factors are never omitted. */
const TARGET_COUNT = 4;
const MIN_DEDUCTED_POINTS = 4;

/** The findings of `result`, then its largest other deductions: a good score must not hide "High in sugars". */
export function listMainFindings(
  { factors, findings }: ScoreResult,
  t: TFunction,
  language: InterfaceLanguage,
): MainFinding[] {
  const deductions = factors
    .filter(({ points, rule }) => -points >= MIN_DEDUCTED_POINTS && rule.kind !== 'clamp')
    .filter(({ rule }) => !rule.profile && !findings.some((finding) => finding.rule.key === rule.key))
    .sort((left, right) => left.points - right.points)
    .slice(0, Math.max(0, TARGET_COUNT - findings.length));
  return [...findings, ...deductions].map(({ id, rule, points }, index) => ({
    id,
    label:
      rule.kind === 'count'
        ? t('product.additives.count', { count: rule.count })
        : getScoringText(rule, language).label,
    tone: getRuleTone({ rule, points }),
    icon: index < findings.length ? 'alert-circle' : undefined,
  }));
}
