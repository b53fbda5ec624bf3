import type { Database } from '../domain/database';
import { formatInteger } from '../domain/labels';
import { assertDecoded, SAVE_AS_UTF8_ADVICE } from './csv/cells';
import { findCsvHeader, type CsvText } from './csv/csvText';
import { MOUNDSIDE_FORMAT, UNKNOWN_CHART_FORMAT } from './formats/chartFormats';
import { assignColumns, countPitchHeaders, detectFormat } from './formats/detectFormat';
import { ImportError } from './ImportError';
import { countRosterHeaders, hasNameColumn, isGameChangerExport } from './roster/readRoster';

const MAX_FILE_MEGABYTES = 50;
export const MAX_ROW_COUNT = 200_000;
const MIN_UNRECOGNIZED_COLUMN_COUNT = 3;
const MAX_PLAYER_LINE_CELL_COUNT = 4;
const SAMPLE_LENGTH = 2000;
/** Workbooks, pictures and UTF-16 text have more within `SAMPLE_LENGTH`. */
const MAX_STRAY_NUL_COUNT = 2;
const SPLIT_ADVICE = 'Export fewer games at a time.';
const ROSTER_LINE_PATTERN = /^\W*\d{1,3}\b\D*$|^\D+\d{1,3}\W*(?:[LRS]\W*){0,2}$|^[^\d,;\t]+\W[LRS]\W*$/i;

/** The content of a picked file or of pasted text. */
export type ImportDocument =
    | { readonly kind: 'pitches' | 'rosterTable'; readonly formatName: string; readonly csv: CsvText }
    | { readonly kind: 'rosterLines'; readonly formatName: string; readonly text: string }
    | { readonly kind: 'transfer'; readonly formatName: string; readonly records: Database };

/** Throws an `ImportError` for a file that is too large to read. */
export function assertFileSize(sizeBytes: number): void {
    if (sizeBytes <= MAX_FILE_MEGABYTES * 1_000_000) return;
    throw new ImportError(
        `This file is too large: ${Math.ceil(sizeBytes / 1_000_000)} MB, and the limit is ${MAX_FILE_MEGABYTES} MB. ${SPLIT_ADVICE}`
    );
}

function assertRowCount(text: string, headerLineCount: number): void {
    const filledLinePattern = /[^\s,;][^\r\n]*/g;
    for (let lineCount = 1; filledLinePattern.test(text); lineCount += 1) {
        if (lineCount - headerLineCount <= MAX_ROW_COUNT) continue;
        throw new ImportError(`This file is too large: it has more than ${formatInteger(MAX_ROW_COUNT)} rows. ${SPLIT_ADVICE}`);
    }
}

function countKnownHeaders(cells: readonly string[]): number {
    const knownCount = Math.max(countPitchHeaders(cells), countRosterHeaders(cells));
    // A data row can contain one word that is also a header, such as "Out".
    return knownCount > 1 ? knownCount : 0;
}

/** Among rows with no known header, the first of the widest scores highest. */
function scoreHeaders(cells: readonly string[]): number {
    const filledCount = cells.filter((cell) => cell.trim() !== '').length;
    return countKnownHeaders(cells) || (filledCount < MIN_UNRECOGNIZED_COLUMN_COUNT ? 0 : 1 - 1 / filledCount);
}

function openTable(csv: CsvText): ImportDocument {
    assertRowCount(csv.text, csv.titleRows.length + 1);
    const format = detectFormat(csv.headers);
    if (format === UNKNOWN_CHART_FORMAT) csv.headers.forEach(assertDecoded);
    const columns = assignColumns(format, csv.headers, {});
    if (format === MOUNDSIDE_FORMAT && !columns.pitcher) {
        throw new ImportError('This Moundside CSV has no names or dates. Export it again with names and details switched on.');
    }
    const describesPitches = format !== UNKNOWN_CHART_FORMAT || columns.type || columns.result || columns.date;
    if (describesPitches || !hasNameColumn(csv.headers)) return { kind: 'pitches', formatName: format.name, csv };
    return { kind: 'rosterTable', formatName: isGameChangerExport(csv.headers) ? 'GameChanger roster' : 'Roster', csv };
}

/** Recognises pasted text: a table with a header row, or one player a line. */
export function openPastedText(text: string): ImportDocument {
    const csv = findCsvHeader(text, countKnownHeaders);
    if (csv) return openTable(csv);
    assertRowCount(text, 0);
    return { kind: 'rosterLines', formatName: 'Roster', text };
}

/** Recognises the text of a file, or throws an `ImportError` that says why it cannot be imported. */
export function openFileText(text: string): ImportDocument {
    const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
    if (sample === '') throw new ImportError('This file is empty.');
    if (sample.split('\0').length > MAX_STRAY_NUL_COUNT + 1)
        throw new ImportError(`This file is not CSV text in UTF-8. ${SAVE_AS_UTF8_ADVICE}`);
    const csv = findCsvHeader(text, scoreHeaders);
    if (csv && countKnownHeaders(csv.headers) > 0) return openTable(csv);
    const lines = sample.trim().split(/[\r\n]+/);
    const isPlayerList =
        lines.filter((line) => ROSTER_LINE_PATTERN.test(line)).length > lines.length / 2 || hasNameColumn(lines.slice(0, 1));
    if (isPlayerList && (csv?.headers.length ?? 0) <= MAX_PLAYER_LINE_CELL_COUNT) return openPastedText(text);
    if (csv) return openTable(csv);
    throw new ImportError('No column headings were found. The file needs a row such as “Date, Pitcher, Pitch Type, Result”.');
}
