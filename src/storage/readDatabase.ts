import unionBy from 'lodash/unionBy';
import {
    COLLECTION_NAMES,
    COLLECTION_SCHEMAS,
    createOutingTable,
    type CollectionName,
    type Collections,
    type Database,
    type OutingLog,
} from '../domain/database';
import { DEFAULT_SETTINGS, settingsSchema, type Hitter, type Settings } from '../domain/model';
import type { KeyValueStorage } from '../services/types';
import type { ValueLocations } from './manifest';
import { parseStoredCollection, parseStoredOuting, parseStoredRecord } from './storedShapes';
import { parseOutingId } from './valueNames';
import { readValue } from './valueParts';

export interface OutingReadResult {
    readonly logs: Record<string, OutingLog>;
    readonly damagedOutingIds: string[];
    /** `StoredOuting.newHitters` by value name, where it is not empty. */
    readonly newHittersByName: Map<string, readonly Hitter[]>;
}

export interface DatabaseReadResult extends Omit<OutingReadResult, 'logs'> {
    readonly database: Database;
    /** The content of the `hitters` value. */
    readonly listedHitters: readonly Hitter[];
}

async function readCollection(storage: KeyValueStorage, values: ValueLocations, name: CollectionName): Promise<unknown[]> {
    const location = values[name];
    return location ? parseStoredCollection(COLLECTION_SCHEMAS[name], await readValue(storage, name, location)) : [];
}

async function readSettings(storage: KeyValueStorage, { settings }: ValueLocations): Promise<Settings> {
    return settings ? parseStoredRecord(settingsSchema, await readValue(storage, 'settings', settings)) : DEFAULT_SETTINGS;
}

/** Reads the outings among `values` concurrently. One that cannot be read is reported and does not affect the others. */
export async function readOutings(storage: KeyValueStorage, values: ValueLocations): Promise<OutingReadResult> {
    const reads = Object.entries(values).flatMap(([name, location]) => {
        const outingId = parseOutingId(name);
        if (outingId === null) return [];
        return readValue(storage, name, location)
            .then((value) => ({ name, outingId, outing: parseStoredOuting(value) }))
            .catch(() => ({ name, outingId, outing: null }));
    });
    const result: OutingReadResult = { logs: {}, damagedOutingIds: [], newHittersByName: new Map() };
    for (const { name, outingId, outing } of await Promise.all(reads)) {
        if (outing) result.logs[outingId] = outing.log;
        else result.damagedOutingIds.push(outingId);
        if (outing?.newHitters.length) result.newHittersByName.set(name, outing.newHitters);
    }
    return result;
}

/** Reads all `values` concurrently and writes nothing. Rejects when a collection or the settings cannot be read. */
export async function readDatabase(storage: KeyValueStorage, values: ValueLocations): Promise<DatabaseReadResult> {
    const [collectionEntries, settings, { logs, damagedOutingIds, newHittersByName }] = await Promise.all([
        Promise.all(COLLECTION_NAMES.map(async (name) => [name, await readCollection(storage, values, name)])),
        readSettings(storage, values),
        readOutings(storage, values),
    ]);
    const collections = Object.fromEntries(collectionEntries) as Collections;
    const listedHitters = collections.hitters;
    const newHitters = [...newHittersByName.values()].flat();
    const hitters = newHitters.length === 0 ? listedHitters : unionBy(listedHitters, newHitters, 'id');
    const database = { ...collections, hitters, settings, outings: createOutingTable(logs) };
    return { database, damagedOutingIds, newHittersByName, listedHitters };
}
