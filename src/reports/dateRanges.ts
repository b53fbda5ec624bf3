import { formatDay, type DateRange } from '../domain/calendar';

/** Formats "Dec 9, 2026 to Jan 7, 2027", or "All dates" for an unbounded range. */
export function formatDateRange({ from, to }: DateRange): string {
    if (from === null) return to === null ? 'All dates' : `Through ${formatDay(to, 'long')}`;
    if (to === null) return `Since ${formatDay(from, 'long')}`;
    return from === to ? formatDay(from, 'long') : `${formatDay(from, 'long')} to ${formatDay(to, 'long')}`;
}
