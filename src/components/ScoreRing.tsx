import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { describeScore } from '../i18n/describeScore';
import { useFontScale } from '../theme/fontScale';
import { usePalette } from '../theme/PaletteContext';
import { getScoreTone } from '../theme/scoreTone';
import type { ScoreSummary } from '../types/score';
import { AppText } from './AppText';

interface Props {
  summary: ScoreSummary;
}

const SIZE = 88;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_SCALE = 1.4;

export function ScoreRing({ summary }: Props): ReactElement {
  const { t } = useTranslation();
  const tone = getScoreTone(summary);
  const colors = usePalette()[tone];
  const size = SIZE * Math.min(Math.max(useFontScale(), 1), MAX_SCALE);
  const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={describeScore(summary, t)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg viewBox={`0 0 ${SIZE} ${SIZE}`} width={size} height={size}>
          <Circle {...circleProps} stroke={colors.tint} />
          {summary.score !== null && (
            <Circle
              {...circleProps}
              stroke={colors.fill}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * summary.score) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="display" color={tone} maxFontSizeMultiplier={MAX_SCALE}>
        {summary.score ?? '?'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
