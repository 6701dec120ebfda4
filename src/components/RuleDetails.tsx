import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../hooks/useLanguage';
import { getScoringText } from '../i18n/scoringText';
import { getRuleTone } from '../theme/ruleTone';
import type { RuleReference } from '../types/score';
import { AppText } from './AppText';
import { PointsText } from './PointsText';
import { SourceNote } from './SourceNote';
import { Tag } from './Tag';
import { WrapRow } from './WrapRow';

interface Props {
  rule: RuleReference;
  points: number;
}

/** A list item with a rule's label, profile, points, reason and source. */
export function RuleDetails({ rule, points }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { label, reason, source } = getScoringText(rule, language);
  return (
    <View role="listitem" style={styles.item}>
      <View accessible style={styles.header}>
        <WrapRow style={styles.title}>
          <AppText variant="heading" style={styles.label}>
            {label}
          </AppText>
          {rule.profile && <Tag tone="primary" label={t(`product.profileTag.${rule.profile}`)} />}
        </WrapRow>
        <PointsText variant="title" color={getRuleTone({ rule, points })} points={points} />
      </View>
      <AppText>{reason}</AppText>
      <SourceNote source={source} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 4 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  title: { flex: 1, minHeight: 25, alignContent: 'center' },
  label: { flexShrink: 1 },
});
