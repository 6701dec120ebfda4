import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { SettingsRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { settingsChanged } from '../../store/settings/settingsSlice';
import { SPACING } from '../../theme/metrics';
import { PROFILES, type Profile } from '../../types/score';

/** Displays the active profile and opens a sheet that changes it. */
export function ProfileChip(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const activeProfile = useAppSelector((state) => state.settings.profile);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function activateProfile(profile: Profile): void {
    setIsSheetOpen(false);
    dispatch(settingsChanged({ profile }));
  }

  return (
    <>
      <Chip
        icon="swap-horizontal"
        label={t('product.score.profile', { profile: t(`common.profile.${activeProfile}`) })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.profile.title')} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={t('settings.profile.title')} style={styles.options}>
            {PROFILES.map((profile) => (
              <SettingsRow
                key={profile}
                role="radio"
                label={t(`common.profile.${profile}`)}
                description={t(`settings.profile.explanation.${profile}`)}
                isChecked={profile === activeProfile}
                onPress={() => activateProfile(profile)}
              />
            ))}
          </View>
          <AppText variant="caption" color="secondary">
            {t('settings.profile.note')}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.rowGap },
});
