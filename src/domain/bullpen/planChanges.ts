import { findRecord, type ChangeSet, type Database, type RecordContext } from '../database';
import { bullpenPlanSchema } from '../model';
import type { PlanDraft } from './planSources';

/** Replaces the stored plan with the id of `draft`. Any other draft, a built-in plan included, becomes a new plan. */
export function upsertPlan(database: Database, draft: PlanDraft, context: RecordContext): ChangeSet {
    const identity = findRecord(database.bullpenPlans, draft.id) ?? { id: context.createId(), createdAt: context.timestamp };
    return { upsert: { bullpenPlans: [bullpenPlanSchema.parse({ ...identity, name: draft.name, steps: draft.steps })] } };
}

/** The sessions that used the plan keep their copy of it and lose only the reference. */
export function removePlan(database: Database, planId: string): ChangeSet {
    const bullpenSessions = database.bullpenSessions
        .filter((session) => session.planId === planId)
        .map((session) => ({ ...session, planId: null }));
    return { remove: { bullpenPlans: [planId] }, upsert: { bullpenSessions } };
}
