import { z } from 'zod';
import { pitchLimitSchema } from './players';
import { calendarDaySchema, createIntegerRangeSchema, idSchema, MAX_NAME_LENGTH, nameSchema, timestampSchema } from './primitives';

export const MAX_OUTING_PITCH_COUNT = 250;
export const MAX_OUTING_OUT_COUNT = 45;

export const restRuleSchema = z.object({ minPitches: z.int().min(0), restDays: createIntegerRangeSchema(0, 30) });
export type RestRule = z.infer<typeof restRuleSchema>;

export const DEFAULT_REST_RULES: RestRule[] = [
    { minPitches: 1, restDays: 0 },
    { minPitches: 21, restDays: 1 },
    { minPitches: 36, restDays: 2 },
    { minPitches: 51, restDays: 3 },
    { minPitches: 66, restDays: 4 },
];

const outLimitSchema = z.int().min(1).max(MAX_OUTING_OUT_COUNT);

/** Limits on game innings, counted in outs. */
export const inningLimitsSchema = z.object({
    maxOutsPerDay: outLimitSchema,
    /** More outs than this in one day force a day off. */
    maxOutsWithoutRest: outLimitSchema,
    maxOutsInThreeDays: outLimitSchema,
    maxConsecutiveDays: createIntegerRangeSchema(1, 7),
});
export type InningLimits = z.infer<typeof inningLimitsSchema>;

export const restRuleSetSchema = z.object({
    id: idSchema,
    name: nameSchema,
    restRules: z.array(restRuleSchema),
    /** The most game pitches in one day. */
    dailyMaxPitches: pitchLimitSchema.nullable().default(null),
    /** Whether rest follows the count at the first pitch to the last hitter. */
    usesLastHitterCount: z.boolean().default(false),
    warnsOnThirdDay: z.boolean().default(false),
    warnsOnSecondGame: z.boolean().default(false),
    inningLimits: inningLimitsSchema.nullable().default(null),
});
export type RestRuleSet = z.infer<typeof restRuleSetSchema>;

/** A pitch count with no chart. */
export const externalOutingSchema = z.object({
    id: idSchema,
    pitcherId: idSchema,
    date: calendarDaySchema,
    pitchCount: createIntegerRangeSchema(0, MAX_OUTING_PITCH_COUNT),
    /** When set, `pitchCount` is the official count and replaces the charted count of this game on `date`. */
    gameId: idSchema.nullable().default(null),
    createdAt: timestampSchema,
    kind: z.enum(['game', 'bullpen']).default('game'),
    label: z.string().trim().max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`).default(''),
    outCount: z.int().min(0).max(MAX_OUTING_OUT_COUNT).nullable().default(null),
    /** The count at the first pitch to the last hitter, including that pitch. */
    lastHitterPitchCount: createIntegerRangeSchema(1, MAX_OUTING_PITCH_COUNT).nullable().default(null),
    /** The charted count at the time that an official count was entered. */
    chartedPitchCount: z.int().min(0).nullable().default(null),
});
export type ExternalOuting = z.infer<typeof externalOutingSchema>;
