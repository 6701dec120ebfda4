import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, StyleSheet, View } from 'react-native';
import { ICON_FONT_ASSETS } from '../components/Icon';
import { SheetHost } from '../components/SheetHost';
import { SnackbarHost } from '../components/SnackbarHost';
import { useAppSelector } from '../hooks/useAppStore';
import { useLanguage } from '../hooks/useLanguage';
import { useSelectedPalette } from '../hooks/useSelectedPalette';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { StorageGate } from '../screens/storage/StorageGate';
import { PaletteContext } from '../theme/PaletteContext';
import { FONT_ASSETS, getTypography, TypographyContext } from '../theme/typography';
import { RootNavigator } from './RootNavigator';

interface Props {
  children?: ReactNode;
}

/** Applies the theme and chooses between recovery, onboarding and the navigator. */
export function AppShell({ children }: Props): ReactElement {
  const palette = useSelectedPalette();
  const isDisclaimerAccepted = useAppSelector((state) => state.settings.disclaimerAccepted);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const language = useLanguage();

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <PaletteContext value={palette}>
      <TypographyContext value={getTypography(language)}>
        <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
        <View role="main" style={[styles.root, { backgroundColor: palette.background }]}>
          <ErrorBoundary FallbackComponent={RecoveryScreen}>
            {(areFontsLoaded || fontError) && (
              <SnackbarHost>
                <SheetHost>
                  <StorageGate>
                    {isDisclaimerAccepted ? <RootNavigator /> : <OnboardingScreen />}
                    {children}
                  </StorageGate>
                </SheetHost>
              </SnackbarHost>
            )}
          </ErrorBoundary>
        </View>
      </TypographyContext>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
