import isEqual from 'lodash/isEqual';
import {
    applyChangeSet,
    COLLECTION_NAMES,
    findRecord,
    getOutingLog,
    type ChangeSet,
    type CollectionName,
    type Database,
    type Identified,
    type OutingLog,
} from '../../domain/database';
import { hasAllPlayers, listOutingPlayerIds } from '../../domain/game';
import type { OutingRecord } from '../../domain/model';

const OUTING_COLLECTIONS = ['games', 'bullpenSessions'] as const;
const PLAYER_COLLECTIONS = ['pitchers', 'hitters'] as const;
const INDEPENDENT_COLLECTIONS = ['scoutingNotes', 'pitchSequences', 'importMappings'] as const;

/** An import that was applied. */
export interface AppliedImport {
    readonly previousDatabase: Database;
    readonly changes: ChangeSet;
}

export interface ImportUndo extends ChangeSet {
    /** Imported outings that stay, because the user has changed them. */
    readonly keptOutingCount: number;
    /** New players who stay, because the user has changed them or other records refer to them. */
    readonly keptPlayerCount: number;
}

function collectReferencedPlayerIds(database: Database): Set<string | null> {
    const ids = new Set<string | null>();
    for (const record of OUTING_COLLECTIONS.flatMap<OutingRecord>((name) => database[name])) {
        const { pitcherIds, hitterIds } = listOutingPlayerIds(record, getOutingLog(database.outings, record.id));
        for (const id of [...pitcherIds, ...hitterIds]) ids.add(id);
    }
    for (const name of COLLECTION_NAMES) {
        for (const record of database[name]) {
            if ('pitcherId' in record) ids.add(record.pitcherId);
            if ('hitterId' in record) ids.add(record.hitterId);
        }
    }
    return ids;
}

/** Whether any record that the import wrote is still stored. */
export function canUndoImport(database: Database, { changes }: AppliedImport): boolean {
    return COLLECTION_NAMES.some((name) => changes.upsert?.[name]?.some(({ id }) => findRecord<Identified>(database[name], id)));
}

/** Reverses an import. Whatever the user has changed or built on since is kept, so that no work is lost and no reference breaks. */
export function revertImport(database: Database, { previousDatabase, changes }: AppliedImport): ImportUndo {
    const upsert: Partial<Record<CollectionName, Identified[]>> = {};
    const remove: Partial<Record<CollectionName, string[]>> = {};
    const outings: Record<string, OutingLog | null> = {};
    const undo = { upsert, remove, outings } as ChangeSet;

    /** Reverts the unchanged records of `name` that satisfy `canRevert`, and returns the number of stored ones that it left. */
    function revertRecords(name: CollectionName, canRevert: (id: string) => boolean, onRevert?: (id: string) => void): number {
        let keptCount = 0;
        for (const record of changes.upsert?.[name] ?? []) {
            const storedRecord = findRecord<Identified>(database[name], record.id);
            const previousRecord = findRecord<Identified>(previousDatabase[name], record.id);
            if (!isEqual(storedRecord, record) || !canRevert(record.id)) {
                keptCount += Number(storedRecord !== undefined);
                continue;
            }
            if (previousRecord) (upsert[name] ??= []).push(previousRecord);
            else (remove[name] ??= []).push(record.id);
            onRevert?.(record.id);
        }
        return keptCount;
    }

    const importedCountIds = new Set(changes.upsert?.externalOutings?.map(({ id }) => id));
    const correctedGameIds = new Set(
        database.externalOutings.filter(({ id }) => !importedCountIds.has(id)).map(({ gameId }) => gameId)
    );
    let keptOutingCount = 0;
    for (const name of OUTING_COLLECTIONS) {
        const findPreviousRecord = (id: string): OutingRecord | undefined => findRecord<OutingRecord>(previousDatabase[name], id);
        const canRevert = (id: string): boolean => {
            const previousRecord = findPreviousRecord(id);
            if (!isEqual(getOutingLog(database.outings, id), changes.outings?.[id])) return false;
            return previousRecord
                ? hasAllPlayers(database, previousRecord, getOutingLog(previousDatabase.outings, id))
                : !correctedGameIds.has(id);
        };
        keptOutingCount += revertRecords(name, canRevert, (id) => {
            outings[id] = findPreviousRecord(id) ? getOutingLog(previousDatabase.outings, id) : null;
        });
    }
    remove.externalOutings = database.externalOutings
        .filter(({ id, gameId }) => importedCountIds.has(id) && gameId !== null && gameId in outings)
        .map(({ id }) => id);
    for (const name of INDEPENDENT_COLLECTIONS) revertRecords(name, () => true);

    const referencedIds = collectReferencedPlayerIds(applyChangeSet(database, undo));
    let keptPlayerCount = 0;
    for (const name of PLAYER_COLLECTIONS) {
        keptPlayerCount += revertRecords(
            name,
            (id) => !referencedIds.has(id) || Boolean(findRecord<Identified>(previousDatabase[name], id))
        );
    }
    return { ...undo, keptOutingCount, keptPlayerCount };
}
