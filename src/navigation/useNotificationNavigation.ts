import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch } from '../hooks/useAppStore';
import { subscribeToNotificationTaps } from '../store/notifications/notificationThunks';
import type { RootRoutes } from './routes';

type RootNavigation = NavigationContainerRef<RootRoutes>;

function openItem(navigation: RootNavigation, itemId: string): void {
  const params = navigation.getCurrentRoute()?.params;
  if (params && 'itemId' in params && params.itemId === itemId) return;
  // navigate would give itemId to a form that is open for another item, and that form would save over this item.
  navigation.dispatch(StackActions.push('InventoryItem', { itemId }));
}

function openInventory(navigation: RootNavigation): void {
  navigation.navigate('Tabs', { screen: 'inventory', params: { screen: 'Home', pop: true } }, { pop: true });
}

/** Opens the item of a tapped notification. `navigation` is `undefined` until the navigator is ready. */
export function useNotificationNavigation(navigation: RootNavigation | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!navigation) return undefined;
    return dispatch(
      subscribeToNotificationTaps((itemId) =>
        itemId === undefined ? openInventory(navigation) : openItem(navigation, itemId),
      ),
    );
  }, [dispatch, navigation]);
}
