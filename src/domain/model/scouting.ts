import { z } from 'zod';
import { idSchema, nameSchema, pitchCallSchema, timestampSchema } from './primitives';

export const MAX_NOTE_LENGTH = 1000;

export const scoutingNoteSchema = z.object({
    id: idSchema,
    hitterId: idSchema,
    text: z.string().max(MAX_NOTE_LENGTH, 'Use 1,000 characters or fewer'),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
});
export type ScoutingNote = z.infer<typeof scoutingNoteSchema>;

export const pitchSequenceSchema = z.object({
    id: idSchema,
    name: nameSchema,
    pitcherId: idSchema.nullable(),
    hitterId: idSchema.nullable(),
    calls: z.array(pitchCallSchema).min(1, 'Add at least one pitch'),
    createdAt: timestampSchema,
});
export type PitchSequence = z.infer<typeof pitchSequenceSchema>;
