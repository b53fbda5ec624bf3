import memoize from 'lodash/memoize';
import { EMPTY_FILE_MAPPING, type CalendarDay, type FileMapping } from '../../domain/model';
import { parseInteger, parseNumber, quoteCell } from '../csv/cells';
import { findCsvHeader } from '../csv/csvText';
import { convertUtcDay, parseDayReadings, parseTimeOfDay, removeTimeOfDay } from '../csv/dates';
import { countPitchHeaders } from '../formats/detectFormat';
import type { PitchField } from '../formats/PitchFormat';
import { parseBattedBallType, parseHand, parseRunnerOut } from '../formats/vocabulary';
import { RowIssueLog, type RowIssue } from '../RowIssueLog';
import { ROW_BATCH_SIZE, runTask, visitInBatches, type Task } from '../task';
import { inferConventions, type TableConventions } from './conventions';
import type { PitchRow } from './PitchRow';
import { createCallReaders, inferResultFromPlay } from './readCalls';
import { createMeasurementReaders } from './readMeasurements';
import { createParticipantReader } from './readParticipants';
import { readSourceTable, type SourceRecord, type SourceTable } from './sourceTable';

const UNNAMED_PITCHER = 'Unnamed pitcher';
const GAME_FIELDS: readonly PitchField[] = ['batter', 'batterTeam', 'inning', 'outcome', 'balls', 'count'];

export interface RowOptions {
    readonly mapping: FileMapping;
    /** The day of every row when the table has no date column. */
    readonly defaultDay: CalendarDay | null;
    /** When set, the game pitches of every other team are skipped. */
    readonly teamName: string | null;
}

export interface PitchRows {
    /** In file order. Includes the rows of other teams, which hold our score. */
    readonly rows: readonly PitchRow[];
    readonly issues: readonly RowIssue[];
}

