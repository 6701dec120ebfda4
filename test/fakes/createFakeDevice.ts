import type { DeviceBridge, VibrationPattern } from '../../src/types/appServices';

export function createFakeDevice() {
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const appStateListeners = new Set<(isForeground: boolean) => void>();
  const device = {
    isConnected: true,
    languageTags: ['en-GB'],
    vibrations: [] as VibrationPattern[],
    imageCacheClearCount: 0,
    setConnected(isConnected: boolean) {
      device.isConnected = isConnected;
      connectivityListeners.forEach((listener) => listener(isConnected));
    },
    setForeground(isForeground: boolean) {
      appStateListeners.forEach((listener) => listener(isForeground));
    },
  };
  const bridge: DeviceBridge = {
    subscribeToConnectivity(listener) {
      connectivityListeners.add(listener);
      listener(device.isConnected);
      return () => connectivityListeners.delete(listener);
    },
    subscribeToAppState(listener) {
      appStateListeners.add(listener);
      return () => appStateListeners.delete(listener);
    },
    getLanguageTags: () => device.languageTags,
    vibrate: (pattern) => device.vibrations.push(pattern),
    async clearImageCache() {
      device.imageCacheClearCount += 1;
    },
  };
  return Object.assign(device, bridge);
}
