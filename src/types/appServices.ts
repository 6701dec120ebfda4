import type { FileExchange } from './fileExchange';
import type { KeyValueStore } from './keyValueStore';
import type { NotificationScheduler } from './notificationScheduler';
import type { ProductSource } from './productSource';

export type Unsubscribe = () => void;

export type VibrationPattern = 'scan' | 'alert';

export interface DeviceBridge {
  /** Calls `listener` with the current state and then on every change. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribeToAppState(listener: (isForeground: boolean) => void): Unsubscribe;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  vibrate(pattern: VibrationPattern): void;
  clearImageCache(): Promise<void>;
}

/** Every side effect of the app. Only entry points construct these. */
export interface AppServices {
  keyValueStore: KeyValueStore;
  productSource: ProductSource;
  notificationScheduler: NotificationScheduler;
  fileExchange: FileExchange;
  device: DeviceBridge;
}
