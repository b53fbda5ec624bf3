/** The version of stored data and of backup files. */
export const SCHEMA_VERSION = 1;

const KEY_PREFIX = 'moundside';
export const MANIFEST_KEY = `${KEY_PREFIX}/manifest`;
/** Lists the keys that a transaction may leave unreferenced, so that they are removed after a crash too. */
export const CLEANUP_LIST_KEY = `${KEY_PREFIX}/cleanup`;

/** Where a value is stored: the transaction that created its keys, and how many keys it spans. */
export type ValueLocation = readonly [generation: number, partCount: number];

/** Locations by value name: a collection name, `settings`, or `outing/<id>`. */
export type ValueLocations = Readonly<Record<string, ValueLocation>>;

/** The root record. Writing it commits a transaction. */
export interface Manifest {
    readonly schemaVersion: number;
    readonly generation: number;
    readonly values: ValueLocations;
}

export const EMPTY_MANIFEST: Manifest = { schemaVersion: SCHEMA_VERSION, generation: 0, values: {} };

export function getPartKey(name: string, generation: number, partIndex: number): string {
    return `${KEY_PREFIX}/${name}/${generation}.${partIndex}`;
}

export function listValueKeys(name: string, [generation, partCount]: ValueLocation): string[] {
    return Array.from({ length: partCount }, (_, partIndex) => getPartKey(name, generation, partIndex));
}

export function listReferencedKeys(manifest: Manifest): string[] {
    return Object.entries(manifest.values).flatMap(([name, location]) => listValueKeys(name, location));
}
