import max from 'lodash/max';
import type { KeyValueStorage } from '../services/types';
import { EMPTY_MANIFEST, type Manifest, type ValueLocation } from './manifest';
import { listRetainedKeys } from './snapshots';
import { getKeyGeneration, getPartKey, listStoredKeys, MANIFEST_KEY } from './storageKeys';
import { MAX_ITEM_BYTES, padItem, serializeParts } from './valueParts';

/** Writes `value` under keys that no manifest references yet. */
type ValueWriter = (name: string, value: unknown) => Promise<ValueLocation>;

/**
 * Atomic multi-value writes over a store that can only write one key at a time. A transaction writes new keys, then the
 * manifest that references them, then removes the keys that are no longer referenced. Calls must not overlap.
 */
export class TransactionalStorage {
    /** The committed manifest. Null while the stored one is unread or unreadable. */
    manifest: Manifest | null = null;
    /** True after a manifest write threw, because that write may still have been applied. */
    private isManifestUncertain = false;

    constructor(private readonly storage: KeyValueStorage) {}

    /** Commits the manifest that `writeValues` returns. */
    async commitTransaction(writeValues: (writeValue: ValueWriter) => Promise<Manifest>): Promise<void> {
        const storedKeys = await listStoredKeys(this.storage);
        // With this, values without a manifest always mean damage, and never an interrupted first transaction.
        if (storedKeys.length === 0) await this.writeManifest(EMPTY_MANIFEST);
        const generation = (max(storedKeys.map(getKeyGeneration)) ?? 0) + 1;
        const writtenKeys: string[] = [];
        const writeValue: ValueWriter = async (name, value) => {
            const parts = serializeParts(value);
            for (const [partIndex, part] of parts.entries()) {
                const key = getPartKey(name, generation, partIndex);
                writtenKeys.push(key);
                await this.storage.setItem(key, part);
            }
            return [generation, parts.length];
        };
        try {
            await this.writeManifest(await writeValues(writeValue));
        } catch (error) {
            if (!this.isManifestUncertain) await this.removeKeys(writtenKeys);
            throw error;
        }
        await this.removeUnreferencedKeys();
    }

    /** Writes the committed manifest again if a failed transaction may have replaced it. */
    async rollBackUncertainCommit(): Promise<void> {
        if (!this.isManifestUncertain || !this.manifest) return;
        await this.writeManifest(this.manifest);
        await this.removeUnreferencedKeys();
    }

    /** Resolves to whether all are removed. The rest are removed by the next transaction or start. */
    async removeUnreferencedKeys(): Promise<boolean> {
        if (this.isManifestUncertain || !this.manifest) return false;
        try {
            const retainedKeys = new Set(await listRetainedKeys(this.storage, this.manifest));
            await this.removeKeys((await listStoredKeys(this.storage)).filter((key) => !retainedKeys.has(key)));
            return true;
        } catch {
            return false;
        }
    }

    private async writeManifest(manifest: Manifest): Promise<void> {
        // The manifest is ASCII, so its length is its size.
        const json = padItem(JSON.stringify(manifest));
        if (json.length > MAX_ITEM_BYTES) throw new RangeError(`Manifest size ${json.length} exceeds ${MAX_ITEM_BYTES} bytes.`);
        this.isManifestUncertain = true;
        await this.storage.setItem(MANIFEST_KEY, json);
        this.isManifestUncertain = false;
        this.manifest = manifest;
    }

    private async removeKeys(keys: readonly string[]): Promise<void> {
        for (const key of keys) await this.storage.removeItem(key);
    }
}
