import type { Reducer, ReducersMapObject } from '@reduxjs/toolkit';
import {
    applyCollectionChanges,
    applyOutingChanges,
    COLLECTION_NAMES,
    type CollectionName,
    type Collections,
    type Database,
} from '../domain/database';
import { createDatabaseSlice } from './createDatabaseSlice';

function createCollectionSlice<Name extends CollectionName>(name: Name): Reducer<Database[Name]> {
    return createDatabaseSlice({
        name,
        isAffectedBy: ({ upsert, remove }) => Boolean(upsert?.[name] ?? remove?.[name]),
        applyChanges: (records, changes) => applyCollectionChanges(records, name, changes) as Database[Name],
    });
}

/** One slice per model. Pitches, plate appearances and game events share `outings`, which partitions them by outing. */
export const databaseReducers: ReducersMapObject<Database> = {
    ...(Object.fromEntries(COLLECTION_NAMES.map((name) => [name, createCollectionSlice(name)])) as ReducersMapObject<Collections>),
    outings: createDatabaseSlice({
        name: 'outings',
        isAffectedBy: ({ outings }) => outings !== undefined,
        applyChanges: (table, { outings = {} }) => applyOutingChanges(table, outings),
    }),
    settings: createDatabaseSlice({
        name: 'settings',
        isAffectedBy: ({ settings }) => settings !== undefined,
        applyChanges: (settings, changes) => ({ ...settings, ...changes.settings }),
    }),
};
