import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScoreBadge } from '../../components/ScoreBadge';
import { useLanguage } from '../../hooks/useLanguage';
import { getScoringText } from '../../i18n/scoringText';
import { computeScore } from '../../scoring/computeScore';
import type { Product } from '../../types/product';
import { PROFILES, type Profile } from '../../types/score';

interface Props {
  product: Product | undefined;
  activeProfile: Profile;
}

export function OtherProfilesCard({ product, activeProfile }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card title={t('product.explanation.otherProfiles')}>
      {PROFILES.filter((profile) => profile !== activeProfile).map((profile) => {
        const result = computeScore(product, profile);
        return (
          <View key={profile} style={styles.row}>
            <View style={styles.text}>
              <AppText>{t(profile === 'none' ? 'product.explanation.noProfile' : `common.profile.${profile}`)}</AppText>
              {result.findings.length > 0 && (
                <AppText variant="caption" color="secondary">
                  {result.findings.map(({ rule }) => getScoringText(rule, language).label).join(' · ')}
                </AppText>
              )}
            </View>
            <ScoreBadge summary={result} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
});
