import times from 'lodash/times';
import type { KeyValueStorage } from '../services/types';
import type { ValueLocation, ValueLocations } from './manifest';

const KEY_PREFIX = 'moundside/';
export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

export function getPartKey(name: string, generation: number, partIndex: number): string {
    return `${KEY_PREFIX}${name}/${generation}.${partIndex}`;
}

/** The inverse of `getPartKey`. Returns 0 for any other key. */
export function getKeyGeneration(key: string): number {
    return Number(/\/(\d+)\.\d+$/.exec(key)?.[1] ?? 0);
}

export function listValueKeys(name: string, [generation, partCount]: ValueLocation): string[] {
    return times(partCount, (partIndex) => getPartKey(name, generation, partIndex));
}

export function listReferencedKeys(values: ValueLocations): string[] {
    return Object.entries(values).flatMap(([name, location]) => listValueKeys(name, location));
}

export async function listStoredKeys(storage: KeyValueStorage): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}
