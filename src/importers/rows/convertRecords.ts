import memoize from 'lodash/memoize';
import type { CalendarDay, FileMapping } from '../../domain/model';
import { ROW_BATCH_SIZE, visitInBatches, type Task } from '../../domain/task';
import { parseInteger, parseNumber, quoteCell, toKey } from '../csv/cells';
import type { PitchField } from '../formats/PitchFormat';
import { parseBattedBallType, parseHand, parseRunnerOut } from '../formats/vocabulary';
import { RowIssueLog, type RowIssue } from '../RowIssueLog';
import { resolveConvention, type TableConventions } from './conventions';
import type { PitchRow } from './PitchRow';
import { createCallReaders, inferResultFromPlay, type CallReaders } from './readCalls';
import { createMeasurementReaders } from './readMeasurements';
import { createDateTimeReader } from './readDateTime';
import { createParticipantReader, isBottomHalf } from './readParticipants';
import type { SourceRecord, SourceTable } from './sourceTable';

/** A chart's row describes a pitch only if one of these is filled. */
export const PITCH_DETAIL_FIELDS = ['type', 'result', 'outcome', 'location', 'velocity'] as const;
const GAME_FIELDS: readonly PitchField[] = ['batter', 'batterTeam', 'inning', 'outcome', 'balls', 'count'];
const SUMMARY_LABEL_PATTERN = /^(?:(?:grand |sub)?totals?|sum|average|avg)\.?:?$/i;

export interface PitchRows {
    /** In file order. */
    readonly rows: readonly PitchRow[];
    /** The records that gave no row. */
    readonly issues: readonly RowIssue[];
}

/** A table without results, or with only balls and strikes thrown to nobody, holds bullpens. */
function containsGames({ records, getCell }: SourceTable, { valueCounts }: TableConventions, calls: CallReaders): boolean {
    const results = [...valueCounts.result.keys()].map(calls.result);
    if (results.some((result) => result === 'swingingStrike' || result === 'foul' || result === 'inPlay')) return true;
    return results.length > 0 && records.some((record) => GAME_FIELDS.some((field) => getCell(record, field) !== ''));
}

