import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/SettingsRow';
import { SettingsSection } from '../../components/SettingsSection';
import { useAppSelector } from '../../hooks/useAppStore';

interface Props {
  onOpen: () => void;
}

export function AlertsSection({ onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const allergens = useAppSelector((state) => state.settings.allergens);
  const avoidedTerms = useAppSelector((state) => state.settings.avoidedTerms);
  const selectedNames = [...allergens.map((allergen) => t(`alerts.allergens.${allergen}`)), ...avoidedTerms];
  return (
    <SettingsSection title={t('alerts.settings.section')}>
      <SettingsRow
        icon="warning-outline"
        label={t('alerts.settings.title')}
        description={selectedNames.join(', ') || t('alerts.settings.nothingSelected')}
        onPress={onOpen}
      />
    </SettingsSection>
  );
}
