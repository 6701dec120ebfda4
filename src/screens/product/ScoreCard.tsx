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
import type { Product } from '../../types/product';
import type { ScoreResult } from '../../types/score';
import { listMainFindings } from './listMainFindings';
import { ProfileChip } from './ProfileChip';

interface Props {
  product: Product;
  result: ScoreResult;
  onExplain: () => void;
  onTypeLabel: () => void;
}

export function ScoreCard({
  product: { nutriScoreGrade, novaGroup },
  result,
  onExplain,
  onTypeLabel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasScore = result.score !== null;
  const findings = listMainFindings(result, t, language);
  const ratings = [
    nutriScoreGrade && t('product.ratings.nutriScore', { grade: nutriScoreGrade.toUpperCase() }),
    novaGroup && t('product.ratings.nova', { group: novaGroup }),
  ].filter(Boolean);
  return (
    <Card>
      <ScoreHeadline summary={result}>
        {ratings.length > 0 && (
          <AppText variant="caption" color="secondary">
            {t('product.ratings.summary', { ratings: ratings.join(' · ') })}
          </AppText>
        )}
        <ProfileChip />
      </ScoreHeadline>
      {findings.length > 0 && (
        <WrapRow>
          {findings.map(({ id, ...tagProps }) => (
            <Tag key={id} {...tagProps} />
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
