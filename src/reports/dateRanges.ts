import { addCalendarDays, formatDay, UNBOUNDED_RANGE, type DateRange } from '../domain/calendar';
import type { CalendarDay } from '../domain/model';

export interface DateRangePreset {
    readonly label: string;
    readonly range: DateRange;
}

/** Returns the `dayCount` calendar days that end with `today`. */
export function createRecentRange(today: CalendarDay, dayCount: number): { from: CalendarDay; to: CalendarDay } {
    return { from: addCalendarDays(today, 1 - dayCount), to: today };
}

export function listDateRangePresets(today: CalendarDay): DateRangePreset[] {
    const year = today.slice(0, 4);
    return [
        { label: 'All', range: UNBOUNDED_RANGE },
        { label: '7 days', range: createRecentRange(today, 7) },
        { label: '30 days', range: createRecentRange(today, 30) },
        { label: year, range: { from: `${year}-01-01`, to: `${year}-12-31` } },
    ];
}

/** Formats "Dec 9, 2026 to Jan 7, 2027", or "All dates" for an unbounded range. */
export function formatDateRange({ from, to }: DateRange): string {
    if (from === null) return to === null ? 'All dates' : `Through ${formatDay(to, 'long')}`;
    if (to === null) return `Since ${formatDay(from, 'long')}`;
    return from === to ? formatDay(from, 'long') : `${formatDay(from, 'long')} to ${formatDay(to, 'long')}`;
}

/** Formats "2026-12-09 to 2027-01-07" for a file name. A range with no start is named by its last day. */
export function formatFileNameRange({ from, to }: DateRange, today: CalendarDay): string {
    return from === null ? (to ?? today) : `${from} to ${to ?? today}`;
}
