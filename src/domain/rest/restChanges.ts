import { findRecord, getRecord, type ChangeSet, type Database, type RecordContext } from '../database';
import { externalOutingSchema, restRuleSetSchema, type ExternalOuting, type Pitcher, type RestRuleSet } from '../model';
import { listChartedWorkloads } from './gameWorkload';
import { sortRestRules } from './ruleSets';

/** With an `id`, the input replaces that record. With a `gameId`, it is an official count. */
export type ExternalOutingInput = Pick<ExternalOuting, 'pitcherId' | 'date' | 'pitchCount'> &
    Partial<Omit<ExternalOuting, 'createdAt' | 'chartedPitchCount'>>;

export function findOfficialCount(
    { externalOutings }: Database,
    { gameId, pitcherId, date }: { gameId: string } & Pick<ExternalOuting, 'pitcherId' | 'date'>
): ExternalOuting | undefined {
    return externalOutings.findLast((outing) => outing.gameId === gameId && outing.pitcherId === pitcherId && outing.date === date);
}

/** Stores an uncharted outing, or the one official count of a pitcher in a game on a date. The chart is not changed. */
export function upsertExternalOuting(database: Database, input: ExternalOutingInput, context: RecordContext): ChangeSet {
    const game = findRecord(database.games, input.gameId);
    const storedOuting = game
        ? findOfficialCount(database, { ...input, gameId: game.id })
        : findRecord(database.externalOutings, input.id);
    const charted = game && listChartedWorkloads(database, game, input.pitcherId).find(({ date }) => date === input.date);
    const outing = externalOutingSchema.parse({
        ...input,
        id: storedOuting?.id ?? context.createId(),
        createdAt: storedOuting?.createdAt ?? context.timestamp,
        chartedPitchCount: game ? (charted?.pitchCount ?? 0) : null,
    });
    return { upsert: { externalOutings: [outing] } };
}

export function removeExternalOuting(_database: Database, outingId: string): ChangeSet {
    return { remove: { externalOutings: [outingId] } };
}

/** A null `id` creates a rule set. */
export function upsertRuleSet(
    _database: Database,
    input: Omit<RestRuleSet, 'id'> & { id: string | null },
    context: RecordContext
): ChangeSet {
    const ruleSet = restRuleSetSchema.parse({
        ...input,
        id: input.id ?? context.createId(),
        restRules: sortRestRules(input.restRules),
    });
    return { upsert: { restRuleSets: [ruleSet] } };
}

/** The pitchers who used the rule set return to the default rules. */
export function removeRuleSet(database: Database, ruleSetId: string): ChangeSet {
    const pitchers = database.pitchers
        .filter(({ restRuleSetId }) => restRuleSetId === ruleSetId)
        .map((pitcher) => ({ ...pitcher, restRuleSetId: null }));
    return { remove: { restRuleSets: [ruleSetId] }, upsert: { pitchers } };
}

interface PitcherRulesInput extends Pick<Pitcher, 'restRuleSetId'> {
    readonly pitcherIds: readonly string[];
    /** Null keeps each pitcher's limit. */
    readonly pitchLimit: number | null;
}

export function updatePitcherRules(database: Database, { pitcherIds, restRuleSetId, pitchLimit }: PitcherRulesInput): ChangeSet {
    const pitchers = pitcherIds
        .map((pitcherId) => getRecord(database.pitchers, pitcherId))
        .map((pitcher) => ({ ...pitcher, restRuleSetId, pitchLimit: pitchLimit ?? pitcher.pitchLimit }));
    return { upsert: { pitchers } };
}
