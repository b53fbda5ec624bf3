import { createOutingTable, EMPTY_DATABASE, type Database, type OutingLog } from '../domain/database';
import type { KeyValueStorage } from '../services/types';
import { EMPTY_MANIFEST, listValueKeys, MANIFEST_KEY, SCHEMA_VERSION, type Manifest, type ValueLocation } from './manifest';
import { OUTING_NAME_PREFIX } from './storedValues';

export interface StoredState {
    readonly manifest: Manifest;
    readonly database: Database;
}

async function readValue(storage: KeyValueStorage, name: string, location: ValueLocation): Promise<unknown> {
    const parts = await Promise.all(listValueKeys(name, location).map((key) => storage.getItem(key)));
    return JSON.parse(parts.join(''));
}

/** Reads everything that the manifest references. Writes nothing. */
export async function readDatabase(storage: KeyValueStorage): Promise<StoredState> {
    const manifestJson = await storage.getItem(MANIFEST_KEY);
    const manifest = manifestJson === null ? EMPTY_MANIFEST : (JSON.parse(manifestJson) as Manifest);
    if (manifest.schemaVersion !== SCHEMA_VERSION)
        throw new Error(`Stored schemaVersion ${manifest.schemaVersion} is not supported.`);
    const rootValues: Record<string, unknown> = {};
    const logs: Record<string, OutingLog> = {};
    for (const [name, location] of Object.entries(manifest.values)) {
        const value = await readValue(storage, name, location);
        if (name.startsWith(OUTING_NAME_PREFIX)) logs[name.slice(OUTING_NAME_PREFIX.length)] = value as OutingLog;
        else rootValues[name] = value;
    }
    return { manifest, database: { ...EMPTY_DATABASE, ...rootValues, outings: createOutingTable(logs) } };
}
