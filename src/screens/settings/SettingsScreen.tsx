import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { TabScreenProps } from '../../navigation/routes';
import { AboutSection } from './AboutSection';
import { AlertsSection } from './AlertsSection';
import { AppearanceSection } from './AppearanceSection';
import { BackupSection } from './BackupSection';
import { DeletionSection } from './DeletionSection';
import { ProfileSection } from './ProfileSection';
import { RemindersSection } from './RemindersSection';

export function SettingsScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('common.tabs.settings')}>
      <ProfileSection />
      <AlertsSection onOpen={() => navigation.navigate('AlertSettings')} />
      <RemindersSection />
      <AppearanceSection />
      <BackupSection />
      <DeletionSection />
      <AboutSection onOpenPrivacy={() => navigation.navigate('Privacy')} />
    </ScrollScreen>
  );
}
