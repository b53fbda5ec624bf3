import { countDaysBetween, formatDay } from '../calendar';
import type { CalendarDay } from '../model';
import { formatInningsPitched } from '../statistics';

/** Formats "1 inning" or "3.1 innings". */
export function formatInnings(outCount: number): string {
    return `${formatInningsPitched(outCount).replace(/\.0$/, '')} ${outCount === 3 ? 'inning' : 'innings'}`;
}

/** Formats `day` as a weekday, or as a date when a weekday would be ambiguous as seen from `referenceDay`. */
export function formatNearbyDay(
    day: CalendarDay,
    referenceDay: CalendarDay,
    style: 'weekday' | 'shortWeekday' = 'weekday'
): string {
    return formatDay(day, Math.abs(countDaysBetween(referenceDay, day)) < 7 ? style : 'short');
}
