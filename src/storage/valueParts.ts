import type { KeyValueStorage } from '../services/types';
import type { ValueLocation } from './manifest';
import { getPartKey } from './storageKeys';

/** Android cannot read back a value over about 2 MB. */
export const MAX_ITEM_BYTES = 1_800_000;
/** One UTF-16 code unit takes up to 3 bytes in UTF-8. */
const MAX_PART_LENGTH = MAX_ITEM_BYTES / 3;
/** iOS keeps a value of up to 1,024 characters in a shared file, and moving a value into that file is not atomic. */
const MIN_ITEM_LENGTH = 1025;

export function padItem(json: string): string {
    return json.padEnd(MIN_ITEM_LENGTH);
}

/** Returns the JSON of `value`, split into parts that each fit one key. */
export function serializeParts(value: unknown): string[] {
    const json = JSON.stringify(value);
    const parts: string[] = [];
    for (let start = 0; start < json.length;) {
        // A surrogate pair must stay in one part, or UTF-8 encoding replaces both halves.
        const end = start + MAX_PART_LENGTH + Number((json.codePointAt(start + MAX_PART_LENGTH - 1) ?? 0) > 0xffff);
        parts.push(padItem(json.slice(start, end)));
        start = end;
    }
    return parts;
}

export async function readValue(storage: KeyValueStorage, name: string, [generation, partCount]: ValueLocation): Promise<unknown> {
    let json = '';
    for (let partIndex = 0; partIndex < partCount; partIndex += 1) {
        const part = await storage.getItem(getPartKey(name, generation, partIndex));
        if (part === null) throw new Error(`Part ${partIndex} of stored value "${name}" is missing.`);
        json += part;
    }
    return JSON.parse(json);
}
