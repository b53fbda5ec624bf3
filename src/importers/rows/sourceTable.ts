import type { FileMapping } from '../../domain/model';
import type { Task } from '../../domain/task';
import { assertDecoded, cleanCell, toKey } from '../csv/cells';
import { visitCsvRows, type CsvText } from '../csv/csvText';
import { UNKNOWN_CHART_FORMAT } from '../formats/chartFormats';
import { assignColumns, detectFormat, type FieldColumns } from '../formats/detectFormat';
import { guessColumnsByValue } from '../formats/guessColumns';
import type { PitchField, PitchFormat } from '../formats/PitchFormat';
import { RowIssueLog, type RowIssue } from '../RowIssueLog';

export interface SourceRecord {
    readonly rowNumber: number;
    /** One cleaned cell for each field that has a column. Read it with `SourceTable.getCell`. */
    readonly cells: readonly string[];
    /** The pitcher named by the nearest title row above. */
    readonly titlePitcher: string;
    readonly extraCells: readonly string[];
}

/** The cells of a file that its format reads, still as text. A device file has several times as many columns. */
export interface SourceTable {
    readonly format: PitchFormat;
    readonly headers: readonly string[];
    readonly columns: FieldColumns;
    readonly records: readonly SourceRecord[];
    /** The first filled cell of each column. */
    readonly sampleCells: readonly string[];
    readonly issues: readonly RowIssue[];
    /** Returns an empty string for a missing value or a field without a column. */
    getCell(record: SourceRecord, field: PitchField): string;
}

const NO_CELLS: readonly string[] = [];

function readFirstFilledCell(cells: readonly string[], columnIndexes: readonly number[]): string {
    for (const columnIndex of columnIndexes) {
        const text = cleanCell(cells[columnIndex]);
        assertDecoded(text);
        if (text !== '') return text;
    }
    return '';
}

/** Parses `csv`. The cells under `extraHeaders` are kept in `extraCells`, in that order. */
export function* readSourceTable(
    csv: CsvText,
    columnOverrides: FileMapping['columns'],
    extraHeaders: readonly string[] = []
): Task<SourceTable> {
    const { headers } = csv;
    const format = detectFormat(headers);
    const namedColumns = assignColumns(format, headers, columnOverrides);
    const columns =
        format === UNKNOWN_CHART_FORMAT ? guessColumnsByValue(csv, namedColumns, Object.keys(columnOverrides)) : namedColumns;
    const fieldColumns = Object.values(columns);
    const cellIndexes = new Map(Object.keys(columns).map((field, index) => [field, index]));
    const extraIndexes = extraHeaders.map((header) => headers.map(toKey).indexOf(toKey(header)));
    const issueLog = new RowIssueLog();
    const records: SourceRecord[] = [];
    const sampleCells = headers.map((_header, index) => csv.sampleRows.map((cells) => cleanCell(cells[index])).find(Boolean) ?? '');
    let titlePitcher = '';

    function readTitleRow([label = '', value]: readonly string[]): boolean {
        if (format.pitcherTitle === undefined || !label.trim().endsWith(':')) return false;
        if (toKey(label) === toKey(format.pitcherTitle)) titlePitcher = cleanCell(value);
        return true;
    }

    csv.titleRows.forEach(readTitleRow);
    yield* visitCsvRows(csv, issueLog, (cells, rowNumber) => {
        if (readTitleRow(cells)) return;
        records.push({
            rowNumber,
            cells: fieldColumns.map((columnIndexes) => readFirstFilledCell(cells, columnIndexes)),
            titlePitcher,
            extraCells: extraIndexes.length === 0 ? NO_CELLS : extraIndexes.map((index) => cleanCell(cells[index])),
        });
    });

    function getCell(record: SourceRecord, field: PitchField): string {
        const cellIndex = cellIndexes.get(field);
        return cellIndex === undefined ? '' : (record.cells[cellIndex] ?? '');
    }

    return { format, headers, columns, records, sampleCells, issues: issueLog.listIssues(), getCell };
}
