import {
  addEventListener as addConnectivityListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { DeviceBridge, VibrationPattern } from '../types/appServices';

const VIBRATIONS: Record<VibrationPattern, () => Promise<void>> = {
  scan: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  alert: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function createDeviceBridge(): DeviceBridge {
  // The reachability probe polls a Google URL every 60 s.
  configureNetInfo({ reachabilityShouldRun: () => false });

  return {
    subscribeToConnectivity: (listener) => addConnectivityListener((state) => listener(state.isConnected !== false)),
    subscribeToAppState: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    // A device without a vibration motor rejects; the result is also shown on screen.
    vibrate: (pattern) => void VIBRATIONS[pattern]().catch(() => undefined),
    clearImageCache: async () => {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
