import { DefaultTheme, NavigationContainer, useNavigationContainerRef, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useAppDispatch } from '../hooks/useAppStore';
import { BatchSummaryScreen } from '../screens/batch/BatchSummaryScreen';
import { InventoryItemScreen } from '../screens/inventoryItem/InventoryItemScreen';
import { TypedLabelScreen } from '../screens/typedLabel/TypedLabelScreen';
import { warmUpScoring } from '../store/warmUpScoring';
import type { Palette } from '../theme/palette';
import { usePalette } from '../theme/PaletteContext';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNotificationNavigation } from './useNotificationNavigation';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootRoutes>();

function createNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette.scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: palette.background },
  };
}

export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  useNotificationNavigation(isReady ? navigationRef : undefined);
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(warmUpScoring()), [dispatch]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="InventoryItem" component={InventoryItemScreen} />
        <Stack.Screen name="TypedLabel" component={TypedLabelScreen} />
        <Stack.Screen name="BatchSummary" component={BatchSummaryScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
