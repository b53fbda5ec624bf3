import { DEFAULT_SETTINGS, type Settings } from '../model';
import { COLLECTION_NAMES, type CollectionName, type Collections } from './collections';
import { createOutingTable, type OutingTable } from './outingTable';

/** An immutable snapshot of everything that the user has stored. */
export interface Database extends Collections {
    readonly outings: OutingTable;
    readonly settings: Settings;
}

/** The sources of ids and time for pure functions that create records. */
export interface RecordContext {
    readonly createId: () => string;
    /** ISO datetime of the action. */
    readonly timestamp: string;
}

export const EMPTY_DATABASE: Database = {
    ...(Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []])) as Record<CollectionName, never[]>),
    outings: createOutingTable({}),
    settings: DEFAULT_SETTINGS,
};
