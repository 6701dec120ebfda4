import type { AppServices } from '../../types/appServices';
import type { Persistence } from '../persistence/createPersistence';
import type { BackgroundWorker, StoreAccess } from '../storeTypes';

export type LookupQueue = BackgroundWorker;

export function createLookupQueue(_services: AppServices, _store: StoreAccess, _persistence: Persistence): LookupQueue {
  return { start: () => undefined, stop: () => undefined };
}
