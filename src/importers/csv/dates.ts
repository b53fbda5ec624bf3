import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { toCalendarDay } from '../../domain/calendar';
import type { CalendarDay, DateOrder } from '../../domain/model';

const MIN_YEAR = 1950;
const MAX_YEAR = 2099;
/** Two-digit years are read as the year nearest to this date. */
const REFERENCE_DATE = new Date(2030, 0, 1);
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);
const UUID_EPOCH_OFFSET_MS = 12_219_292_800_000;

const TIME_PATTERN = /T?(\d{1,2}):(\d\d)(?::(\d\d))?(?:[.,]\d+)?\s*(?:([ap])\.?m\.?)?\s*(?:z|utc|gmt)?(?:[+-]\d\d:?\d\d)?/i;
const WEEKDAY_PATTERN = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;

const UNAMBIGUOUS_PATTERNS = ['yyyy M d', 'yyyyMMdd', 'MMMM d yyyy', 'MMMM d yy', 'd MMMM yyyy', 'd MMMM yy', 'yyyy MMMM d'];
const ORDERED_PATTERNS: Record<DateOrder, string[]> = { monthFirst: ['M d yyyy', 'M d yy'], dayFirst: ['d M yyyy', 'd M yy'] };

/** The day that a text denotes under each order; null where it is not a date. */
export type DayReadings = Readonly<Record<DateOrder, CalendarDay | null>>;

function parseDay(text: string, patterns: readonly string[]): CalendarDay | null {
    for (const pattern of patterns) {
        const date = parse(text, pattern, REFERENCE_DATE);
        if (date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR) return toCalendarDay(date);
    }
    return null;
}

export function removeTimeOfDay(text: string): string {
    return text.includes(':') ? text.replace(TIME_PATTERN, ' ').trim() : text;
}

/** Returns the seconds since midnight of the time in `text`, or null when it has none. */
export function parseTimeOfDay(text: string): number | null {
    const [, hours, minutes, seconds = 0, meridiem] = TIME_PATTERN.exec(text) ?? [];
    // Excel rewrites a time with a fraction of a second as minutes and seconds, such as "07:26.4".
    if (hours === undefined || /^\d+:\d\d[.,]/.test(text)) return null;
    const hourOfDay = meridiem ? (Number(hours) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
    return hourOfDay * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** Reads a date without a time of day. A five-digit number is a spreadsheet's serial date. */
export function parseDayReadings(text: string): DayReadings {
    const words = text
        .replace(WEEKDAY_PATTERN, '')
        .replace(/(\d)(?:st|nd|rd|th)\b/i, '$1')
        .replace(/\bsept\b/i, 'Sep')
        .match(/[a-z]+|\d+/gi);
    const dateText = words?.join(' ') ?? '';
    const day = /^[34]\d{4}(?:[.,]\d+)?$/.test(text)
        ? toCalendarDay(addDays(SPREADSHEET_EPOCH, parseInt(text, 10)))
        : parseDay(dateText, UNAMBIGUOUS_PATTERNS);
    return {
        monthFirst: day ?? parseDay(dateText, ORDERED_PATTERNS.monthFirst),
        dayFirst: day ?? parseDay(dateText, ORDERED_PATTERNS.dayFirst),
    };
}

/** Converts a UTC day and its seconds since midnight to the device's time zone. */
export function convertFromUtc(day: CalendarDay, timeOfDay: number): { day: CalendarDay; timeOfDay: number } {
    const instant = addSeconds(parseISO(`${day}T00:00:00Z`), timeOfDay);
    return { day: toCalendarDay(instant), timeOfDay: differenceInSeconds(instant, startOfDay(instant)) };
}

/** Tracking devices name a pitch by its Unix time or by a version 1 UUID. Returns the day that such an id encodes. */
export function parseIdDay(id: string): CalendarDay | null {
    if (/^1\d{9}$/.test(id)) return toCalendarDay(new Date(Number(id) * 1000));
    const [, low, middle, high] = /^([\da-f]{8})-([\da-f]{4})-1([\da-f]{3})-/i.exec(id) ?? [];
    return high ? toCalendarDay(new Date(parseInt(`${high}${middle}${low}`, 16) / 10_000 - UUID_EPOCH_OFFSET_MS)) : null;
}