/** Converts each record of `table`, and reports every row that is skipped or loses a value. */
export function* convertRecords(table: SourceTable, conventions: TableConventions, options: RowOptions): Task<PitchRows> {
    const { getCell, columns, format } = table;
    const { mapping } = options;
    const issueLog = new RowIssueLog();
    const dateOrder = (conventions.dateOrder.isCertain ? null : mapping.dateOrder) ?? conventions.dateOrder.value ?? 'monthFirst';
    const speedUnit = (conventions.speedUnit.isCertain ? null : mapping.speedUnit) ?? conventions.speedUnit.value ?? 'mph';
    const locationScheme = mapping.locationScheme ?? conventions.locationScheme.value ?? 'catcherView';
    const hasGames = conventions.valueCounts.result.size > 0 && GAME_FIELDS.some((field) => field in columns);
    const calls = createCallReaders(mapping);
    const measurements = createMeasurementReaders(table, { speedUnit, locationScheme }, issueLog);
    const readParticipants = createParticipantReader(table, conventions);
    const readDayReadings = memoize(parseDayReadings);
    const readHand = memoize(parseHand);
    const readRunnerOut = memoize(parseRunnerOut);
    const readBattedBallType = memoize(parseBattedBallType);
    const rows: PitchRow[] = [];

    function readDay(dateText: string, timeOfDay: number | null): CalendarDay | null {
        if (dateText === '') return columns.date ? (rows.at(-1)?.day ?? null) : options.defaultDay;
        const readings = readDayReadings(removeTimeOfDay(dateText));
        const day = readings[dateOrder] ?? readings.monthFirst ?? readings.dayFirst;
        return day && format.hasUtcTimes && timeOfDay !== null ? convertUtcDay(day, timeOfDay) : day;
    }

    function readRunners(record: SourceRecord): number | null {
        if (!columns.runnerOnFirst) return parseInteger(getCell(record, 'runners'), 0, 7);
        const isOccupied = (field: PitchField): number => Number(getCell(record, field) !== '');
        return isOccupied('runnerOnFirst') + 2 * isOccupied('runnerOnSecond') + 4 * isOccupied('runnerOnThird');
    }

    yield* visitInBatches(table.records, ROW_BATCH_SIZE, (record) => {
        const { rowNumber } = record;
        const readInteger = (field: PitchField, max: number): number | null => parseInteger(getCell(record, field), 0, max);
        const participants = readParticipants(record);
        const dateText = getCell(record, 'date');
        const timeOfDay = parseTimeOfDay(getCell(record, 'time') || dateText);
        const day = readDay(dateText, timeOfDay);
        if (day === null)
            return issueLog.addRow('skipped', dateText ? `${quoteCell(dateText)} is not a date` : 'No date', rowNumber);
        const resultText = getCell(record, 'result');
        const outcomeText = getCell(record, 'outcome');
        const play = calls.outcome(outcomeText) ?? calls.resultPlay(resultText);
        const statedResult = calls.result(resultText) ?? inferResultFromPlay(play, outcomeText);
        // A foul ends an appearance only as a caught tip or a bunt with two strikes.
        const result = statedResult === 'foul' && play === 'K' ? 'swingingStrike' : statedResult;
        const pitcherThrows = readHand(getCell(record, 'pitcherThrows'));
        const releaseSide = parseNumber(getCell(record, 'releaseSide'));
        const [, countBalls = '', countStrikes = ''] = /^(\d)\D+(\d)$/.exec(getCell(record, 'count')) ?? [];
        rows.push({
            rowNumber,
            day,
            timeOfDay,
            isBullpen: !hasGames || getCell(record, 'bullpenKey') !== '',
            outingKey: getCell(record, 'bullpenKey') || getCell(record, 'gameKey'),
            level: getCell(record, 'level'),
            appearanceKey: getCell(record, 'appearanceKey'),
            appearanceNumber: readInteger('appearanceNumber', Infinity),
            pitchNumber: readInteger('pitchNumber', Infinity),
            pitcherName: participants.pitcherName || record.titlePitcher || UNNAMED_PITCHER,
            pitcherThrows: pitcherThrows === 'S' ? null : pitcherThrows,
            releaseSide: releaseSide ? (releaseSide > 0 ? 'R' : 'L') : null,
            pitcherTeam: participants.pitcherTeam,
            batterName: participants.batterName,
            batterSide: readHand(getCell(record, 'batterSide')),
            batterTeam: participants.batterTeam,
            inning: readInteger('inning', 99) || null,
            outs: readInteger('outs', 2),
            runners: readRunners(record),
            balls: readInteger('balls', 3) ?? parseInteger(countBalls, 0, 3),
            strikes: readInteger('strikes', 2) ?? parseInteger(countStrikes, 0, 2),
            type: calls.type(getCell(record, 'type')) ?? 'OTHER',
            zone: measurements.readZone(record, result === 'ball' || result === 'hitByPitch'),
            intendedZone: measurements.readIntendedZone(record),
            velocity: measurements.readVelocity(record),
            result,
            play: play === 'incomplete' ? null : play,
            runnerOut: readRunnerOut(outcomeText),
            outsOnPlay: readInteger('outsOnPlay', 3),
            runsOnPlay: readInteger('runsOnPlay', 4),
            battingScore: readInteger('battingScore', 999),
            fieldingScore: readInteger('fieldingScore', 999),
            battedBallType: result === 'inPlay' ? readBattedBallType(getCell(record, 'battedBallType')) : null,
            fieldLocation: result === 'inPlay' ? measurements.readFieldLocation(record) : null,
            extraCells: record.extraCells,
        });
    });
    return { rows, issues: [...table.issues, ...issueLog.listIssues()] };
}

/**
 * Reads a pitch-by-pitch file of any size in one call, with the format's default conventions. The cells under
 * `extraHeaders` are returned in each row's `extraCells`.
 */
export function readPitchRows(text: string, extraHeaders: readonly string[] = []): PitchRows & { formatName: string } {
    const csv = findCsvHeader(text, countPitchHeaders);
    if (!csv) throw new Error('text has no row with the header of a pitch field.');
    const table = runTask(readSourceTable(csv, {}, extraHeaders));
    const options = { mapping: EMPTY_FILE_MAPPING, defaultDay: null, teamName: null };
    return { ...runTask(convertRecords(table, runTask(inferConventions(table)), options)), formatName: table.format.name };
}
