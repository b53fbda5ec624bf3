import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { formatDay, toCalendarDay } from '../calendar';
import { isEventOfKind, isGameEvent, type GameReplay, type GameStep } from '../game';
import { memoizeByIdentity } from '../memoize';
import type { CalendarDay } from '../model';
import { createEventFix, type LogProblem, type ProblemFix } from './logProblem';

/** A pitch that was recorded on a later day than the one to which it is charged, after a gap that no `gameResumed` event explains. */
export interface Suspension {
    readonly entryIndex: number;
    readonly pitchSeq: number;
    readonly chargedDay: CalendarDay;
    readonly recordedDay: CalendarDay;
}

/** Longer than any delay within one game, so that a game that runs past midnight is not treated as suspended. */
const MIN_GAP_MS = hoursToMilliseconds(6);

function isAfterGap(previousTime: number, time: number, chargedDay: CalendarDay): boolean {
    return time - previousTime >= MIN_GAP_MS && toCalendarDay(new Date(time)) > chargedDay;
}

/**
 * Reads the times of the first entry, the pitches and the `gameResumed` events. Any other event may stem from a later edit.
 * `lastTime` stays infinite while a game is charted after its date, because its entry times say nothing about the day of play.
 */
const scanTimeline = memoizeByIdentity((steps: readonly GameStep[]): { suspension: Suspension | null; lastTime: number } => {
    let suspension: Suspension | null = null;
    let lastTime = Infinity;
    for (const [entryIndex, { entry, before, after }] of steps.entries()) {
        if (entryIndex > 0 && isGameEvent(entry) && !isEventOfKind(entry, 'gameResumed')) continue;
        const time = Date.parse(entry.createdAt);
        if (isGameEvent(entry)) suspension = null;
        else if (isAfterGap(lastTime, time, before.date)) {
            suspension ??= { entryIndex, pitchSeq: entry.seq, chargedDay: before.date, recordedDay: toCalendarDay(new Date(time)) };
        }
        if (Number.isFinite(lastTime) || toCalendarDay(new Date(time)) <= after.date) lastTime = time;
    }
    return { suspension, lastTime };
});

export function findSuspension({ steps }: GameReplay): Suspension | null {
    return scanTimeline(steps).suspension;
}

/** Whether an active game was left on an earlier day, and the user has not said yet on which day it went on. */
export function isResumePending({ steps, state }: GameReplay, now: Date): boolean {
    const { suspension, lastTime } = scanTimeline(steps);
    return suspension !== null || isAfterGap(lastTime, now.getTime(), state.date);
}

export function listSuspensionProblems(replay: GameReplay): LogProblem[] {
    const suspension = findSuspension(replay);
    if (!suspension) return [];
    const { entryIndex, pitchSeq, chargedDay, recordedDay } = suspension;
    const createFix = (date: CalendarDay): ProblemFix =>
        createEventFix(`Thrown ${formatDay(date, 'short')}`, entryIndex, { kind: 'gameResumed', date });
    const message = `Pitches from number ${pitchSeq} on were charted ${formatDay(recordedDay, 'withWeekday')}, but count toward rest from ${formatDay(chargedDay, 'short')}.`;
    return [{ entryIndex, message, fixes: [createFix(recordedDay), createFix(chargedDay)] }];
}
