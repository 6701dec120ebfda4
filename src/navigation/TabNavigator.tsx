import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused, type RouteProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertSettingsScreen } from '../screens/alerts/AlertSettingsScreen';
import { ComparisonScreen } from '../screens/comparison/ComparisonScreen';
import { ExplanationScreen } from '../screens/explanation/ExplanationScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { ProductDetailScreen } from '../screens/product/ProductDetailScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShoppingListScreen } from '../screens/shopping/ShoppingListScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabName, TabRoutes, TabScreenProps, TabStackRoutes } from './routes';
import { useStackOptions } from './useStackOptions';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<TabStackRoutes>();

const HOME_SCREENS: Record<TabName, ComponentType<TabScreenProps<'Home'>>> = {
  scan: ScanScreen,
  history: HistoryScreen,
  inventory: InventoryScreen,
  settings: SettingsScreen,
};

function TabStack({ route }: { route: RouteProp<TabRoutes> }): ReactElement {
  // In browsers an unfocused tab is only aria-hidden, so the tab key would still reach its controls.
  const inert = !useIsFocused();
  return (
    <View {...{ inert }} style={styles.stack}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Home" component={HOME_SCREENS[route.name]} />
        <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
        <Stack.Screen name="Explanation" component={ExplanationScreen} />
        <Stack.Screen name="Comparison" component={ComparisonScreen} />
        <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
        <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </View>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false, popToTopOnBlur: true }}
    >
      <Tabs.Screen name="scan" component={TabStack} />
      <Tabs.Screen name="history" component={TabStack} />
      <Tabs.Screen name="inventory" component={TabStack} />
      <Tabs.Screen name="settings" component={TabStack} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
});
