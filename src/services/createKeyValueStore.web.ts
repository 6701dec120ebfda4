import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../types/keyValueStore';

/**
 * Browser tabs share `localStorage`, and the stored format has one writer. The tab opened last is that writer; an
 * earlier tab rejects every write and reloads when it regains the focus.
 */
export function createKeyValueStore(): KeyValueStore {
  let isSuperseded = false;
  const channel = new BroadcastChannel('shelfpeek-storage');
  channel.postMessage('opened');
  channel.onmessage = () => {
    isSuperseded = true;
    window.addEventListener('focus', () => window.location.reload(), { once: true });
  };

  function rejectWrite(): Promise<void> {
    return Promise.reject(new Error('Another tab owns localStorage.'));
  }

  return {
    getAllKeys: AsyncStorage.getAllKeys,
    multiGet: AsyncStorage.multiGet,
    multiSet: (entries) => (isSuperseded ? rejectWrite() : AsyncStorage.multiSet(entries)),
    multiRemove: (keys) => (isSuperseded ? rejectWrite() : AsyncStorage.multiRemove(keys)),
  };
}
