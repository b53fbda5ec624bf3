import type { KeyValueStorage } from '../src/services/types';

/** Android writes a larger value but cannot read it back. */
export const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
/** The database size that app.json configures. */
export const ANDROID_MAX_TOTAL_BYTES = 512 * 1024 * 1024;

export interface StorageOperation {
    readonly method: keyof KeyValueStorage;
    readonly key: string;
    readonly value?: string;
}

/** An in-memory `KeyValueStorage` with Android's size limits and injectable faults. */
export class MemoryStorage implements KeyValueStorage {
    readonly items: Map<string, string>;
    capacityBytes = ANDROID_MAX_TOTAL_BYTES;
    usedBytes = 0;
    /** Called before each operation, which throws without effect when the result is true. */
    shouldFail: (operation: StorageOperation) => boolean = () => false;
    /** Called after each write, which throws although it took effect when the result is true. */
    shouldFailAfterWrite: (operation: StorageOperation) => boolean = () => false;

    constructor(items: Iterable<readonly [string, string]> = []) {
        this.items = new Map(items);
        for (const value of this.items.values()) this.usedBytes += Buffer.byteLength(value);
    }

    async getItem(key: string): Promise<string | null> {
        this.injectFault({ method: 'getItem', key });
        const value = this.items.get(key) ?? null;
        // The length test skips the byte count for values that cannot reach the limit at 3 bytes per code unit.
        if (value !== null && value.length * 3 > ANDROID_MAX_VALUE_BYTES && Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES) {
            throw new Error(`Row too big to fit into CursorWindow: key "${key}".`);
        }
        return value;
    }

    async setItem(key: string, value: string): Promise<void> {
        this.injectFault({ method: 'setItem', key, value });
        const usedBytes = this.usedBytes + Buffer.byteLength(value) - Buffer.byteLength(this.items.get(key) ?? '');
        if (usedBytes > this.capacityBytes)
            throw new Error(`Database or disk is full: ${usedBytes} of ${this.capacityBytes} bytes.`);
        this.usedBytes = usedBytes;
        this.items.set(key, value);
        this.injectFault({ method: 'setItem', key, value }, this.shouldFailAfterWrite);
    }

    async removeItem(key: string): Promise<void> {
        this.injectFault({ method: 'removeItem', key });
        this.usedBytes -= Buffer.byteLength(this.items.get(key) ?? '');
        this.items.delete(key);
        this.injectFault({ method: 'removeItem', key }, this.shouldFailAfterWrite);
    }

    async getAllKeys(): Promise<string[]> {
        this.injectFault({ method: 'getAllKeys', key: '' });
        return [...this.items.keys()];
    }

    private injectFault(operation: StorageOperation, shouldFail = this.shouldFail): void {
        if (shouldFail(operation)) throw new Error(`Injected fault in ${operation.method}("${operation.key}").`);
    }
}
