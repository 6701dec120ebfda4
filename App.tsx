import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppShell } from './src/navigation/AppShell';
import { createAppStore } from './src/store/createAppStore';
import type { AppServices } from './src/types/appServices';

interface Props {
  services: AppServices;
  /** Rendered above the screens, inside every provider. */
  children?: ReactNode;
}

export function App({ services, children }: Props): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <Provider store={store}>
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
