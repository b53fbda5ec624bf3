import { findRecord, type Database } from '../domain/database';
import { memoizeByIdentity } from '../domain/memoize';
import type { Hitter } from '../domain/model';
import type { KeyValueStorage } from '../services/types';
import type { Manifest } from './manifest';
import type { DatabaseReadResult } from './readDatabase';
import { getPartKey } from './storageKeys';
import type { TransactionalStorage } from './TransactionalStorage';
import { findValue, getOutingValueName, listChangedValueNames, parseOutingId } from './valueNames';
import { serializeParts } from './valueParts';

/** The returned function finds the hitters appended to `listedHitters`, or null when `hitters` differs from it in any other way. */
const getAppendedHitterLookup = memoizeByIdentity((listedHitters: readonly Hitter[]) =>
    memoizeByIdentity((hitters: readonly Hitter[]) =>
        listedHitters.every((hitter, index) => hitter === hitters[index]) ? hitters.slice(listedHitters.length) : null
    )
);

/**
 * Writes the difference between the stored database and a later one. A change to one key overwrites it, and any other change
 * is a transaction. A hitter who is created by a pitch is stored in that game's value, so that the pitch is still one write.
 */
export class ChangeWriter {
    private storedDatabase: Database;
    /** The content of the `hitters` value; null when a failed write left it unknown. */
    private listedHitters: readonly Hitter[] | null;
    /** The outing values that may hold `newHitters`. */
    private namesWithHitters: string[];
    /** The values to write. A failed write leaves its values here, because it may still have been applied. */
    private readonly dirtyNames = new Set<string>();
    private readonly damagedOutingIds: readonly string[];

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly transactions: TransactionalStorage,
        { database, listedHitters, newHittersByName, damagedOutingIds }: DatabaseReadResult
    ) {
        this.storedDatabase = database;
        this.listedHitters = listedHitters;
        this.namesWithHitters = [...newHittersByName.keys()];
        this.damagedOutingIds = damagedOutingIds;
    }

    async writeChanges(database: Database, manifest: Manifest): Promise<void> {
        for (const name of listChangedValueNames(this.storedDatabase, database)) this.dirtyNames.add(name);
        // A damaged log is not in memory, so its deletion shows only in the absence of its game or session.
        for (const outingId of this.damagedOutingIds) {
            const name = getOutingValueName(outingId);
            const outing = findRecord(database.games, outingId) ?? findRecord(database.bullpenSessions, outingId);
            if (!outing && manifest.values[name]) this.dirtyNames.add(name);
        }
        if (this.dirtyNames.size === 0) return;
        if (!(await this.overwriteSingleKey(database, manifest))) await this.commitDirtyValues(database, manifest);
        this.dirtyNames.clear();
        this.storedDatabase = database;
    }

    /** Resolves to false, having written nothing, when the dirty values do not fit one existing key. */
    private async overwriteSingleKey(database: Database, manifest: Manifest): Promise<boolean> {
        const names = new Set([...this.dirtyNames, ...this.namesWithHitters]);
        names.delete('hitters');
        const [name = 'hitters'] = names;
        const location = manifest.values[name];
        const value = findValue(database, name);
        if (names.size > 1 || location?.[1] !== 1 || !value) return false;
        const newHitters =
            name === 'hitters' ? [] : this.listedHitters && getAppendedHitterLookup(this.listedHitters)(database.hitters);
        if (!newHitters || (newHitters.length > 0 && parseOutingId(name) === null)) return false;
        const [part, secondPart] = serializeParts(newHitters.length > 0 ? { ...value, newHitters } : value);
        if (part === undefined || secondPart !== undefined) return false;

        if (name === 'hitters') this.listedHitters = null;
        if (newHitters.length > 0) this.namesWithHitters = [name];
        await this.storage.setItem(getPartKey(name, location[0], 0), part);
        if (newHitters.length === 0) this.markHittersListed(database);
        return true;
    }

    private async commitDirtyValues(database: Database, manifest: Manifest): Promise<void> {
        for (const name of this.namesWithHitters) this.dirtyNames.add(name).add('hitters');
        await this.transactions.commitTransaction(async (writeValue) => {
            const values = { ...manifest.values };
            for (const name of this.dirtyNames) {
                const value = findValue(database, name);
                if (value) values[name] = await writeValue(name, value);
                else delete values[name];
            }
            return { ...manifest, values };
        });
        this.markHittersListed(database);
    }

    private markHittersListed({ hitters }: Database): void {
        this.listedHitters = hitters;
        this.namesWithHitters = [];
    }
}
