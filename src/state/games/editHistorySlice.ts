import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { EditRecord } from '../../domain/gameEditing';
import { databaseReplaced } from '../changeActions';

const MAX_RECORD_COUNT = 20;

const initialState: readonly EditRecord[] = [];

/** The edits of the most recently edited game, oldest first. They are not persisted. */
export const editHistorySlice = createSlice({
    name: 'editHistory',
    initialState,
    reducers: {
        editRecordAdded: (records, { payload }: PayloadAction<EditRecord>) =>
            [...(original(records) ?? []).filter(({ gameId }) => gameId === payload.gameId), payload].slice(-MAX_RECORD_COUNT),
        editRecordRemoved: (records) => void records.pop(),
    },
    extraReducers: (builder) => builder.addCase(databaseReplaced, () => initialState),
});

export const { editRecordAdded, editRecordRemoved } = editHistorySlice.actions;
