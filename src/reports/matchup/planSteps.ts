import { MAX_NAME_LENGTH, type Hitter, type Pitcher } from '../../domain/model';
import type { SequenceDraft } from '../../domain/sequences';
import type { SequencePlan } from '../../engine';

export type PlanBranch = 'afterStrike' | 'afterBall';

export interface SequencePlanStep {
    readonly plan: SequencePlan;
    /** The result that this path assumes for the pitch. */
    readonly branch: PlanBranch;
}

/** Follows `branches` through `rootPlan`, then strikes, until the plate appearance ends. */
export function listPlanSteps(rootPlan: SequencePlan, branches: readonly PlanBranch[]): SequencePlanStep[] {
    const steps: SequencePlanStep[] = [];
    let plan: SequencePlan | null = rootPlan;
    while (plan) {
        const branch = branches[steps.length] ?? 'afterStrike';
        steps.push({ plan, branch });
        plan = plan[branch];
    }
    return steps;
}

export function createDraftFromPlan(steps: readonly SequencePlanStep[], pitcher: Pitcher, hitter: Hitter): SequenceDraft {
    const name = `Plan for ${hitter.name}`;
    return {
        name: name.length <= MAX_NAME_LENGTH ? name : 'Game plan',
        pitcherId: pitcher.id,
        hitterId: hitter.id,
        calls: steps.map(({ plan: { call } }) => ({ type: call.type, zone: call.zone })),
    };
}
