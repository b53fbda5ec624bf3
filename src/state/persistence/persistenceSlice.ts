import { createSlice } from '@reduxjs/toolkit';

export interface PersistenceState {
    loadStatus: 'loading' | 'ready' | 'failed';
    /** True from a failed write until everything in memory is stored. */
    hasUnsavedChanges: boolean;
}

const initialState: PersistenceState = { loadStatus: 'loading', hasUnsavedChanges: false };

export const persistenceSlice = createSlice({
    name: 'persistence',
    initialState,
    reducers: {
        loadSucceeded: (state) => ({ ...state, loadStatus: 'ready' as const }),
        loadFailed: (state) => ({ ...state, loadStatus: 'failed' as const }),
        saveFailed: (state) => ({ ...state, hasUnsavedChanges: true }),
        saveRecovered: (state) => ({ ...state, hasUnsavedChanges: false }),
    },
});

export const { loadSucceeded, loadFailed, saveFailed, saveRecovered } = persistenceSlice.actions;
