import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDay } from './model';

/** Inclusive bounds; null leaves that end open. */
export interface DateRange {
    readonly from: CalendarDay | null;
    readonly to: CalendarDay | null;
}

export const UNBOUNDED_RANGE: DateRange = { from: null, to: null };

const DAY_PATTERNS = { short: 'MMM d', long: 'MMM d, yyyy', withWeekday: 'EEE, MMM d', weekday: 'EEEE', shortWeekday: 'EEE' };

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDay(instant: Date): CalendarDay {
    return formatISO(instant, { representation: 'date' });
}

/** Returns local midnight of `day`. */
export function parseCalendarDay(day: CalendarDay): Date {
    return parseISO(day);
}

export function addCalendarDays(day: CalendarDay, dayCount: number): CalendarDay {
    return toCalendarDay(addDays(parseCalendarDay(day), dayCount));
}

/** Positive when `laterDay` is after `earlierDay`. */
export function countDaysBetween(earlierDay: CalendarDay, laterDay: CalendarDay): number {
    return differenceInCalendarDays(parseCalendarDay(laterDay), parseCalendarDay(earlierDay));
}

export function formatDay(day: CalendarDay, style: keyof typeof DAY_PATTERNS): string {
    return format(parseCalendarDay(day), DAY_PATTERNS[style]);
}

/** Formats "Thu, Jan 7" within the year of `today`, and "Jan 7, 2026" otherwise. */
export function formatOutingDay(day: CalendarDay, today: CalendarDay): string {
    return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'withWeekday' : 'long');
}

export function isDayInRange(day: CalendarDay, { from, to }: DateRange): boolean {
    return (from === null || day >= from) && (to === null || day <= to);
}

/** Sorts by `date`, latest first. Records of one day keep reverse insertion order. */
export function sortNewestFirst<Item extends { readonly date: CalendarDay }>(items: readonly Item[]): Item[] {
    return [...items].reverse().sort((first, second) => Number(first.date < second.date) - Number(first.date > second.date));
}

/** Formats the local day of the ISO datetime `timestamp` as "Jan 7, 2027". */
export function formatTimestamp(timestamp: string): string {
    return formatDay(toCalendarDay(new Date(timestamp)), 'long');
}
