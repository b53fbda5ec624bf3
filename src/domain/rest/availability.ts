import { addCalendarDays } from '../calendar';
import type { Database } from '../database';
import type { CalendarDay } from '../model';
import type { OutingWorkload } from './outingWorkloads';
import { addProjectedWork, listRestTiers, type ProjectedWork, type RestTier } from './restProjection';
import { computeRestStatus, getRestContext, listDayWorkloads, type RestStatus } from './restStatus';
import { explainRestStatus } from './restStatusText';

/** "If he throws N on `date`". */
export interface Projection extends ProjectedWork {
    readonly date: CalendarDay;
}

const BOARD_DAY_COUNT = 7;
const RECENT_DAY_COUNT = 31;

export function listBoardDays(firstDay: CalendarDay): CalendarDay[] {
    return Array.from({ length: BOARD_DAY_COUNT }, (_, index) => addCalendarDays(firstDay, index));
}

/** Returns the status on `day` as it would be after `projection`. */
export function projectRestStatus(database: Database, pitcherId: string, day: CalendarDay, projection: Projection): RestStatus {
    return computeRestStatus(addProjectedWork(getRestContext(database, pitcherId, day), projection.date, projection));
}

/** Lists the amounts of game work on `day` at which his return moves to a later day. */
export function listGameRestTiers(database: Database, pitcherId: string, day: CalendarDay): RestTier[] {
    const context = getRestContext(database, pitcherId, day);
    const status = computeRestStatus(context);
    return [...listRestTiers(context, status, 'game', 'out'), ...listRestTiers(context, status, 'game', 'pitch')];
}

/** Lists his outings of the last month and his later uncharted outings, latest first. */
export function listRecentOutings(database: Database, pitcherId: string, today: CalendarDay): OutingWorkload[] {
    const laterDates = database.externalOutings
        .filter((outing) => outing.pitcherId === pitcherId && outing.date > today)
        .map(({ date }) => date);
    const days = [
        ...[...new Set(laterDates.sort().reverse())].flatMap((date) => listDayWorkloads(database, pitcherId, date, 1)),
        ...listDayWorkloads(database, pitcherId, today, RECENT_DAY_COUNT),
    ];
    return days.flatMap(({ outings }) => outings).filter(({ pitchCount, externalOuting }) => pitchCount > 0 || externalOuting);
}

/** Lists the limit that `work` would exceed on the day of `status`, then the cautions of that day. */
export function listProjectionWarnings(status: RestStatus, work: ProjectedWork): readonly string[] {
    if (work.pitchCount <= status.allowedPitchCount && work.outCount <= (status.allowedOutCount ?? 0)) return status.cautions;
    const limitText =
        status.level === 'resting' ? 'He should be resting that day' : `That is over his limit. ${explainRestStatus(status)}`;
    return [limitText, ...status.cautions];
}
