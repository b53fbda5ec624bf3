import { isJsonObject } from './jsonValues';

/** The version of stored data and of backup files. */
export const SCHEMA_VERSION = 1;

/** Where a value is stored: the transaction that created its keys, and how many keys it spans. */
export type ValueLocation = readonly [generation: number, partCount: number];

/** Locations by value name: a collection name, `settings`, or `outing/<id>`. */
export type ValueLocations = Readonly<Record<string, ValueLocation>>;

export interface SnapshotInfo {
    /** The action that replaced the data in the snapshot. */
    readonly cause: 'restore' | 'undo';
    readonly createdAt: string;
}

/** The root record. Writing it commits a transaction. */
export interface Manifest {
    readonly schemaVersion: number;
    readonly values: ValueLocations;
    /** The data that the last restore, or its undo, replaced. */
    readonly snapshot: (SnapshotInfo & { readonly location: ValueLocation }) | null;
    /** The snapshot of data that was unreadable when it was replaced. It outlives later restores. */
    readonly unreadableSnapshot: ValueLocation | null;
}

export const EMPTY_MANIFEST: Manifest = { schemaVersion: SCHEMA_VERSION, values: {}, snapshot: null, unreadableSnapshot: null };

export class NewerVersionError extends Error {}

/** Exceeds what the 512 MB Android database can hold. */
const MAX_PART_COUNT = 1000;

function isLocation(value: unknown): boolean {
    return Array.isArray(value) && value.length === 2 && value.every(Number.isInteger) && value[1] <= MAX_PART_COUNT;
}

function isManifest(value: unknown): value is Manifest {
    if (!isJsonObject(value)) return false;
    const { schemaVersion, values, snapshot, unreadableSnapshot } = value;
    return (
        schemaVersion === SCHEMA_VERSION &&
        isJsonObject(values) &&
        Object.values(values).every(isLocation) &&
        (unreadableSnapshot === null || isLocation(unreadableSnapshot)) &&
        (snapshot === null || (isJsonObject(snapshot) && isLocation(snapshot.location) && typeof snapshot.createdAt === 'string'))
    );
}

export function parseManifest(json: string | null): Manifest {
    const value: unknown = JSON.parse(json ?? 'null');
    if (isManifest(value)) return value;
    if (isJsonObject(value) && typeof value.schemaVersion === 'number' && value.schemaVersion > SCHEMA_VERSION) {
        throw new NewerVersionError(`Stored schemaVersion ${value.schemaVersion} is greater than ${SCHEMA_VERSION}.`);
    }
    throw new TypeError('The stored manifest is missing or has an invalid shape.');
}
