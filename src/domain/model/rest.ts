import { z } from 'zod';
import { calendarDaySchema, idSchema, nameSchema, timestampSchema } from './primitives';

export const restRuleSchema = z.object({ minPitches: z.int().min(0), restDays: z.int().min(0).max(30) });
export type RestRule = z.infer<typeof restRuleSchema>;

export const DEFAULT_REST_RULES: RestRule[] = [
    { minPitches: 1, restDays: 0 },
    { minPitches: 21, restDays: 1 },
    { minPitches: 36, restDays: 2 },
    { minPitches: 51, restDays: 3 },
    { minPitches: 66, restDays: 4 },
];

export const restRuleSetSchema = z.object({
    id: idSchema,
    name: nameSchema,
    restRules: z.array(restRuleSchema),
});
export type RestRuleSet = z.infer<typeof restRuleSetSchema>;

/** A pitch count with no chart. */
export const externalOutingSchema = z.object({
    id: idSchema,
    pitcherId: idSchema,
    date: calendarDaySchema,
    pitchCount: z.int().min(0).max(250),
    /** When set, `pitchCount` is the official count and replaces the charted count of this game on `date`. */
    gameId: idSchema.nullable().default(null),
    createdAt: timestampSchema,
});
export type ExternalOuting = z.infer<typeof externalOutingSchema>;
