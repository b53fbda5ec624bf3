import type { KeyValueStorage } from '../services/types';
import { listStoredKeys } from './storageKeys';

/** Returns a JSON file with the verbatim text of every stored key. A key whose read throws is listed with its error. */
export async function serializeRawData(storage: KeyValueStorage, exportedAt: string): Promise<string> {
    const items: Record<string, string | null> = {};
    const readErrors: Record<string, string> = {};
    for (const key of await listStoredKeys(storage)) {
        try {
            items[key] = await storage.getItem(key);
        } catch (error) {
            readErrors[key] = String(error);
        }
    }
    return JSON.stringify({ exportedAt, items, readErrors });
}
