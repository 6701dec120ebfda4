import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { describeScore } from '../i18n/describeScore';
import { RADII } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { getScoreTone } from '../theme/scoreTone';
import type { ScoreSummary } from '../types/score';
import { AppText } from './AppText';

interface Props {
  summary: ScoreSummary;
}

export function ScoreBadge({ summary }: Props): ReactElement {
  const { t } = useTranslation();
  const tone = getScoreTone(summary);
  const colors = usePalette()[tone];
  const isPartial = summary.isPartial && summary.score !== null;
  return (
    <View
      // TalkBack leaves an `accessible` child out of the name of the row that contains it.
      accessible={Platform.OS !== 'android'}
      role="img"
      aria-label={describeScore(summary, t)}
      style={[styles.badge, { backgroundColor: colors.tint, borderColor: colors.outline }, isPartial && styles.partial]}
    >
      <AppText aria-hidden variant="title" color={tone}>
        {summary.score ?? '–'}
      </AppText>
      <AppText aria-hidden variant="micro" color={tone}>
        {t(`common.level.${summary.level}`)}
      </AppText>
      {isPartial && (
        <AppText aria-hidden variant="micro" color="warning">
          {t('common.partial')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: 64,
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  partial: { borderStyle: 'dashed' },
});
