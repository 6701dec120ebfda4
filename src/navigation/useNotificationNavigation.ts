import type { NavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './routes';

/** Opens the item of a tapped notification. `navigation` is `undefined` until the navigator is ready. */
export function useNotificationNavigation(_navigation: NavigationContainerRef<RootRoutes> | undefined): void {}
