import type { Settings } from '../model';
import { COLLECTION_NAMES, findRecord, type CollectionName, type Collections, type Identified } from './collections';
import type { Database } from './database';
import { applyOutingChanges, type OutingLog } from './outingTable';

/** Everything that one user action changes. It is applied, and persisted, atomically. */
export interface ChangeSet {
    /** Records that replace those with the same id, or are appended. */
    readonly upsert?: Partial<Collections>;
    /** Ids of records to remove. */
    readonly remove?: { readonly [Name in CollectionName]?: readonly string[] };
    /** Whole logs by outing id; null removes a log. */
    readonly outings?: Readonly<Record<string, OutingLog | null>>;
    readonly settings?: Partial<Settings>;
}

/** Applies the part of `changes` that addresses collection `name`. Returns `records` itself when there is none. */
export function applyCollectionChanges(
    records: readonly Identified[],
    name: CollectionName,
    changes: ChangeSet
): readonly Identified[] {
    const upserts: readonly Identified[] = changes.upsert?.[name] ?? [];
    const removedIds = changes.remove?.[name] ?? [];
    if (upserts.length === 0 && removedIds.length === 0) return records;
    const [firstUpsert] = upserts;
    if (upserts.length === 1 && removedIds.length === 0 && !findRecord(records, firstUpsert?.id)) return [...records, ...upserts];
    const recordsById = new Map([...records, ...upserts].map((record) => [record.id, record]));
    for (const id of removedIds) recordsById.delete(id);
    return [...recordsById.values()];
}

export function applyChangeSet(database: Database, changes: ChangeSet): Database {
    return {
        ...database,
        ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, applyCollectionChanges(database[name], name, changes)])),
        outings: applyOutingChanges(database.outings, changes.outings ?? {}),
        settings: changes.settings ? { ...database.settings, ...changes.settings } : database.settings,
    };
}
