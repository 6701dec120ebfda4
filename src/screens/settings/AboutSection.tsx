import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ExternalLink } from '../../components/ExternalLink';
import { SettingsRow } from '../../components/SettingsRow';
import { SettingsSection } from '../../components/SettingsSection';
import { ATTRIBUTION_LINKS } from '../../config/attributionLinks';

interface Props {
  onOpenPrivacy: () => void;
}

export function AboutSection({ onOpenPrivacy }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t('settings.about.title')}>
      <Card title={t('settings.about.disclaimer')}>
        <AppText variant="caption" color="secondary">
          {t('onboarding.advice.message')}
        </AppText>
      </Card>
      <Card title={t('settings.about.sources')}>
        <AppText variant="caption" color="secondary">
          {t('onboarding.sources.message')}
        </AppText>
        {ATTRIBUTION_LINKS.map(({ id, name, url }) => (
          <ExternalLink key={id} label={name} description={t(`settings.about.links.${id}`)} url={url} />
        ))}
      </Card>
      <SettingsRow
        icon="lock-closed-outline"
        label={t('settings.privacy.title')}
        description={t('settings.privacy.summary')}
        onPress={onOpenPrivacy}
      />
      <AppText variant="metadata" color="secondary" style={styles.version}>
        {t('settings.about.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: 6, textAlign: 'center' },
});
