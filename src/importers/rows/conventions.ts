import { countDaysBetween } from '../../domain/calendar';
import {
    MAX_VELOCITY,
    MIN_VELOCITY,
    type CalendarDay,
    type DateOrder,
    type LocationScheme,
    type SpeedUnit,
} from '../../domain/model';
import { ROW_BATCH_SIZE, visitInBatches, type Task } from '../../domain/task';
import { parseNumber, toKey } from '../csv/cells';
import { parseDayReadings, parseIdDay, removeTimeOfDay, type DayReadings } from '../csv/dates';
import { UNKNOWN_CHART_FORMAT } from '../formats/chartFormats';
import { getHeaderUnit } from '../formats/detectFormat';
import type { PitchField } from '../formats/PitchFormat';
import type { SourceTable } from './sourceTable';

export const DATE_ORDERS: readonly DateOrder[] = ['monthFirst', 'dayFirst'];
/** A mean speed above this is as likely a youth pitcher in km/h as a professional in mph. */
const MAX_LIKELY_MEAN_MPH = 96;
/** The share of speeds above `MAX_VELOCITY` that cannot be put down to misreadings. */
const MIN_METRIC_SHARE = 0.25;
const ROLE_SAMPLE_SIZE = 1000;
const SPEED_SUFFIX_PATTERN = /\s*(mph|km\/?h|kph)$/i;

export const CODED_FIELDS = ['type', 'result', 'outcome'] as const;
export type CodedField = (typeof CODED_FIELDS)[number];

/** How a file writes something. Unless `isCertain`, the user is shown the choice; a null `value` requires it. */
export interface Convention<Value> {
    readonly value: Value | null;
    readonly isCertain: boolean;
}

/** What can only be learned from a table as a whole. */
export interface TableConventions {
    readonly hasDates: boolean;
    readonly dateOrder: Convention<DateOrder>;
    /** A date that reads differently under the two orders. */
    readonly ambiguousDate: AmbiguousDate | undefined;
    readonly speedUnit: Convention<SpeedUnit>;
    readonly meanSpeed: number;
    readonly locationScheme: Convention<LocationScheme>;
    /** The number of rows with each text. An empty result counts as one, unless all results are empty. */
    readonly valueCounts: Readonly<Record<CodedField, ReadonlyMap<string, number>>>;
    /** Whose name the `playerName` field holds. */
    readonly playerNameRole: 'pitcher' | 'batter';
}

interface DateSample extends DayReadings {
    readonly text: string;
    /** The day encoded in the id of a pitch with this date. */
    readonly idDay: CalendarDay | null;
}

type AmbiguousDate = DateSample & Record<DateOrder, CalendarDay>;

/** The user's `choice` applies only where the file leaves room for one. */
export function resolveConvention<Value>({ value, isCertain }: Convention<Value>, choice: Value | null): Value | null {
    return isCertain ? value : (choice ?? value);
}

/** Reads a speed that may end in its unit. */
export function parseSpeed(text: string): number | null {
    return parseNumber(text) ?? parseNumber(text.replace(SPEED_SUFFIX_PATTERN, ''));
}

export function getFieldUnit({ headers, columns }: SourceTable, field: PitchField): string {
    return getHeaderUnit(headers[columns[field]?.[0] ?? -1] ?? '');
}

function isAmbiguousDate(sample: DateSample): sample is AmbiguousDate {
    const { monthFirst, dayFirst } = sample;
    return monthFirst !== null && dayFirst !== null && monthFirst !== dayFirst;
}

function isReadingPlausible(sample: DateSample, order: DateOrder): boolean {
    const day = sample[order];
    if (day === null || sample.idDay === null || !isAmbiguousDate(sample)) return day !== null;
    return Math.abs(countDaysBetween(day, sample.idDay)) <= 1;
}

function inferDateOrder(table: SourceTable, samples: readonly DateSample[]): Convention<DateOrder> {
    if (!samples.some(isAmbiguousDate)) return { value: 'monthFirst', isCertain: true };
    const plausibleOrders = samples.map((sample) => DATE_ORDERS.filter((order) => isReadingPlausible(sample, order)));
    const [provenOrder, conflictingOrder] = new Set(plausibleOrders.filter((orders) => orders.length === 1).flat());
    if (provenOrder && !conflictingOrder) return { value: provenOrder, isCertain: true };
    // None of the tools writes dots, so a spreadsheet in another locale has rewritten such dates.
    const isRewritten = conflictingOrder !== undefined || samples.some(({ text }) => text.includes('.'));
    return { value: isRewritten ? null : (table.format.usualDateOrder ?? null), isCertain: false };
}

