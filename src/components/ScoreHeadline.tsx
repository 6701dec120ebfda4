import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../theme/fontScale';
import { getScoreTone } from '../theme/scoreTone';
import type { ScoreSummary } from '../types/score';
import { AppText } from './AppText';
import { ScoreRing } from './ScoreRing';
import { Tag } from './Tag';
import { WrapRow } from './WrapRow';

interface Props {
  summary: ScoreSummary;
  /** Displayed below the level. */
  children: ReactNode;
}

const MIN_TEXT_WIDTH = 140;

/** The score ring beside its level word. */
export function ScoreHeadline({ summary, children }: Props): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      <ScoreRing summary={summary} />
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <WrapRow style={styles.level}>
          <AppText variant="title" color={getScoreTone(summary)} style={styles.levelWord}>
            {t(`common.level.${summary.level}`)}
          </AppText>
          {summary.isPartial && <Tag tone="warning" label={t('common.partial')} />}
        </WrapRow>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 14 },
  text: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 4 },
  level: { alignSelf: 'stretch' },
  levelWord: { flexShrink: 1 },
});
