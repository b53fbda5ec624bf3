import { z } from 'zod';
import { batsSchema } from './players';
import {
    ballsSchema,
    idSchema,
    inningSchema,
    outsSchema,
    pitchTypeSchema,
    runnersSchema,
    strikesSchema,
    timestampSchema,
    zoneSchema,
} from './primitives';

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
});
export type PracticeAttempt = z.infer<typeof practiceAttemptSchema>;
