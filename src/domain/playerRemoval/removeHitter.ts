import partition from 'lodash/partition';
import { getRecord, type ChangeSet, type Database, type RecordContext } from '../database';
import { replaceHitterInGames } from './replaceHitter';

function filterByHitter<Item extends { hitterId: string | null }>(records: readonly Item[], hitterId: string): Item[] {
    return records.filter((record) => record.hitterId === hitterId);
}

/** Removes the hitter, the pitches to him and his notes. Pitch counts, outs and runs of every game are unchanged. */
export function removeHitter(database: Database, hitterId: string, context: RecordContext): ChangeSet {
    const { games, outings } = replaceHitterInGames(database, { hitterId, replacementId: null }, context);
    const sequences = filterByHitter(database.pitchSequences, hitterId);
    const [sharedSequences, ownSequences] = partition(sequences, ({ pitcherId }) => pitcherId !== null);
    return {
        outings,
        upsert: { games, pitchSequences: sharedSequences.map((sequence) => ({ ...sequence, hitterId: null })) },
        remove: {
            hitters: [hitterId],
            scoutingNotes: filterByHitter(database.scoutingNotes, hitterId).map(({ id }) => id),
            pitchSequences: ownSequences.map(({ id }) => id),
        },
    };
}

/** Moves every reference to `duplicateId` to `keptId` and removes the duplicate. Appearances keep their batting side. */
export function mergeHitterRecords(
    database: Database,
    { keptId, duplicateId }: { keptId: string; duplicateId: string },
    context: RecordContext
): ChangeSet {
    if (keptId === duplicateId) throw new RangeError(`keptId and duplicateId are both "${keptId}".`);
    const kept = getRecord(database.hitters, keptId);
    const duplicate = getRecord(database.hitters, duplicateId);
    const { games, outings } = replaceHitterInGames(database, { hitterId: duplicateId, replacementId: keptId }, context);
    const mergedHitter = {
        ...kept,
        jerseyNumber: kept.jerseyNumber || duplicate.jerseyNumber,
        teamName: kept.teamName || duplicate.teamName,
        archived: kept.archived && duplicate.archived,
    };
    return {
        outings,
        upsert: {
            games,
            hitters: [mergedHitter],
            scoutingNotes: filterByHitter(database.scoutingNotes, duplicateId).map((note) => ({ ...note, hitterId: keptId })),
            pitchSequences: filterByHitter(database.pitchSequences, duplicateId).map((item) => ({ ...item, hitterId: keptId })),
        },
        remove: { hitters: [duplicateId] },
    };
}
