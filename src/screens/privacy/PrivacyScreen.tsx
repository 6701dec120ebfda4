import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsSection } from '../../components/SettingsSection';
import type { TabScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';

const SECTIONS = [
  {
    id: 'stored',
    tone: 'success',
    topics: [
      { key: 'stored.records', icon: 'file-tray-stacked-outline' },
      { key: 'stored.settings', icon: 'person-outline' },
      { key: 'stored.camera', icon: 'camera-outline' },
      { key: 'stored.reminders', icon: 'notifications-outline' },
    ],
  },
  {
    id: 'sent',
    tone: 'warning',
    topics: [
      { key: 'sent.barcode', icon: 'barcode-outline' },
      { key: 'sent.photos', icon: 'image-outline' },
      { key: 'sent.connection', icon: 'globe-outline' },
    ],
  },
  {
    id: 'choices',
    tone: 'neutral',
    topics: [
      { key: 'choices.files', icon: 'share-outline' },
      { key: 'choices.removal', icon: 'trash-outline' },
    ],
  },
] as const;

export function PrivacyScreen({ navigation }: TabScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  const contact: unknown = Constants.expoConfig?.extra?.contact;
  return (
    <ScrollScreen title={t('settings.privacy.title')} onBack={navigation.goBack}>
      <AppText style={styles.summary}>{t('privacy.summary')}</AppText>
      {SECTIONS.map(({ id, tone, topics }) => (
        <SettingsSection key={id} title={t(`privacy.${id}.title`)}>
          <Card style={styles.card}>
            {topics.map(({ key, icon }) => (
              <View key={key} style={styles.topic}>
                <IconTile icon={icon} tone={tone} size={36} />
                <View style={styles.topicText}>
                  <AppText variant="heading">{t(`privacy.${key}.title`)}</AppText>
                  <AppText variant="caption" color="secondary">
                    {t(`privacy.${key}.message`)}
                  </AppText>
                </View>
              </View>
            ))}
          </Card>
          {id === 'sent' && (
            <AppText variant="caption" color="secondary">
              {t('privacy.sent.recipients')}
            </AppText>
          )}
        </SettingsSection>
      ))}
      {typeof contact === 'string' && (
        <AppText selectable variant="caption" color="secondary">
          {t('privacy.contact', { contact })}
        </AppText>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: 6 },
  card: { gap: SPACING.cardPadding },
  topic: { flexDirection: 'row', gap: 12 },
  topicText: { flex: 1, gap: 2 },
});
