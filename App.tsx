// These run at launch; every other module is evaluated at its first use.
import './src/i18n';
import './src/screens/scan/loadDecoder';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppShell } from './src/navigation/AppShell';
import { createAppStore } from './src/store/createAppStore';
import type { AppServices } from './src/types/appServices';
import { memoizeByReference } from './src/utils/memoizeByReference';

interface Props {
  services: AppServices;
  /** Rendered above the screens, inside every provider. */
  children?: ReactNode;
}

/**
 * Android mounts the root again in the same JavaScript runtime when it recreates the activity. The workers of a second
 * store would compete with those of the first for storage and the notification schedule.
 */
const getStore = memoizeByReference(createAppStore);

export function App({ services, children }: Props): ReactElement {
  return (
    <Provider store={getStore(services)}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppShell>{children}</AppShell>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
