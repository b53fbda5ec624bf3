import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { EMPTY_DATABASE, type Database } from '../domain/database';
import type { ProgressListener } from '../domain/task';
import type { KeyValueStorage } from '../services/types';
import { ChangeWriter } from './ChangeWriter';
import { EMPTY_MANIFEST, parseManifest, type Manifest, type SnapshotInfo, type ValueLocation } from './manifest';
import { readDatabase, readOutings, type DatabaseReadResult, type OutingReadResult } from './readDatabase';
import { readSnapshot, SNAPSHOT_VALUE_NAME, type Snapshot } from './snapshots';
import { listReferencedKeys, listStoredKeys, MANIFEST_KEY } from './storageKeys';
import { TransactionalStorage } from './TransactionalStorage';
import { getOutingValueName, findValue, listValueNames } from './valueNames';

export interface StorageStatus {
    /** Outings whose log is stored but unreadable, and therefore absent from the database. */
    readonly damagedOutingIds: readonly string[];
    readonly snapshot: SnapshotInfo | null;
    readonly hasUnreadableSnapshot: boolean;
}

export interface StoredState {
    readonly database: Database;
    readonly status: StorageStatus;
}

function createReadResult(database: Database): DatabaseReadResult {
    return { database, listedHitters: database.hitters, newHittersByName: new Map(), damagedOutingIds: [] };
}

/** Loads and stores the database. Each method is atomic, and calls must not overlap. */
export class DatabaseRepository {
    private readonly transactions: TransactionalStorage;
    /** Null until a load succeeds, which keeps a failed read from being followed by a save. */
    private changeWriter: ChangeWriter | null = null;

    constructor(private readonly storage: KeyValueStorage) {
        this.transactions = new TransactionalStorage(storage);
    }

    /** Writes nothing. */
    async loadDatabase(): Promise<StoredState> {
        const manifestJson = await this.storage.getItem(MANIFEST_KEY);
        const isFreshInstall = manifestJson === null && (await listStoredKeys(this.storage)).length === 0;
        const manifest = isFreshInstall ? EMPTY_MANIFEST : parseManifest(manifestJson);
        const readResult = await readDatabase(this.storage, manifest.values);
        this.transactions.manifest = manifest;
        return this.setStoredState(readResult);
    }

    loadOutings(outingIds: readonly string[]): Promise<OutingReadResult> {
        const names = new Set(outingIds.map(getOutingValueName));
        return readOutings(
            this.storage,
            pickBy(this.getManifest().values, (_location, name) => names.has(name))
        );
    }

    async saveDatabase(database: Database): Promise<void> {
        const manifest = this.getManifest();
        await this.transactions.rollBackUncertainCommit();
        await this.changeWriter?.writeChanges(database, manifest);
    }

    /** Stores `database` and keeps what it replaces as the snapshot. This is the one write allowed after a failed load. */
    async replaceDatabase(database: Database, timestamp: string, onProgress?: ProgressListener): Promise<StoredState> {
        const { manifest } = this.transactions;
        const snapshot = await this.createSnapshot();
        await this.transactions.commitTransaction(async (writeValue) => {
            const location = await writeValue(SNAPSHOT_VALUE_NAME, snapshot);
            const names = listValueNames(database);
            const values: Record<string, ValueLocation> = {};
            for (const [index, name] of names.entries()) {
                values[name] = await writeValue(name, findValue(database, name));
                await onProgress?.((index + 1) / names.length);
            }
            return {
                ...EMPTY_MANIFEST,
                values,
                snapshot: { cause: 'restore', createdAt: timestamp, location },
                unreadableSnapshot: manifest ? manifest.unreadableSnapshot : location,
            };
        });
        return this.setStoredState(createReadResult(database));
    }

    /** Exchanges the stored database with the snapshot. Rejects, changing nothing, when the snapshot is unreadable. */
    async swapWithSnapshot(timestamp: string): Promise<StoredState> {
        const { snapshot, unreadableSnapshot } = this.getManifest();
        if (!snapshot) throw new Error('swapWithSnapshot requires a snapshot.');
        const previousManifest = parseManifest((await readSnapshot(this.storage, snapshot.location)).manifestJson);
        const readResult = await readDatabase(this.storage, previousManifest.values);
        const hasBecomeReadable = isEqual(unreadableSnapshot, snapshot.location);
        await this.transactions.commitTransaction(async (writeValue) => ({
            ...EMPTY_MANIFEST,
            values: previousManifest.values,
            snapshot: {
                cause: snapshot.cause === 'restore' ? 'undo' : 'restore',
                createdAt: timestamp,
                location: await writeValue(SNAPSHOT_VALUE_NAME, await this.createSnapshot()),
            },
            unreadableSnapshot: hasBecomeReadable ? previousManifest.unreadableSnapshot : unreadableSnapshot,
        }));
        return this.setStoredState(readResult);
    }

    /** Removes all data, snapshots and damaged outings included. */
    async clearDatabase(): Promise<StoredState> {
        await this.transactions.commitTransaction(async () => EMPTY_MANIFEST);
        return this.setStoredState(createReadResult(EMPTY_DATABASE));
    }

    /** Finishes the cleanup of an interrupted transaction. Resolves to whether it is complete. */
    removeUnreferencedKeys(): Promise<boolean> {
        return this.transactions.removeUnreferencedKeys();
    }

    private getManifest(): Manifest {
        if (!this.transactions.manifest) throw new Error('DatabaseRepository requires a successful loadDatabase.');
        return this.transactions.manifest;
    }

    /** Without a readable manifest it is unknown which keys hold data, so all are kept. */
    private async createSnapshot(): Promise<Snapshot> {
        const { manifest } = this.transactions;
        if (manifest) return { manifestJson: JSON.stringify(manifest), keys: listReferencedKeys(manifest.values) };
        return { manifestJson: await this.storage.getItem(MANIFEST_KEY), keys: await listStoredKeys(this.storage) };
    }

    private setStoredState(readResult: DatabaseReadResult): StoredState {
        const { snapshot, unreadableSnapshot } = this.getManifest();
        const { database, damagedOutingIds } = readResult;
        this.changeWriter = new ChangeWriter(this.storage, this.transactions, readResult);
        return { database, status: { damagedOutingIds, snapshot, hasUnreadableSnapshot: unreadableSnapshot !== null } };
    }
}
