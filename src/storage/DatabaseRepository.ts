import type { Database } from '../domain/database';
import type { KeyValueStorage } from '../services/types';
import { CLEANUP_LIST_KEY, getPartKey, listReferencedKeys, listValueKeys, MANIFEST_KEY, type Manifest } from './manifest';
import { readDatabase, type StoredState } from './readDatabase';
import { listChangedValueNames, serializeValue } from './storedValues';

/**
 * Persists database snapshots atomically over a store that can only write one key at a time.
 *
 * A change to one key overwrites it in place. Any other change is a transaction: it writes new keys, then the manifest that
 * references them, then removes the replaced keys.
 */
export class DatabaseRepository {
    /** Null until a load succeeds, which keeps a failed read from being followed by a write. */
    private stored: StoredState | null = null;
    private queue: Promise<unknown> = Promise.resolve();
    /** Values whose stored content is unknown, because a write that threw may still have been applied. */
    private readonly dirtyNames = new Set<string>();
    private readonly cleanupKeys = new Set<string>();
    private isManifestUncertain = false;
    private generation = 0;

    constructor(private readonly storage: KeyValueStorage) {}

    load(): Promise<Database> {
        return this.enqueue(async () => {
            const stored = await readDatabase(this.storage);
            const cleanupJson = await this.storage.getItem(CLEANUP_LIST_KEY);
            for (const key of JSON.parse(cleanupJson ?? '[]') as string[]) this.cleanupKeys.add(key);
            this.generation = stored.manifest.generation;
            this.stored = stored;
            return stored.database;
        });
    }

    /** Stores the snapshot that `getDatabase` returns once earlier saves have settled, so queued saves coalesce. */
    save(getDatabase: () => Database): Promise<void> {
        return this.enqueue(() => this.writeDatabase(getDatabase()));
    }

    private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
        const result = this.queue.then(task, task);
        this.queue = result;
        return result;
    }

    private async writeDatabase(database: Database): Promise<void> {
        if (!this.stored) throw new Error('DatabaseRepository.save requires a successful load.');
        let { manifest } = this.stored;
        for (const name of listChangedValueNames(this.stored.database, database)) this.dirtyNames.add(name);
        const values = [...this.dirtyNames].map((name) => ({ name, parts: serializeValue(database, name) }));
        const [firstValue] = values;
        if (!firstValue) return;
        const location = manifest.values[firstValue.name];
        if (values.length === 1 && firstValue.parts.length === 1 && location?.[1] === 1 && !this.isManifestUncertain) {
            await this.storage.setItem(getPartKey(firstValue.name, location[0], 0), firstValue.parts.join(''));
        } else {
            manifest = await this.commitTransaction(manifest, values);
        }
        this.dirtyNames.clear();
        this.stored = { manifest, database };
        await this.removeUnreferencedKeys(manifest);
    }

    private async commitTransaction(manifest: Manifest, changedValues: { name: string; parts: string[] }[]): Promise<Manifest> {
        const generation = ++this.generation;
        const values = { ...manifest.values };
        for (const { name, parts } of changedValues) {
            const locations = [values[name] ?? [generation, 0], [generation, parts.length]] as const;
            for (const key of locations.flatMap((location) => listValueKeys(name, location))) this.cleanupKeys.add(key);
            if (parts.length > 0) values[name] = [generation, parts.length];
            else delete values[name];
        }
        const nextManifest = { ...manifest, generation, values };
        try {
            await this.storage.setItem(CLEANUP_LIST_KEY, JSON.stringify([...this.cleanupKeys]));
            for (const { name, parts } of changedValues) {
                for (const [partIndex, part] of parts.entries())
                    await this.storage.setItem(getPartKey(name, generation, partIndex), part);
            }
        } catch (error) {
            if (!this.isManifestUncertain) await this.removeUnreferencedKeys(manifest);
            throw error;
        }
        this.isManifestUncertain = true;
        await this.storage.setItem(MANIFEST_KEY, JSON.stringify(nextManifest));
        this.isManifestUncertain = false;
        return nextManifest;
    }

    private async removeUnreferencedKeys(manifest: Manifest): Promise<void> {
        if (this.cleanupKeys.size === 0) return;
        const referencedKeys = new Set(listReferencedKeys(manifest));
        try {
            for (const key of this.cleanupKeys) {
                if (!referencedKeys.has(key)) await this.storage.removeItem(key);
            }
            await this.storage.removeItem(CLEANUP_LIST_KEY);
            this.cleanupKeys.clear();
        } catch {
            // The data is already committed. The keys stay listed, and the next save removes them.
        }
    }
}
