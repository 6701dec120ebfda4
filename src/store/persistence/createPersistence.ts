import type { AppServices } from '../../types/appServices';
import type { BackgroundWorker, StoreAccess } from '../storeTypes';
import { loadCompleted } from './storageSlice';

export interface Persistence extends BackgroundWorker {
  /** Resolves when the stored product with `barcode`, if any, is in the state. */
  loadProduct(barcode: string): Promise<void>;
  /** Resolves when every stored record is in the state. */
  waitUntilLoaded(): Promise<void>;
  /** Resolves after the next write attempt: true when every earlier change is stored. */
  flushWrites(): Promise<boolean>;
}

export function createPersistence(_services: AppServices, store: StoreAccess): Persistence {
  return {
    start: () => void store.dispatch(loadCompleted()),
    stop: () => undefined,
    loadProduct: async () => undefined,
    waitUntilLoaded: async () => undefined,
    flushWrites: async () => false,
  };
}
