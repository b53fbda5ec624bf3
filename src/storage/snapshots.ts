import compact from 'lodash/compact';
import { z } from 'zod';
import type { KeyValueStorage } from '../services/types';
import type { Manifest, ValueLocation } from './manifest';
import { listReferencedKeys, listValueKeys, MANIFEST_KEY } from './storageKeys';
import { readValue } from './valueParts';

export const SNAPSHOT_VALUE_NAME = 'snapshot';

const snapshotSchema = z.object({ manifestJson: z.string().nullable(), keys: z.array(z.string()) });

/** A replaced manifest, verbatim, and the keys that are kept for it. The data itself is not copied. */
export type Snapshot = z.infer<typeof snapshotSchema>;

export async function readSnapshot(storage: KeyValueStorage, location: ValueLocation): Promise<Snapshot> {
    return snapshotSchema.parse(await readValue(storage, SNAPSHOT_VALUE_NAME, location));
}

/** Lists every key that must exist while `manifest` is the stored one. */
export async function listRetainedKeys(storage: KeyValueStorage, manifest: Manifest): Promise<string[]> {
    const { values, snapshot, unreadableSnapshot } = manifest;
    const snapshotKeys = await Promise.all(
        compact([snapshot?.location, unreadableSnapshot]).map(async (location) =>
            listValueKeys(SNAPSHOT_VALUE_NAME, location).concat((await readSnapshot(storage, location)).keys)
        )
    );
    return [MANIFEST_KEY].concat(listReferencedKeys(values), snapshotKeys.flat());
}
