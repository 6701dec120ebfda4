import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks/useAppStore';
import { LoadFailureScreen } from './LoadFailureScreen';
import { StorageBanners } from './StorageBanners';

interface Props {
  children: ReactNode;
}

/** Renders `children` once the settings are loaded, below any storage warning, and hides them while a read fails. */
export function StorageGate({ children }: Props): ReactElement {
  const { loadPhase, loadFailure, damageNotice, hasWriteFailed } = useAppSelector((state) => state.storage);
  const isStarting = loadPhase === 'starting';
  const isBlank = isStarting && !loadFailure;
  useEffect(() => {
    if (!isBlank) hideSplashScreen();
  }, [isBlank]);

  // The banners take the top inset, so the screens below them must not apply it again.
  const hasBanner = hasWriteFailed || damageNotice !== undefined;
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => (hasBanner ? { ...insets, top: 0 } : insets), [hasBanner, insets]);

  return (
    <>
      {loadFailure && <LoadFailureScreen failure={loadFailure} />}
      {!isStarting && (
        <View style={loadFailure ? styles.hidden : styles.content}>
          {hasBanner && <StorageBanners hasWriteFailed={hasWriteFailed} damageNotice={damageNotice} />}
          <SafeAreaInsetsContext value={contentInsets}>
            <View style={styles.content}>{children}</View>
          </SafeAreaInsetsContext>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: 'none' },
});
