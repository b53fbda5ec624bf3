import sumBy from 'lodash/sumBy';
import type { PitchType, PlanStep } from '../model';

export interface PlanPosition {
    readonly step: PlanStep;
    readonly stepIndex: number;
    /** The pitches of `step` that have been thrown. */
    readonly thrownCount: number;
}

export const MAX_PLANNED_PITCH_COUNT = 150;

/** The most similar types first. */
const SUBSTITUTE_TYPES: Record<Exclude<PitchType, 'OTHER'>, readonly PitchType[]> = {
    FB4: ['FB2', 'CUT'],
    FB2: ['FB4', 'CUT'],
    CUT: ['SL', 'FB4', 'FB2'],
    SL: ['CB', 'CUT', 'CH', 'SPL'],
    CB: ['SL', 'KN', 'CH', 'SPL'],
    CH: ['SPL', 'KN', 'CB', 'SL'],
    SPL: ['CH', 'KN', 'CB', 'SL'],
    KN: ['CH', 'SPL', 'CB', 'SL'],
};

/** Returns `type` if it can be charted for `arsenal`, otherwise the most similar type in `arsenal`. */
export function fitTypeToArsenal(type: PitchType, arsenal: readonly PitchType[]): PitchType {
    if (type === 'OTHER') return type;
    return [type, ...SUBSTITUTE_TYPES[type], ...arsenal].find((candidate) => arsenal.includes(candidate)) ?? 'OTHER';
}

export function fitStepsToArsenal(steps: readonly PlanStep[], arsenal: readonly PitchType[]): PlanStep[] {
    return steps.map(({ type, zone, pitchCount }) => ({ type: fitTypeToArsenal(type, arsenal), zone, pitchCount }));
}

export function countPlanPitches(steps: readonly PlanStep[]): number {
    return sumBy(steps, ({ pitchCount }) => pitchCount);
}

/** Returns the position of the pitch that follows `pitchCount` pitches, or null when `steps` are complete. */
export function getPlanPosition(steps: readonly PlanStep[], pitchCount: number): PlanPosition | null {
    let thrownCount = pitchCount;
    for (const [stepIndex, step] of steps.entries()) {
        if (thrownCount < step.pitchCount) return { step, stepIndex, thrownCount };
        thrownCount -= step.pitchCount;
    }
    return null;
}
