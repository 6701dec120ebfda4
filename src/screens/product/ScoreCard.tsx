import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MissingDataNote } from '../../components/MissingDataNote';
import { ScoreHeadline } from '../../components/ScoreHeadline';
import { Tag } from '../../components/Tag';
import { WrapRow } from '../../components/WrapRow';
import { useLanguage } from '../../hooks/useLanguage';
import { getScoringText } from '../../i18n/scoringText';
import { getRuleTone } from '../../theme/ruleTone';
import type { ScoreResult } from '../../types/score';
import { listMainDeductions } from '../../utils/listMainDeductions';
import { ProfileChip } from './ProfileChip';

interface Props {
  result: ScoreResult;
  onExplain: () => void;
  onTypeLabel: () => void;
}

export function ScoreCard({ result, onExplain, onTypeLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasScore = result.score !== null;
  const deductionLabels = listMainDeductions(result).map(({ rule }) => getScoringText(rule, language).label);
  return (
    <Card>
      <ScoreHeadline summary={result}>
        {deductionLabels.length > 0 && (
          <AppText variant="caption" color="secondary">
            {deductionLabels.join(' · ')}
          </AppText>
        )}
        <ProfileChip />
      </ScoreHeadline>
      {result.findings.length > 0 && (
        <WrapRow>
          {result.findings.map((finding) => (
            <Tag
              key={finding.id}
              tone={getRuleTone(finding)}
              icon={finding.rule.kind === 'note' ? 'information-circle' : 'alert-circle'}
              label={getScoringText(finding.rule, language).label}
            />
          ))}
        </WrapRow>
      )}
      <MissingDataNote result={result} />
      <View style={styles.actions}>
        {hasScore && <Button label={t('product.explanation.title')} onPress={onExplain} style={styles.action} />}
        {(!hasScore || result.isPartial) && (
          <Button
            variant={hasScore ? 'secondary' : 'primary'}
            label={t('product.label.title')}
            onPress={onTypeLabel}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 2 },
  action: { flexGrow: 1 },
});
