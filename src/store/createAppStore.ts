import { configureStore, createListenerMiddleware, type Store, type UnknownAction } from '@reduxjs/toolkit';
import type { AppServices } from '../types/appServices';
import { createLookupQueue } from './lookup/createLookupQueue';
import { createNotificationSync } from './notifications/createNotificationSync';
import { createPersistence } from './persistence/createPersistence';
import { rootReducer, type RootState } from './rootReducer';
import { createLanguageSync } from './settings/createLanguageSync';
import type { AppDispatch, StoreAccess, ThunkExtra } from './storeTypes';

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  stopWorkers(): void;
}

/** Creates the store and starts its background workers, which load the stored data. */
export function createAppStore(services: AppServices): AppStore {
  const listenerMiddleware = createListenerMiddleware<RootState>();
  const storeAccess: StoreAccess = {
    dispatch: ((action: UnknownAction) => store.dispatch(action)) as AppDispatch,
    getState: () => store.getState(),
    subscribeToActions: (listener) =>
      listenerMiddleware.startListening({
        predicate: () => true,
        effect: (action, api) => listener(action, api.getState(), api.getOriginalState()),
      }),
  };

  const persistence = createPersistence(services, storeAccess);
  const lookupQueue = createLookupQueue(services, storeAccess, persistence);
  const notificationSync = createNotificationSync(services, storeAccess);
  const extraArgument: ThunkExtra = { services, persistence, lookupQueue, notificationSync };

  const store = configureStore({
    reducer: rootReducer,
    // Both checks traverse the whole state on every action, and the history is unbounded.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).prepend(
        listenerMiddleware.middleware,
      ),
    devTools: false,
  });

  // Listeners run in this order, so notifications are always composed in the current language.
  const workers = [createLanguageSync(services, storeAccess), persistence, lookupQueue, notificationSync];
  workers.forEach((worker) => worker.start());
  return { ...store, stopWorkers: () => workers.forEach((worker) => worker.stop()) };
}
