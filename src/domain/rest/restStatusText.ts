import { formatDay } from '../calendar';
import { formatPitchQuantity, formatQuantity } from '../labels';
import type { CalendarDay } from '../model';
import { formatInnings, formatNearbyDay } from './restLabels';
import type { RestStatus } from './restStatus';

function appendGamePitchesNote(text: string, { isAvailableByGamePitches }: RestStatus): string {
    return isAvailableByGamePitches ? `${text}. By game pitches alone: available` : text;
}

/** Formats "Available" or "Unavailable for 2 days, back Thursday". */
export function formatRestHeadline({ level, day, availableOn, restDayCount, totals, cautions }: RestStatus): string {
    if (level === 'resting') {
        return `Unavailable for ${formatQuantity(restDayCount, 'day')}, back ${formatNearbyDay(availableOn, day)}`;
    }
    if (availableOn > day) return `Threw ${totals.pitchCount}, no rest day needed`;
    return ['Available', ...cautions.map((caution) => caution.toLowerCase())].join(', ');
}

/** A label of at most 11 characters, for the end of a row. */
export function formatShortRestStatus({ level, day, availableOn, totals }: RestStatus): string {
    if (level === 'resting') return `Back ${formatNearbyDay(availableOn, day, 'shortWeekday')}`;
    if (availableOn > day) return `Threw ${totals.pitchCount}`;
    return level === 'limited' ? 'Third day' : 'Available';
}

/** The headline, plus the status by game pitches alone where that differs. */
export function describeRestStatus(status: RestStatus): string {
    return appendGamePitchesNote(formatRestHeadline(status), status);
}

/** Says why he is resting, or how much he may throw. */
export function explainRestStatus({ reason, allowedPitchCount, allowedOutCount }: RestStatus): string {
    if (reason) return `Resting after ${reason}`;
    if (allowedPitchCount === 0) return `No ${allowedOutCount === 0 ? 'innings' : 'pitches'} left`;
    const inningsText = allowedOutCount === null ? '' : `${formatInnings(allowedOutCount)} or `;
    return `Up to ${inningsText}${formatPitchQuantity(allowedPitchCount)}`;
}

/** Formats "2 days of rest, back Sun, Jan 10" or "no rest day needed". */
export function describeRestCost({ restDayCount, availableOn }: RestStatus): string {
    return restDayCount === 0
        ? 'no rest day needed'
        : `${formatQuantity(restDayCount, 'day')} of rest, back ${formatDay(availableOn, 'withWeekday')}`;
}

/** Describes the status of an outing's day for a reader on another day. */
export function describeDatedRest(status: RestStatus): string {
    const text = `${formatPitchQuantity(status.totals.pitchCount)} that day, then ${describeRestCost(status)}`;
    return `${appendGamePitchesNote(text, status)}.`;
}

/** Explains a day that is not plainly available. Consecutive days of one rest period share their note. */
export function describeBoardDay(status: RestStatus, today: CalendarDay): string | null {
    const { level, reason, availableOn, day, totals, cautions } = status;
    if (level === 'available') return null;
    if (level === 'resting') return appendGamePitchesNote(`${reason}, back ${formatNearbyDay(availableOn, today)}`, status);
    const facts = [...(totals.pitchCount > 0 ? [`${totals.pitchCount} thrown`] : []), ...cautions];
    return `${day === today ? 'Today' : formatNearbyDay(day, today)}: ${facts.join(', ').toLowerCase()}`;
}
