import type { z } from 'zod';
import { memoizeByIdentity } from '../memoize';
import {
    bullpenPlanSchema,
    bullpenSessionSchema,
    externalOutingSchema,
    gameSchema,
    hitterSchema,
    importMappingSchema,
    pitcherSchema,
    pitchSequenceSchema,
    practiceAttemptSchema,
    practiceScenarioSchema,
    restRuleSetSchema,
    scoutingNoteSchema,
    wristbandCardSchema,
} from '../model';

/** The record schema of every collection that is not partitioned by outing. */
export const COLLECTION_SCHEMAS = {
    pitchers: pitcherSchema,
    hitters: hitterSchema,
    games: gameSchema,
    scoutingNotes: scoutingNoteSchema,
    bullpenSessions: bullpenSessionSchema,
    practiceScenarios: practiceScenarioSchema,
    practiceAttempts: practiceAttemptSchema,
    pitchSequences: pitchSequenceSchema,
    bullpenPlans: bullpenPlanSchema,
    restRuleSets: restRuleSetSchema,
    externalOutings: externalOutingSchema,
    wristbandCards: wristbandCardSchema,
    importMappings: importMappingSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
type RecordOf<Name extends CollectionName> = z.infer<(typeof COLLECTION_SCHEMAS)[Name]>;
export type Collections = { readonly [Name in CollectionName]: readonly RecordOf<Name>[] };

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

export interface Identified {
    readonly id: string;
}

const getIdIndex = memoizeByIdentity((records: readonly Identified[]) => new Map(records.map((record) => [record.id, record])));

/** Looks up `id` in constant time. The index is built once per `records` array. */
export function findRecord<Item extends Identified>(records: readonly Item[], id: string | null | undefined): Item | undefined {
    return id ? (getIdIndex(records).get(id) as Item | undefined) : undefined;
}

/** Like `findRecord`, for an `id` that a stored reference guarantees. */
export function getRecord<Item extends Identified>(records: readonly Item[], id: string): Item {
    const record = findRecord(records, id);
    if (!record) throw new Error(`No record has id "${id}".`);
    return record;
}