/** Converts each record of `table` to a row. `defaultDay` is the day of every row when the table has no dates. */
export function* convertRecords(
    table: SourceTable,
    conventions: TableConventions,
    mapping: FileMapping,
    defaultDay: CalendarDay | null
): Task<PitchRows> {
    const { getCell, columns, format } = table;
    const calls = createCallReaders(mapping, conventions.valueCounts);
    const measurements = createMeasurementReaders(table, {
        speedUnit: resolveConvention(conventions.speedUnit, mapping.speedUnit) ?? 'mph',
        locationScheme: resolveConvention(conventions.locationScheme, mapping.locationScheme) ?? 'catcherView',
    });
    const dateOrder = resolveConvention(conventions.dateOrder, mapping.dateOrder) ?? 'monthFirst';
    const readDateTime = createDateTimeReader(table, dateOrder, defaultDay);
    const readParticipants = createParticipantReader(table, conventions);
    const readKey = memoize((text: string) => toKey(text.normalize('NFC')));
    const readHand = memoize(parseHand);
    const readRunnerOut = memoize(parseRunnerOut);
    const readBattedBallType = memoize(parseBattedBallType);
    const hasGames = containsGames(table, conventions, calls);
    const issueLog = new RowIssueLog();
    const rows: PitchRow[] = [];

    function readInteger(record: SourceRecord, field: PitchField, max: number): number | null {
        return parseInteger(getCell(record, field), 0, max);
    }

    function readRunners(record: SourceRecord): number | null {
        if (!columns.runnerOnFirst) return readInteger(record, 'runners', 7);
        const [first, second, third] = [
            getCell(record, 'runnerOnFirst'),
            getCell(record, 'runnerOnSecond'),
            getCell(record, 'runnerOnThird'),
        ];
        return (first ? 1 : 0) + (second ? 2 : 0) + (third ? 4 : 0);
    }

    function isPitchRecord(record: SourceRecord): boolean {
        if (record.cells.some((cell) => SUMMARY_LABEL_PATTERN.test(cell))) return false;
        if (format.isChart) return PITCH_DETAIL_FIELDS.some((field) => getCell(record, field) !== '');
        return getCell(record, 'date') !== '' || getCell(record, 'pitcher') !== '' || getCell(record, 'type') !== '';
    }

    yield* visitInBatches(table.records, ROW_BATCH_SIZE, (record) => {
        const { rowNumber } = record;
        const resultText = getCell(record, 'result');
        if (resultText === '' && !isPitchRecord(record)) return issueLog.addRow('skipped', 'Not a pitch', rowNumber);
        const adjustments: string[] = [];
        const previousRow = rows.at(-1);
        const dateTime = readDateTime(record, previousRow, adjustments);
        if (!dateTime) {
            const dateText = getCell(record, 'date');
            return issueLog.addRow('skipped', dateText ? `${quoteCell(dateText)} is not a full date` : 'No date', rowNumber);
        }
        const sameDayRow = previousRow?.day === dateTime.day ? previousRow : undefined;
        const participants = readParticipants(record, sameDayRow, adjustments);
        const typeText = getCell(record, 'type');
        const type = calls.type(typeText);
        if (!type)
            adjustments.push(`${typeText ? `Unknown pitch type ${quoteCell(typeText)}` : 'No pitch type'}; counted as Other`);
        const outcomeText = getCell(record, 'outcome');
        const play = calls.outcome(outcomeText) ?? calls.resultPlay(resultText);
        if (outcomeText && !play) adjustments.push(`Unknown outcome ${quoteCell(outcomeText)}; left out`);
        const statedResult = calls.result(resultText) ?? inferResultFromPlay(play, outcomeText);
        // A foul ends an appearance only as a caught tip or a bunt with two strikes.
        const result = statedResult === 'foul' && play === 'K' ? 'swingingStrike' : statedResult;
        const pitcherThrows = readHand(getCell(record, 'pitcherThrows'));
        const releaseSide = parseNumber(getCell(record, 'releaseSide'));
        const countMatch = /^(\d)\D+(\d)$/.exec(getCell(record, 'count'));
        const isBullpen = !hasGames || getCell(record, 'bullpenKey') !== '';
        const zone = measurements.readZone(record, result === 'ball' || result === 'hitByPitch', adjustments);
        const velocity = measurements.readVelocity(record, adjustments);
        rows.push({
            rowNumber,
            day: dateTime.day,
            timeOfDay: dateTime.timeOfDay,
            isBullpen,
            outingKey:
                readKey(getCell(record, 'bullpenKey') || getCell(record, 'gameKey')) ||
                (sameDayRow?.isBullpen === isBullpen ? sameDayRow.outingKey : ''),
            level: getCell(record, 'level'),
            appearanceKey: getCell(record, 'appearanceKey'),
            appearanceNumber: readInteger(record, 'appearanceNumber', Infinity),
            pitchNumber: readInteger(record, 'pitchNumber', Infinity),
            pitcherName: participants.pitcherName,
            pitcherThrows: pitcherThrows === 'S' ? null : pitcherThrows,
            releaseSide: releaseSide ? (releaseSide > 0 ? 'R' : 'L') : null,
            pitcherTeam: participants.pitcherTeam,
            batterName: participants.batterName,
            batterSide: readHand(getCell(record, 'batterSide')),
            batterTeam: participants.batterTeam,
            inning: Number(/\d\d?/.exec(getCell(record, 'inning'))?.[0]) || null,
            isBottomHalf: isBottomHalf(getCell(record, 'inningHalf')),
            outs: readInteger(record, 'outs', 2),
            runners: readRunners(record),
            balls: countMatch ? parseInteger(countMatch[1] ?? '', 0, 3) : readInteger(record, 'balls', 3),
            strikes: countMatch ? parseInteger(countMatch[2] ?? '', 0, 2) : readInteger(record, 'strikes', 2),
            type: type ?? 'OTHER',
            zone,
            intendedZone: measurements.readIntendedZone(record),
            velocity,
            result,
            isUntaggedPitch: resultText === '' && outcomeText === '' && (type ?? zone ?? velocity) !== null,
            play: play === 'incomplete' ? null : play,
            runnerOut: readRunnerOut(outcomeText),
            outsOnPlay: readInteger(record, 'outsOnPlay', 3),
            runsOnPlay: readInteger(record, 'runsOnPlay', 4),
            battingScoreBefore: readInteger(record, 'battingScoreBefore', 999),
            battingScore: readInteger(record, 'battingScore', 999),
            fieldingScore: readInteger(record, 'fieldingScore', 999),
            battedBallType: result === 'inPlay' ? readBattedBallType(getCell(record, 'battedBallType') || outcomeText) : null,
            fieldLocation: result === 'inPlay' ? measurements.readFieldLocation(record) : null,
            adjustments,
            extraCells: record.extraCells,
        });
    });
    return { rows, issues: [...table.issues, ...issueLog.listIssues()] };
}
