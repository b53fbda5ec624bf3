import memoize from 'lodash/memoize';
import once from 'lodash/once';
import type { CalendarDay, DateOrder } from '../../domain/model';
import { convertFromUtc, parseDayReadings, parseTimeOfDay, removeTimeOfDay } from '../csv/dates';
import type { PitchRow } from './PitchRow';
import type { SourceRecord, SourceTable } from './sourceTable';

type RowDateTime = Pick<PitchRow, 'day' | 'timeOfDay'>;
type DateTimeReader = (record: SourceRecord, previousRow: PitchRow | undefined, adjustments: string[]) => RowDateTime | null;

/** Returns a reader of when a record was thrown, which gives null for an unreadable date. `defaultDay` serves an undated table. */
export function createDateTimeReader(table: SourceTable, dateOrder: DateOrder, defaultDay: CalendarDay | null): DateTimeReader {
    const { getCell, format } = table;
    const readDayReadings = memoize(parseDayReadings);

    function readDatedRecord(record: SourceRecord): RowDateTime | null {
        const dateText = getCell(record, 'date');
        const timeOfDay = parseTimeOfDay(getCell(record, 'time') || dateText);
        const readings = readDayReadings(removeTimeOfDay(dateText));
        const day = readings[dateOrder] ?? readings.monthFirst ?? readings.dayFirst;
        if (day === null) return null;
        return format.hasUtcTimes && timeOfDay !== null ? convertFromUtc(day, timeOfDay) : { day, timeOfDay };
    }

    const getFirstDatedRecordsByGame = once(() => {
        const datedRecords = table.records.filter((record) => getCell(record, 'date') !== '').reverse();
        return new Map(datedRecords.map((record) => [getCell(record, 'gameKey'), record]));
    });

    return (record, previousRow, adjustments) => {
        if (getCell(record, 'date') !== '') return readDatedRecord(record);
        const timeOfDay = parseTimeOfDay(getCell(record, 'time'));
        if (getFirstDatedRecordsByGame().size === 0) return defaultDay === null ? null : { day: defaultDay, timeOfDay };
        const gameKey = getCell(record, 'gameKey');
        const datedRecord = getFirstDatedRecordsByGame().get(gameKey);
        const day = gameKey === '' && previousRow ? previousRow.day : datedRecord && readDatedRecord(datedRecord)?.day;
        adjustments.push('No date; taken from the rows around it');
        return day ? { day, timeOfDay } : null;
    };
}
