import { z } from 'zod';
import { COUNT_BUCKETS } from '../count';
import { batsSchema } from './players';
import {
    ballsSchema,
    idSchema,
    inningSchema,
    outsSchema,
    pitchCallSchema,
    pitchTypeSchema,
    runnersSchema,
    strikesSchema,
    timestampSchema,
    zoneSchema,
} from './primitives';

export const MAX_PREVIOUS_PITCH_COUNT = 2;

export const practiceScenarioSchema = z.object({
    id: idSchema,
    title: z.string().trim().min(1, 'Enter a title'),
    balls: ballsSchema,
    strikes: strikesSchema,
    outs: outsSchema,
    runners: runnersSchema,
    inning: inningSchema,
    hitterBats: batsSchema,
    hitterWeakZones: z.array(zoneSchema),
    hitterWeakTypes: z.array(pitchTypeSchema),
    userCreated: z.boolean(),
    /** The last pitches to this hitter, oldest first. Repeating one is penalised. */
    previousPitches: z.array(pitchCallSchema).max(MAX_PREVIOUS_PITCH_COUNT).default([]),
    /** Shown after the answer. */
    note: z.string().default(''),
});
export type PracticeScenario = z.infer<typeof practiceScenarioSchema>;

export const practiceAttemptSchema = z.object({
    id: idSchema,
    /** A built-in or stored scenario. */
    scenarioId: idSchema,
    pitcherId: idSchema.nullable(),
    chosenType: pitchTypeSchema,
    chosenZone: zoneSchema,
    score: z.number().min(0).max(100),
    createdAt: timestampSchema,
    /** The scenario's bucket when it was answered. Null selects its current bucket. */
    countBucket: z.enum(COUNT_BUCKETS).nullable().default(null),
});
export type PracticeAttempt = z.infer<typeof practiceAttemptSchema>;
