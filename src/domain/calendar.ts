import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import memoize from 'lodash/memoize';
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

/** The three functions below are memoised, because the rest rules repeat them on the same few days for every pitch. */
function getCacheKey(day: CalendarDay, argument: string | number): string {
    return `${day} ${argument}`;
}

export const addCalendarDays = memoize(
    (day: CalendarDay, dayCount: number): CalendarDay => toCalendarDay(addDays(parseCalendarDay(day), dayCount)),
    getCacheKey
);

/** Positive when `laterDay` is after `earlierDay`. */
export const countDaysBetween = memoize(
    (earlierDay: CalendarDay, laterDay: CalendarDay): number =>
        differenceInCalendarDays(parseCalendarDay(laterDay), parseCalendarDay(earlierDay)),
    getCacheKey
);

export const formatDay = memoize(
    (day: CalendarDay, style: keyof typeof DAY_PATTERNS): string => format(parseCalendarDay(day), DAY_PATTERNS[style]),
    getCacheKey
);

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
