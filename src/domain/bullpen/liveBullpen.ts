import { formatDay } from '../calendar';
import { getOutingLog, getRecord, type Database } from '../database';
import { memoizeByIdentity } from '../memoize';
import type { BullpenSession, CalendarDay, Pitch, Pitcher } from '../model';
import { getLimitLevel, getRestContext, getRestOutlook, type LiveWorkload } from '../rest';
import { fitTypeToArsenal, getPlanPosition, type PlanPosition } from './planSteps';

export type BullpenCall = Pick<Pitch, 'type' | 'intendedZone'>;

/** The state of an open bullpen. It is derived from the stored records, so undo and a restart both restore it. */
export interface LiveBullpen extends Omit<LiveWorkload, 'details'> {
    readonly session: BullpenSession;
    readonly pitcher: Pitcher;
    readonly pitches: readonly Pitch[];
    readonly planPosition: PlanPosition | null;
    /** The plan's next pitch; without one, the call of the last pitch. */
    readonly nextCall: BullpenCall;
    /** The planned pitches, or his own limit. */
    readonly pitchLimit: number;
}

export const listOpenBullpens = memoizeByIdentity((sessions: readonly BullpenSession[]) =>
    sessions.filter(({ status }) => status === 'active')
);

export function getLiveBullpen(database: Database, session: BullpenSession, today: CalendarDay): LiveBullpen {
    const pitcher = getRecord(database.pitchers, session.pitcherId);
    const { pitches } = getOutingLog(database.outings, session.id);
    const planPosition = getPlanPosition(session.planSteps, pitches.length);
    const lastPitch = pitches.at(-1);
    const pitchLimit = session.plannedPitches || pitcher.pitchLimit;
    const { restText, restingWarning } = getRestOutlook(getRestContext(database, pitcher.id, session.date), session.id, 'bullpen');
    const warnings = [
        session.date !== today && `These pitches count for ${formatDay(session.date, 'withWeekday')}`,
        pitches.length >= pitcher.pitchLimit && `He has reached his limit of ${pitcher.pitchLimit}`,
        restingWarning,
        pitches.length >= pitchLimit && `He has thrown the ${pitchLimit} you planned`,
    ];
    return {
        session,
        pitcher,
        pitches,
        planPosition,
        nextCall: {
            type: fitTypeToArsenal(planPosition?.step.type ?? lastPitch?.type ?? 'FB4', pitcher.arsenal),
            intendedZone: planPosition?.step.zone ?? lastPitch?.intendedZone ?? null,
        },
        pitchLimit,
        limitLevel: getLimitLevel(pitches.length, Math.min(pitchLimit, pitcher.pitchLimit)),
        restText,
        warningText: warnings.find((warning) => typeof warning === 'string') ?? null,
    };
}
