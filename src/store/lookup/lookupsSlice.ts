import { createSlice } from '@reduxjs/toolkit';
import type { FetchFailureCause } from '../../types/productSource';

export type LookupProgress = { phase: 'queued' } | { phase: 'loading' } | { phase: 'failed'; cause: FetchFailureCause };

/** Unfinished lookups by barcode. Not persisted. */
const initialState: Record<string, LookupProgress> = {};

export const lookupsSlice = createSlice({ name: 'lookups', initialState, reducers: {} });
