import { EMPTY_OUTING_LOG, getOutingLog, getRecord, type ChangeSet, type Database, type RecordContext } from '../database';
import { bullpenSessionSchema, type BullpenSession, type Pitch } from '../model';
import { assertPitchTypeAllowed, getBullpenResult, mirrorPitch } from '../pitches';
import { getOppositeSide } from '../players';
import type { PlanDraft } from './planSources';
import { countPlanPitches, fitStepsToArsenal, getPlanPosition } from './planSteps';

export interface NewBullpenInput extends Pick<BullpenSession, 'pitcherId' | 'date' | 'batterSide'> {
    /** Ignored when there is a `plan`. */
    readonly plannedPitches: number | null;
    readonly plan: PlanDraft | null;
}

export type BullpenDelivery = Pick<Pitch, 'type' | 'zone' | 'intendedZone' | 'velocity'>;

/** Opens a bullpen. Any other open bullpen of the same pitcher ends in the same change. */
export function createBullpen(
    database: Database,
    input: NewBullpenInput,
    context: RecordContext
): ChangeSet & { sessionId: string } {
    const { plan, pitcherId } = input;
    const planFields = plan && {
        planId: plan.id,
        planName: plan.name,
        planSteps: fitStepsToArsenal(plan.steps, getRecord(database.pitchers, pitcherId).arsenal),
        plannedPitches: countPlanPitches(plan.steps),
    };
    const session = bullpenSessionSchema.parse({ ...input, ...planFields, id: context.createId(), notes: '', status: 'active' });
    const endedSessions = database.bullpenSessions
        .filter((other) => other.status === 'active' && other.pitcherId === pitcherId)
        .map((other): BullpenSession => ({ ...other, status: 'final' }));
    // Storing a new log is a transaction, whose cost grows with the outing count. Creating it here keeps that out of a pitch.
    return {
        sessionId: session.id,
        upsert: { bullpenSessions: [...endedSessions, session] },
        outings: { [session.id]: EMPTY_OUTING_LOG },
    };
}

export function createBullpenPitch(session: BullpenSession, seq: number, delivery: BullpenDelivery, context: RecordContext): Pitch {
    const { type, zone, intendedZone, velocity } = delivery;
    return {
        id: context.createId(),
        paId: null,
        bullpenSessionId: session.id,
        pitcherId: session.pitcherId,
        seq,
        type,
        zone,
        intendedZone,
        velocity,
        result: getBullpenResult(zone),
        balls: 0,
        strikes: 0,
        createdAt: context.timestamp,
    };
}

export function appendBullpenPitch(
    database: Database,
    input: BullpenDelivery & { sessionId: string },
    context: RecordContext
): ChangeSet {
    const session = getRecord(database.bullpenSessions, input.sessionId);
    assertPitchTypeAllowed(input.type, getRecord(database.pitchers, session.pitcherId).arsenal);
    const log = getOutingLog(database.outings, session.id);
    const pitch = createBullpenPitch(session, (log.pitches.at(-1)?.seq ?? 0) + 1, input, context);
    return { outings: { [session.id]: { ...log, pitches: [...log.pitches, pitch] } } };
}

export function removeLastBullpenPitch(database: Database, sessionId: string): ChangeSet {
    const log = getOutingLog(database.outings, sessionId);
    return { outings: { [sessionId]: { ...log, pitches: log.pitches.slice(0, -1) } } };
}

export function updateBullpen(
    database: Database,
    { sessionId, ...fields }: { sessionId: string } & Partial<Pick<BullpenSession, 'status' | 'notes' | 'date'>>
): ChangeSet {
    return { upsert: { bullpenSessions: [{ ...getRecord(database.bullpenSessions, sessionId), ...fields }] } };
}

/** Moves the hitter to the other side. The stored pitches are mirrored, so they stay where the user tapped them. */
export function mirrorBullpen(database: Database, sessionId: string): ChangeSet {
    const session = getRecord(database.bullpenSessions, sessionId);
    const log = getOutingLog(database.outings, sessionId);
    return {
        upsert: { bullpenSessions: [{ ...session, batterSide: getOppositeSide(session.batterSide) }] },
        ...(log.pitches.length > 0 && { outings: { [sessionId]: { ...log, pitches: log.pitches.map(mirrorPitch) } } }),
    };
}

/** Removes the remaining pitches of the current step from the session's copy of its plan. */
export function truncatePlanStep(database: Database, sessionId: string): ChangeSet {
    const session = getRecord(database.bullpenSessions, sessionId);
    const position = getPlanPosition(session.planSteps, getOutingLog(database.outings, sessionId).pitches.length);
    if (!position) return {};
    const planSteps = session.planSteps
        .map((step, index) => (index === position.stepIndex ? { ...step, pitchCount: position.thrownCount } : step))
        .filter(({ pitchCount }) => pitchCount > 0);
    return { upsert: { bullpenSessions: [{ ...session, planSteps, plannedPitches: countPlanPitches(planSteps) || null }] } };
}

export function removeBullpen(_database: Database, sessionId: string): ChangeSet {
    return { remove: { bullpenSessions: [sessionId] }, outings: { [sessionId]: null } };
}
