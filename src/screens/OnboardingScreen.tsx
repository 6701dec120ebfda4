import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { IconTile } from '../components/IconTile';
import { ScrollScreen } from '../components/ScrollScreen';
import { ShelfIllustration } from '../components/ShelfIllustration';
import { APP_NAME } from '../config/identity';
import { useAppDispatch } from '../hooks/useAppStore';
import { settingsChanged } from '../store/settings/settingsSlice';

const NOTICES = [
  { id: 'advice', icon: 'medkit-outline', tone: 'primary' },
  { id: 'sources', icon: 'earth-outline', tone: 'warning' },
  { id: 'privacy', icon: 'lock-closed-outline', tone: 'success' },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ScrollScreen
      title={APP_NAME}
      footer={
        <Button
          label={t('onboarding.accept')}
          onPress={() => dispatch(settingsChanged({ disclaimerAccepted: true }))}
        />
      }
    >
      <ShelfIllustration />
      <AppText variant="title">{t('onboarding.tagline')}</AppText>
      <Card style={styles.notices}>
        {NOTICES.map(({ id, icon, tone }) => (
          <View key={id} style={styles.notice}>
            <IconTile icon={icon} tone={tone} size={40} />
            <View style={styles.noticeText}>
              <AppText variant="heading" headingLevel={2}>
                {t(`onboarding.${id}.title`)}
              </AppText>
              <AppText variant="caption" color="secondary">
                {t(`onboarding.${id}.message`)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 18 },
  notice: { flexDirection: 'row', gap: 12 },
  noticeText: { flex: 1, gap: 3 },
});
