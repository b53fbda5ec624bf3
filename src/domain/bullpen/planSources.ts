import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { findRecord, getRecord, type Database } from '../database';
import type { BullpenPlan, BullpenSession, Pitch, PitchSequence, Side } from '../model';
import { mirrorPitch } from '../pitches';
import { sortByName } from '../players';
import { smoothRate } from '../rate';
import { computeCommandRate, listPitcherOutings, type PitcherOuting } from '../statistics';
import { BUILT_IN_PLANS } from './builtInPlans';

/** A plan that can be started or edited. `id` is null unless it is built in or stored. */
export interface PlanDraft extends Pick<BullpenPlan, 'name' | 'steps'> {
    readonly id: string | null;
}

export interface PlanChoice {
    /** Unique among the choices. For a built-in or stored plan it is the plan's id. */
    readonly key: string;
    readonly source: 'generated' | 'stored' | 'builtIn' | 'sequence';
    readonly plan: PlanDraft;
}

const SEQUENCE_PLAN_PITCH_COUNT = 20;
const MAX_SEQUENCE_ROUND_COUNT = 5;

const RECENT_OUTING_COUNT = 12;
const MIN_ATTEMPT_COUNT = 3;
const PRIOR_PITCH_COUNT = 5;
const WEAK_TARGET_COUNT = 4;
const PITCHES_PER_WEAK_TARGET = 5;

/** Repeats the calls of `sequence` in order, for as many whole rounds as fit in 20 pitches. */
export function createSequencePlan({ name, calls }: PitchSequence): PlanDraft {
    const roundCount = clamp(Math.floor(SEQUENCE_PLAN_PITCH_COUNT / calls.length), 1, MAX_SEQUENCE_ROUND_COUNT);
    const round = calls.map(({ type, zone }) => ({ type, zone, pitchCount: 1 }));
    return { id: null, name, steps: Array.from({ length: roundCount }, () => round).flat() };
}

/** Command is physical, so a pitch thrown with the hitter on the other side is mirrored to `batterSide`. */
function alignPitches(outing: PitcherOuting, batterSide: Side): Pitch[] {
    return outing.pitches.map((pitch) => {
        const context = outing.kind === 'bullpen' ? outing.session : findRecord(outing.log.plateAppearances, pitch.paId);
        return context?.batterSide === batterSide ? pitch : mirrorPitch(pitch);
    });
}

/**
 * Builds a plan from the targets that he hit least often in recent games and bullpens, worst first. Each rate is smoothed
 * toward his overall command, so 0 of 3 does not outrank 1 of 20. Returns null when no target has enough attempts and a miss.
 */
export function createWeakTargetPlan(database: Database, pitcherId: string, batterSide: Side): PlanDraft | null {
    const { arsenal } = getRecord(database.pitchers, pitcherId);
    const pitches = listPitcherOutings(database, pitcherId)
        .filter((outing) => outing.pitches.some(({ intendedZone }) => intendedZone !== null))
        .slice(-RECENT_OUTING_COUNT)
        .flatMap((outing) => alignPitches(outing, batterSide))
        .filter(({ type }) => arsenal.includes(type));
    const overall = computeCommandRate(pitches);
    const targets = Object.values(groupBy(pitches, ({ type, intendedZone }) => `${type}/${intendedZone}`)).flatMap((attempts) => {
        const [pitch] = attempts;
        const { count, total } = computeCommandRate(attempts);
        if (!pitch?.intendedZone || total < MIN_ATTEMPT_COUNT || count === total) return [];
        const smoothedRate = smoothRate({ count, total }, overall.count / overall.total, PRIOR_PITCH_COUNT);
        return { step: { type: pitch.type, zone: pitch.intendedZone, pitchCount: PITCHES_PER_WEAK_TARGET }, smoothedRate };
    });
    const steps = sortBy(targets, 'smoothedRate')
        .slice(0, WEAK_TARGET_COUNT)
        .map(({ step }) => step);
    return steps.length > 0 ? { id: null, name: 'Weakest targets', steps } : null;
}

/** Lists every plan with which a bullpen of `pitcherId` can start. */
export function listPlanChoices(database: Database, pitcherId: string | null, batterSide: Side): PlanChoice[] {
    const weakTargetPlan = pitcherId === null ? null : createWeakTargetPlan(database, pitcherId, batterSide);
    const sequences = database.pitchSequences.filter((sequence) => sequence.pitcherId === null || sequence.pitcherId === pitcherId);
    const createChoice = (source: PlanChoice['source'], key: string, plan: PlanDraft): PlanChoice => ({ key, source, plan });
    return [
        ...(weakTargetPlan ? [createChoice('generated', 'generated/weak-targets', weakTargetPlan)] : []),
        ...sortByName(database.bullpenPlans).map((plan) => createChoice('stored', plan.id, plan)),
        ...BUILT_IN_PLANS.map((plan) => createChoice('builtIn', plan.id, plan)),
        ...sortByName(sequences).map((sequence) =>
            createChoice('sequence', `sequence/${sequence.id}`, createSequencePlan(sequence))
        ),
    ];
}

/** Returns the plan that `session` started from, or the session's own copy when that plan is not built in or stored. */
export function getSessionPlan(database: Database, { planId, planName, planSteps }: BullpenSession): PlanDraft | null {
    const plan = findRecord(database.bullpenPlans, planId) ?? findRecord(BUILT_IN_PLANS, planId);
    return plan ?? (planSteps.length > 0 ? { id: null, name: planName, steps: planSteps } : null);
}
