import { createSlice, original, type Reducer } from '@reduxjs/toolkit';
import { EMPTY_DATABASE, type ChangeSet, type Database } from '../domain/database';
import { createChangeMatcher, databaseReplaced } from './changeActions';

interface DatabaseSliceOptions<Name extends keyof Database> {
    name: Name;
    isAffectedBy: (changes: ChangeSet) => boolean;
    applyChanges: (state: Database[Name], changes: ChangeSet) => Database[Name];
}

/**
 * Creates the slice that holds `Database[name]` and returns its reducer. Each result is shallowly frozen, which stops Immer
 * from traversing every record in it.
 */
export function createDatabaseSlice<Name extends keyof Database>({
    name,
    isAffectedBy,
    applyChanges,
}: DatabaseSliceOptions<Name>): Reducer<Database[Name]> {
    const initialState: unknown = EMPTY_DATABASE[name];
    const slice = createSlice({
        name,
        initialState,
        reducers: {},
        extraReducers: (builder) =>
            builder
                .addCase(databaseReplaced, (_state, { payload }) => Object.freeze(payload[name]))
                .addMatcher(createChangeMatcher(isAffectedBy), (state, { payload }) =>
                    Object.freeze(applyChanges(original(state) as Database[Name], payload))
                ),
    });
    return slice.reducer as Reducer<Database[Name]>;
}
