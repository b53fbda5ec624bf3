import { cleanCell } from '../csv/cells';
import type { CsvText } from '../csv/csvText';
import { parseDayReadings, removeTimeOfDay } from '../csv/dates';
import type { FieldColumns } from './detectFormat';
import type { PitchField } from './PitchFormat';
import { parsePitchType, parsePlay, parseResult } from './vocabulary';

const MIN_RECOGNIZED_SHARE = 0.6;

function isDateText(text: string): boolean {
    const { monthFirst, dayFirst } = parseDayReadings(removeTimeOfDay(text));
    return /\D.*\D/.test(text) && (monthFirst ?? dayFirst) !== null;
}

/** The fields whose values can be told from those of any other column. */
const VALUE_TESTS: readonly (readonly [PitchField, (text: string) => unknown])[] = [
    ['date', isDateText],
    ['count', (text) => /^[0-3]-[0-2]$/.test(text)],
    ['type', parsePitchType],
    ['result', parseResult],
    ['outcome', (text) => /\D/.test(text) && parsePlay(text)],
];

/** Completes `columns` from the values under headers that are not known. `fixedFields` were decided by the user. */
export function guessColumnsByValue(
    { headers, sampleRows }: CsvText,
    columns: FieldColumns,
    fixedFields: readonly string[]
): FieldColumns {
    const guessedColumns = { ...columns };
    for (const [field, isRecognized] of VALUE_TESTS) {
        if (field in columns || fixedFields.includes(field)) continue;
        const assignedIndexes = Object.values(guessedColumns).flat();
        const columnIndex = headers.findIndex((_header, index) => {
            const texts = assignedIndexes.includes(index) ? [] : sampleRows.map((cells) => cleanCell(cells[index])).filter(Boolean);
            return texts.filter((text) => isRecognized(text)).length > MIN_RECOGNIZED_SHARE * texts.length;
        });
        if (columnIndex >= 0) guessedColumns[field] = [columnIndex];
    }
    return guessedColumns;
}