function inferSpeedUnit(table: SourceTable, meanSpeed: number, metricShare: number): Convention<SpeedUnit> {
    const sampleSpeed = table.sampleCells[table.columns.velocity?.[0] ?? -1] ?? '';
    const statedUnit =
        table.format.speedUnit ?? toKey(SPEED_SUFFIX_PATTERN.exec(sampleSpeed)?.[1] ?? getFieldUnit(table, 'velocity'));
    if (statedUnit === 'kmh' || statedUnit === 'kph') return { value: 'kmh', isCertain: true };
    if (statedUnit === 'mph' || meanSpeed === 0) return { value: 'mph', isCertain: true };
    if (metricShare >= MIN_METRIC_SHARE) return { value: 'kmh', isCertain: false };
    if (meanSpeed > MAX_LIKELY_MEAN_MPH) return { value: null, isCertain: false };
    return { value: 'mph', isCertain: table.format !== UNKNOWN_CHART_FORMAT };
}

function inferLocationScheme(table: SourceTable, locationTexts: ReadonlySet<string>): Convention<LocationScheme> {
    const codes = [...locationTexts].flatMap((text) => parseNumber(text) ?? []);
    const { locationScheme } = table.format;
    if (locationScheme || codes.length === 0) return { value: locationScheme ?? 'catcherView', isCertain: true };
    if (codes.filter((code) => code > 14 && code < 40).length > 1) return { value: 'attackZone', isCertain: false };
    return { value: codes.includes(10) && !codes.includes(14) ? 'hitterRelative' : 'catcherView', isCertain: false };
}

/** `playerName` changes from one record to the next exactly when the id of its own role does. */
function inferPlayerNameRole({ records, getCell }: SourceTable): TableConventions['playerNameRole'] {
    const sampleRecords = records.slice(0, ROLE_SAMPLE_SIZE);
    const countMismatches = (role: PitchField): number =>
        sampleRecords.filter((record, index) => {
            const hasChanged = (field: PitchField): boolean =>
                getCell(record, field) !== getCell(records[index - 1] ?? record, field);
            return hasChanged('playerName') !== hasChanged(role);
        }).length;
    return countMismatches('batter') < countMismatches('pitcher') ? 'batter' : 'pitcher';
}

export function* inferConventions(table: SourceTable): Task<TableConventions> {
    const { getCell } = table;
    const dateSamples = new Map<string, DateSample>();
    const locationTexts = new Set<string>();
    const valueCounts = { type: new Map<string, number>(), result: new Map<string, number>(), outcome: new Map<string, number>() };
    const speeds = { count: 0, sum: 0, metricCount: 0 };
    yield* visitInBatches(table.records, ROW_BATCH_SIZE, (record) => {
        const text = removeTimeOfDay(getCell(record, 'date'));
        if (!dateSamples.has(text)) {
            dateSamples.set(text, { ...parseDayReadings(text), text, idDay: parseIdDay(getCell(record, 'pitchId')) });
        }
        locationTexts.add(getCell(record, 'location'));
        for (const field of CODED_FIELDS) {
            const value = getCell(record, field);
            if (value !== '' || field === 'result') valueCounts[field].set(value, (valueCounts[field].get(value) ?? 0) + 1);
        }
        const speed = parseSpeed(getCell(record, 'velocity')) ?? 0;
        if (speed < MIN_VELOCITY || speed > 2 * MAX_VELOCITY) return;
        speeds.count += 1;
        speeds.sum += speed;
        speeds.metricCount += Number(speed > MAX_VELOCITY);
    });
    if (valueCounts.result.size === 1) valueCounts.result.delete('');
    const samples = [...dateSamples.values()];
    const meanSpeed = speeds.sum / Math.max(speeds.count, 1);
    return {
        hasDates: samples.some(({ text }) => text !== ''),
        dateOrder: inferDateOrder(table, samples),
        ambiguousDate: samples.find(isAmbiguousDate),
        speedUnit: inferSpeedUnit(table, meanSpeed, speeds.metricCount / Math.max(speeds.count, 1)),
        meanSpeed,
        locationScheme: inferLocationScheme(table, locationTexts),
        valueCounts,
        playerNameRole: inferPlayerNameRole(table),
    };
}
