import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { formatTimestamp } from '../calendar';
import { findRecord, type ChangeSet, type Database, type RecordContext } from '../database';
import { memoizeByIdentity } from '../memoize';
import { scoutingNoteSchema, type ScoutingNote } from '../model';

export interface NoteInput extends Pick<ScoutingNote, 'hitterId' | 'text'> {
    /** The note to edit; omitted for a new one. */
    readonly id?: string;
}

export const noteFormSchema = z.object({ text: z.string().trim().min(1, 'Write a note').pipe(scoutingNoteSchema.shape.text) });

const groupNotesByHitter = memoizeByIdentity((notes: readonly ScoutingNote[]) =>
    groupBy(sortBy(notes, ({ createdAt }) => Date.parse(createdAt)).reverse(), 'hitterId')
);

/** Newest first. */
export function listHitterNotes(database: Pick<Database, 'scoutingNotes'>, hitterId: string): readonly ScoutingNote[] {
    return groupNotesByHitter(database.scoutingNotes)[hitterId] ?? [];
}

/** Formats "Jan 7, 2027", followed by the day of the last edit when that differs. */
export function formatNoteDate({ createdAt, updatedAt }: ScoutingNote): string {
    const [createdDay, updatedDay] = [createdAt, updatedAt].map(formatTimestamp);
    return createdDay === updatedDay ? `${createdDay}` : `${createdDay} · edited ${updatedDay}`;
}

export function upsertNote(database: Database, { id, hitterId, text }: NoteInput, context: RecordContext): ChangeSet {
    const original = findRecord(database.scoutingNotes, id) ?? { id: context.createId(), createdAt: context.timestamp };
    const note = scoutingNoteSchema.parse({ ...original, hitterId, text, updatedAt: context.timestamp });
    return { upsert: { scoutingNotes: [note] } };
}

export function removeNote(_database: Database, noteId: string): ChangeSet {
    return { remove: { scoutingNotes: [noteId] } };
}
