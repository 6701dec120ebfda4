import { createAction } from '@reduxjs/toolkit';
import type { UserData } from '../types/userData';

/** Replaces whole collections, after a read from storage or a restore. */
export const userDataReplaced = createAction<Partial<UserData>>('userData/replaced');

/** Empties every collection and resets the settings, except `disclaimerAccepted` and `notificationPermission`. */
export const allDataDeleted = createAction('userData/deleted');
