import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import type { ChangeSet } from '../../domain/database';
import type { StorageStatus } from '../../storage/DatabaseRepository';
import { createChangeMatcher, databaseReplaced } from '../changeActions';

export type LoadFailure = 'unreadable' | 'newerVersion';

export interface PersistenceState extends StorageStatus {
    readonly loadStatus: 'loading' | 'ready' | LoadFailure;
    /** True from a failed write until everything in memory is stored. */
    readonly hasUnsavedChanges: boolean;
    /** How many changes `damagedOutingMiddleware` has rejected. */
    readonly rejectedChangeCount: number;
}

const initialState: PersistenceState = {
    loadStatus: 'loading',
    hasUnsavedChanges: false,
    rejectedChangeCount: 0,
    damagedOutingIds: [],
    snapshot: null,
    hasUnreadableSnapshot: false,
};

export function listRemovedOutingIds({ remove }: ChangeSet): string[] {
    return [...(remove?.games ?? []), ...(remove?.bullpenSessions ?? [])];
}

export const persistenceSlice = createSlice({
    name: 'persistence',
    initialState,
    reducers: {
        loadSucceeded(state, { payload }: PayloadAction<StorageStatus>) {
            Object.assign(state, payload);
            state.loadStatus = 'ready';
            state.hasUnsavedChanges = false;
        },
        loadFailed(state, { payload }: PayloadAction<LoadFailure>) {
            state.loadStatus = payload;
        },
        saveFailed(state) {
            state.hasUnsavedChanges = true;
        },
        saveRecovered(state) {
            state.hasUnsavedChanges = false;
        },
        outingsRecovered(state, { payload }: PayloadAction<string[]>) {
            state.damagedOutingIds = difference(state.damagedOutingIds, payload);
        },
        changeRejected(state) {
            state.rejectedChangeCount += 1;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(databaseReplaced, (state) => {
                state.damagedOutingIds = [];
            })
            .addMatcher(
                createChangeMatcher((changes) => listRemovedOutingIds(changes).length > 0),
                (state, { payload }) => {
                    state.damagedOutingIds = difference(state.damagedOutingIds, listRemovedOutingIds(payload));
                }
            ),
});

export const { loadSucceeded, loadFailed, saveFailed, saveRecovered, outingsRecovered, changeRejected } = persistenceSlice.actions;
