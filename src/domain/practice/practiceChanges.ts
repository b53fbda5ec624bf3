import type { z } from 'zod';
import { getCountBucket } from '../count';
import type { ChangeSet, Database, RecordContext } from '../database';
import { practiceScenarioSchema, type PitchCall, type PracticeAttempt, type PracticeScenario } from '../model';

export const scenarioDetailsSchema = practiceScenarioSchema.omit({ id: true, userCreated: true });
export type ScenarioDetails = z.infer<typeof scenarioDetailsSchema>;

export const DEFAULT_SCENARIO_DETAILS: ScenarioDetails = {
    title: '',
    balls: 0,
    strikes: 0,
    outs: 0,
    runners: 0,
    inning: 1,
    hitterBats: 'R',
    hitterWeakZones: [],
    hitterWeakTypes: [],
    previousPitches: [],
    note: '',
};

interface AttemptInput extends Pick<PracticeAttempt, 'pitcherId' | 'score'> {
    readonly scenario: PracticeScenario;
    readonly answer: PitchCall;
}

/** Updates the stored scenario with `scenarioId`, or creates one when it is absent. */
export function upsertScenario(
    _database: Database,
    { scenarioId, details }: { scenarioId?: string; details: ScenarioDetails },
    context: RecordContext
): ChangeSet & { scenarioId: string } {
    const scenario: PracticeScenario = { ...details, id: scenarioId ?? context.createId(), userCreated: true };
    return { scenarioId: scenario.id, upsert: { practiceScenarios: [scenario] } };
}

/** Removes a stored scenario with its attempts. */
export function removeScenario(database: Database, scenarioId: string): ChangeSet {
    const attemptIds = database.practiceAttempts.filter((attempt) => attempt.scenarioId === scenarioId).map(({ id }) => id);
    return { remove: { practiceScenarios: [scenarioId], practiceAttempts: attemptIds } };
}

export function createAttempt(
    _database: Database,
    { scenario, answer, pitcherId, score }: AttemptInput,
    context: RecordContext
): ChangeSet {
    const attempt: PracticeAttempt = {
        id: context.createId(),
        scenarioId: scenario.id,
        pitcherId,
        chosenType: answer.type,
        chosenZone: answer.zone,
        score,
        createdAt: context.timestamp,
        countBucket: getCountBucket(scenario),
    };
    return { upsert: { practiceAttempts: [attempt] } };
}
