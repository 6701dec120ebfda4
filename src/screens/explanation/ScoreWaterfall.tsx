import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { POINTS_LETTER_SPACING } from '../../components/PointsText';
import { WrapRow } from '../../components/WrapRow';
import { useLanguage } from '../../hooks/useLanguage';
import { formatPoints } from '../../i18n/formatPoints';
import { getScoringText } from '../../i18n/scoringText';
import { BASE_SCORE, SCORE_RULES } from '../../scoring/scoreRules';
import { defineStyles } from '../../theme/defineStyles';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteContext';
import { getRuleTone } from '../../theme/ruleTone';
import { getScoreTone } from '../../theme/scoreTone';
import type { ScoreResult } from '../../types/score';
import { layOutWaterfall } from './layOutWaterfall';

interface Props {
  result: ScoreResult;
  score: number;
}

interface Bar {
  id: string;
  label: string;
  value: string;
  from: number;
  to: number;
  tone: Tone;
}

/** The factor list repeats every label at the full text size. */
const MAX_LABEL_SCALE = 1.3;

const { good, moderate } = SCORE_RULES.levelMinimums;
const LEVEL_RANGES = [
  { level: 'caution', range: `0–${moderate - 1}` },
  { level: 'moderate', range: `${moderate}–${good - 1}` },
  { level: 'good', range: `${good}–${BASE_SCORE}` },
] as const;

/** A waterfall chart from the base score to `score`, with one floating bar for each factor that has points. */
export function ScoreWaterfall({ result, score }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const styles = useStyles();
  const { steps, toPercent } = layOutWaterfall(result.factors);
  const bars: Bar[] = [
    {
      id: 'start',
      label: t('product.explanation.chartStart'),
      value: String(BASE_SCORE),
      from: 0,
      to: BASE_SCORE,
      tone: 'neutral',
    },
    ...steps.map(({ factor, from, to }) => ({
      id: factor.id,
      label: getScoringText(factor.rule, language).label,
      value: formatPoints(factor.points),
      from,
      to,
      tone: getRuleTone(factor),
    })),
    {
      id: 'end',
      label: t('product.explanation.chartEnd'),
      value: String(score),
      from: 0,
      to: score,
      tone: getScoreTone(result),
    },
  ];

  return (
    <>
      <View accessible role="img" aria-label={t('product.explanation.chart', { baseScore: BASE_SCORE, score })}>
        {bars.map(({ id, label, value, from, to, tone }, index) => {
          const previousBar = bars[index - 1];
          const left = toPercent(Math.min(from, to));
          const width = toPercent(Math.max(from, to)) - left;
          return (
            <View key={id} style={styles.row}>
              <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.label}>
                {label}
              </AppText>
              <AppText variant="label" color={tone} maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.value}>
                {value}
              </AppText>
              <View style={styles.track}>
                {previousBar && <View style={[styles.connector, { top: 0, left: `${toPercent(previousBar.to)}%` }]} />}
                {id !== 'end' && <View style={[styles.connector, { bottom: 0, left: `${toPercent(to)}%` }]} />}
                <View
                  style={[styles.bar, { left: `${left}%`, width: `${width}%`, backgroundColor: palette[tone].fill }]}
                />
              </View>
            </View>
          );
        })}
      </View>
      <WrapRow style={styles.legend}>
        {LEVEL_RANGES.map(({ level, range }) => (
          <AppText key={level} variant="micro" color={getScoreTone({ level, score, isPartial: false })}>
            {t(`common.level.${level}`)} {range}
          </AppText>
        ))}
      </WrapRow>
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 28 },
  label: { flex: 1, minWidth: 0 },
  track: { width: '42%', marginLeft: 4, alignSelf: 'stretch', justifyContent: 'center' },
  bar: { position: 'absolute', minWidth: 2, height: 16, borderRadius: 4 },
  connector: {
    position: 'absolute',
    width: 1,
    height: '50%',
    marginLeft: -0.5,
    backgroundColor: palette.neutral.outline,
  },
  value: { letterSpacing: POINTS_LETTER_SPACING },
  legend: { justifyContent: 'center', columnGap: 14 },
}));
