import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AppServices, Unsubscribe } from '../types/appServices';
import type { LookupQueue } from './lookup/createLookupQueue';
import type { NotificationSync } from './notifications/createNotificationSync';
import type { Persistence } from './persistence/createPersistence';
import type { RootState } from './rootReducer';

export interface ThunkExtra {
  services: AppServices;
  persistence: Persistence;
  lookupQueue: LookupQueue;
  notificationSync: NotificationSync;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export type ActionListener = (action: UnknownAction, state: RootState, previousState: RootState) => void;

/** The store as a background worker sees it. None of these can be called before the worker's `start`. */
export interface StoreAccess {
  dispatch: AppDispatch;
  getState(): RootState;
  /** Calls `listener` synchronously after the reducers have handled each action. */
  subscribeToActions(listener: ActionListener): Unsubscribe;
}

export interface BackgroundWorker {
  start(): void;
  /** Removes the worker's timers and subscriptions. */
  stop(): void;
}
