import type { BullpenPlan, PitchType, Zone } from '../model';

/** A built-in or stored plan. */
export type PlanTemplate = Pick<BullpenPlan, 'id' | 'name' | 'steps'>;

function createPlan(id: string, name: string, steps: readonly [pitchCount: number, type: PitchType, zone: Zone][]): PlanTemplate {
    return { id, name, steps: steps.map(([pitchCount, type, zone]) => ({ type, zone, pitchCount })) };
}

export const BUILT_IN_PLANS: readonly PlanTemplate[] = [
    createPlan('plan-between-starts', 'Between starts', [
        [5, 'FB4', 8],
        [5, 'FB4', 9],
        [5, 'FB4', 7],
        [5, 'CH', 9],
        [4, 'CB', 8],
        [3, 'SL', 13],
        [3, 'FB4', 2],
    ]),
    createPlan('plan-fastball-corners', 'Fastball to four corners', [
        [5, 'FB4', 9],
        [5, 'FB4', 7],
        [5, 'FB4', 3],
        [5, 'FB4', 1],
    ]),
    createPlan('plan-off-speed', 'Off-speed for strikes', [
        [4, 'FB4', 8],
        [5, 'CH', 8],
        [5, 'CH', 9],
        [5, 'CB', 8],
        [4, 'SL', 9],
        [2, 'FB4', 9],
    ]),
    createPlan('plan-put-away', 'Two-strike pitches', [
        [4, 'FB4', 9],
        [4, 'FB4', 10],
        [4, 'SL', 13],
        [4, 'FB4', 11],
        [4, 'CB', 12],
        [4, 'CH', 13],
    ]),
    createPlan('plan-light-day', 'Light day', [
        [5, 'FB4', 8],
        [4, 'FB4', 9],
        [3, 'CH', 8],
        [3, 'CB', 8],
    ]),
];
