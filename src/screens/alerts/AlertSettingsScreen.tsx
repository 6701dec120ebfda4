import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ScrollScreen } from '../../components/ScrollScreen';
import { WrapRow } from '../../components/WrapRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { TabScreenProps } from '../../navigation/routes';
import { settingsChanged } from '../../store/settings/settingsSlice';
import { ALLERGENS, type Allergen } from '../../types/allergen';
import { AvoidedTermsCard } from './AvoidedTermsCard';

export function AlertSettingsScreen({ navigation }: TabScreenProps<'AlertSettings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedAllergens = useAppSelector((state) => state.settings.allergens);

  function toggleAllergen(toggledAllergen: Allergen): void {
    const allergens = ALLERGENS.filter(
      (allergen) => selectedAllergens.includes(allergen) !== (allergen === toggledAllergen),
    );
    dispatch(settingsChanged({ allergens }));
  }

  return (
    <ScrollScreen title={t('alerts.settings.section')} onBack={navigation.goBack}>
      <AppText color="secondary">{t('alerts.settings.introduction')}</AppText>
      <Card title={t('alerts.cardTitle')}>
        <WrapRow style={styles.chips}>
          {ALLERGENS.map((allergen) => (
            <Chip
              key={allergen}
              label={t(`alerts.allergens.${allergen}`)}
              icon={selectedAllergens.includes(allergen) ? 'checkmark-circle' : 'ellipse-outline'}
              isSelected={selectedAllergens.includes(allergen)}
              onPress={() => toggleAllergen(allergen)}
            />
          ))}
        </WrapRow>
        <AppText variant="caption" color="secondary">
          {t('alerts.settings.peanutHint')}
        </AppText>
      </Card>
      <AvoidedTermsCard />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
