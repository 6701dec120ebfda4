import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AlertMark } from '../../components/AlertMark';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { MissingDataNote } from '../../components/MissingDataNote';
import { RuleList } from '../../components/RuleList';
import { ScoreHeadline } from '../../components/ScoreHeadline';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { useProduct } from '../../hooks/useProduct';
import type { TabScreenProps } from '../../navigation/routes';
import { checkAlerts } from '../../scoring/allergens/checkAlerts';
import { computeScore } from '../../scoring/computeScore';
import { RULE_TABLE_VERSION } from '../../scoring/scoreRules';
import { getProductName } from '../../utils/productFields';
import { ProfileChip } from '../product/ProfileChip';
import { OtherProfilesCard } from './OtherProfilesCard';
import { ScoreTotals } from './ScoreTotals';
import { ScoreWaterfall } from './ScoreWaterfall';

export function ExplanationScreen({ navigation, route }: TabScreenProps<'Explanation'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const product = useProduct(route.params.barcode);
  const profile = useAppSelector((state) => state.settings.profile);
  const alert = useAppSelector((state) => checkAlerts(product, state.settings, language));
  const result = computeScore(product, profile);
  return (
    <ScrollScreen title={t('product.explanation.title')} onBack={navigation.goBack}>
      <Card title={getProductName(product, language) ?? t('common.unnamedProduct')}>
        <AlertMark result={alert} />
        <ScoreHeadline summary={result}>
          <ProfileChip />
        </ScoreHeadline>
        <MissingDataNote result={result} />
        {result.score !== null && (
          <>
            <Divider />
            <ScoreWaterfall result={result} score={result.score} />
          </>
        )}
      </Card>
      {result.score !== null && (
        <Card title={t('product.explanation.factors')}>
          <Divider />
          {result.factors.length > 0 ? (
            <RuleList factors={result.factors} />
          ) : (
            <AppText color="secondary">{t('product.explanation.noFactors')}</AppText>
          )}
          <ScoreTotals summary={result} score={result.score} />
        </Card>
      )}
      <OtherProfilesCard product={product} activeProfile={profile} />
      <AppText variant="caption" color="secondary" style={styles.footer}>
        {t('product.explanation.note')} {t('product.disclaimer')}
      </AppText>
      <AppText variant="metadata" color="secondary" style={styles.footer}>
        {t('product.explanation.version', { version: RULE_TABLE_VERSION })}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footer: { textAlign: 'center' },
});
