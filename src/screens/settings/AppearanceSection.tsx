import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedChoice } from '../../components/SegmentedChoice';
import { SettingsRow } from '../../components/SettingsRow';
import { SettingsSection } from '../../components/SettingsSection';
import { Sheet } from '../../components/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { settingsChanged } from '../../store/settings/settingsSlice';
import type { InterfaceLanguage } from '../../types/language';
import { settingsSchema, type Settings } from '../../types/settings';

const ENDONYMS: Record<InterfaceLanguage, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pl: 'Polski',
  tr: 'Türkçe',
};

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector((state) => state.settings.theme);
  const selectedLanguage = useAppSelector((state) => state.settings.language);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getLanguageLabel(language: Settings['language']): string {
    return language === 'system' ? t('settings.appearance.systemLanguage') : ENDONYMS[language];
  }

  function selectLanguage(language: Settings['language']): void {
    setIsSheetOpen(false);
    dispatch(settingsChanged({ language }));
  }

  return (
    <SettingsSection title={t('settings.appearance.title')}>
      <SegmentedChoice
        label={t('settings.appearance.theme')}
        options={settingsSchema.shape.theme.options.map((value) => ({
          value,
          label: t(`settings.appearance.themes.${value}`),
        }))}
        value={selectedTheme}
        onChange={(theme) => dispatch(settingsChanged({ theme }))}
      />
      <SettingsRow
        icon="language-outline"
        label={t('settings.appearance.language')}
        description={getLanguageLabel(selectedLanguage)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.appearance.language')} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={t('settings.appearance.language')} style={styles.languages}>
            {settingsSchema.shape.language.options.map((language) => (
              <SettingsRow
                key={language}
                role="radio"
                label={getLanguageLabel(language)}
                isChecked={language === selectedLanguage}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  languages: { gap: 8 },
});
