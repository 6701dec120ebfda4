import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SegmentedChoice } from '../../components/SegmentedChoice';
import { SettingsSection } from '../../components/SettingsSection';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { settingsChanged } from '../../store/settings/settingsSlice';
import { PROFILES } from '../../types/score';

export function ProfileSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const activeProfile = useAppSelector((state) => state.settings.profile);
  return (
    <SettingsSection title={t('settings.profile.title')}>
      <SegmentedChoice
        label={t('settings.profile.title')}
        options={PROFILES.map((value) => ({ value, label: t(`common.profile.${value}`) }))}
        value={activeProfile}
        onChange={(profile) => dispatch(settingsChanged({ profile }))}
      />
      <AppText variant="caption" color="secondary">
        {t(`settings.profile.explanation.${activeProfile}`)} {t('settings.profile.note')}
      </AppText>
    </SettingsSection>
  );
}
