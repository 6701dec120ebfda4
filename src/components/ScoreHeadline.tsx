import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

/** The score ring beside its level word. */
export function ScoreHeadline({ summary, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ScoreRing summary={summary} />
      <View style={styles.text}>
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
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140, alignItems: 'flex-start', gap: 2 },
  level: { alignSelf: 'stretch' },
  levelWord: { flexShrink: 1 },
});
