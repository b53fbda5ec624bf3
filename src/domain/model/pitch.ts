import { z } from 'zod';
import { ballsSchema, idSchema, pitchTypeSchema, strikesSchema, timestampSchema, zoneSchema } from './primitives';

export const MIN_VELOCITY = 30;
export const MAX_VELOCITY = 110;
const VELOCITY_MESSAGE = `Enter ${MIN_VELOCITY} to ${MAX_VELOCITY} mph`;

/** Miles per hour. */
export const velocitySchema = z.number(VELOCITY_MESSAGE).min(MIN_VELOCITY, VELOCITY_MESSAGE).max(MAX_VELOCITY, VELOCITY_MESSAGE);

export const PITCH_RESULTS = ['ball', 'calledStrike', 'swingingStrike', 'foul', 'inPlay'] as const;
const pitchResultSchema = z.enum(PITCH_RESULTS);
export type PitchResult = z.infer<typeof pitchResultSchema>;

/** The key order is the column order of the CSV export. */
export const pitchSchema = z.object({
    id: idSchema,
    paId: idSchema.nullable(),
    bullpenSessionId: idSchema.nullable(),
    pitcherId: idSchema,
    /** Position within the outing, from 1. */
    seq: z.int().min(1),
    type: pitchTypeSchema,
    /** Null when the location was not seen. */
    zone: zoneSchema.nullable(),
    intendedZone: zoneSchema.nullable(),
    velocity: velocitySchema.nullable(),
    result: pitchResultSchema,
    /** The count before the pitch. */
    balls: ballsSchema,
    strikes: strikesSchema,
    createdAt: timestampSchema,
});
export type Pitch = z.infer<typeof pitchSchema>;
