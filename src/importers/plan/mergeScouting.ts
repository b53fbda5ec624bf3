import type { Collections, Database, RecordContext } from '../../domain/database';
import type { PitchSequence, ScoutingNote } from '../../domain/model';
import type { ImportSource, ResolvedNames } from '../sources/ImportSource';

type ScoutingRecord = ScoutingNote | PitchSequence;

function getContentKey(record: ScoutingRecord): string {
    return JSON.stringify([
        record.hitterId,
        'text' in record ? record.text : [record.name, record.calls.map(({ type, zone }) => [type, zone])],
    ]);
}

/**
 * Returns the records of `incoming` that are new or were edited later than their stored copy. A stored record with the same id
 * and creation time is a copy from an earlier transfer.
 */
function selectNewRecords<Item extends ScoutingRecord>(
    stored: readonly Item[],
    incoming: readonly Item[],
    context: RecordContext
): Item[] {
    const contentKeys = new Set(stored.map(getContentKey));
    const storedById = new Map(stored.map((record) => [record.id, record]));
    return incoming.flatMap((record) => {
        const sameIdRecord = storedById.get(record.id);
        if (contentKeys.has(getContentKey(record))) return [];
        if (!sameIdRecord) return record;
        if (sameIdRecord.createdAt !== record.createdAt) return { ...record, id: context.createId() };
        return 'updatedAt' in record && 'updatedAt' in sameIdRecord && record.updatedAt > sameIdRecord.updatedAt ? record : [];
    });
}

export function mergeScouting(
    database: Database,
    source: ImportSource,
    names: ResolvedNames,
    context: RecordContext
): Pick<Collections, 'scoutingNotes' | 'pitchSequences'> {
    const notes = source.scoutingNotes.map((note) => ({ ...note, hitterId: names.getHitter(note.hitterId).id }));
    const sequences = source.pitchSequences.map((sequence) => ({
        ...sequence,
        pitcherId: sequence.pitcherId && names.getPitcher(sequence.pitcherId).id,
        hitterId: sequence.hitterId && names.getHitter(sequence.hitterId).id,
    }));
    return {
        scoutingNotes: selectNewRecords(database.scoutingNotes, notes, context),
        pitchSequences: selectNewRecords(database.pitchSequences, sequences, context),
    };
}
