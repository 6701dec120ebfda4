import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { PointsText } from '../../components/PointsText';
import { BASE_SCORE } from '../../scoring/scoreRules';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';
import { getScoreTone } from '../../theme/scoreTone';
import type { ScoreSummary } from '../../types/score';

interface Props {
  summary: ScoreSummary;
  score: number;
}

export function ScoreTotals({ summary, score }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.totals}>
      <View accessible style={styles.row}>
        <AppText style={styles.label}>{t('product.explanation.baseScore')}</AppText>
        <AppText variant="heading">{BASE_SCORE}</AppText>
      </View>
      <View accessible style={styles.row}>
        <AppText style={styles.label}>{t('product.explanation.factorTotal')}</AppText>
        <PointsText variant="heading" points={score - BASE_SCORE} />
      </View>
      <Divider />
      <View accessible style={styles.row}>
        <AppText variant="heading" style={styles.label}>
          {t('product.explanation.finalScore')}
        </AppText>
        <AppText variant="title" color={getScoreTone(summary)}>
          {score}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  totals: { gap: 8, marginTop: 4, padding: 14, backgroundColor: palette.background, borderRadius: RADII.input },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
}));
