import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { ICON_FONT_ASSETS } from '../components/Icon';
import { SheetHost } from '../components/SheetHost';
import { SnackbarHost } from '../components/SnackbarHost';
import { useAppSelector } from '../hooks/useAppStore';
import { useSelectedPalette } from '../hooks/useSelectedPalette';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { StorageGate } from '../screens/storage/StorageGate';
import { PaletteContext } from '../theme/PaletteContext';
import { FONT_ASSETS } from '../theme/typography';
import { RootNavigator } from './RootNavigator';

interface Props {
  children?: ReactNode;
}

/** Applies the theme and chooses between recovery, onboarding and the navigator. */
export function AppShell({ children }: Props): ReactElement {
  const palette = useSelectedPalette();
  const isDisclaimerAccepted = useAppSelector((state) => state.settings.disclaimerAccepted);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  return (
    <PaletteContext value={palette}>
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
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
