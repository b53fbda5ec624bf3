import { formatDay, toCalendarDay } from '../../domain/calendar';

/** Formats the local day of the ISO datetime `timestamp` as "Jan 7, 2027". */
export function formatTimestamp(timestamp: string): string {
    return formatDay(toCalendarDay(new Date(timestamp)), 'long');
}
