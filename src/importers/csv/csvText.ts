import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import type { Task } from '../../domain/task';
import { ImportError } from '../ImportError';
import type { RowIssueLog } from '../RowIssueLog';
import { toKey } from './cells';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const SLICE_LENGTH = 65_536;

/** Delimited text whose header row has been located. */
export interface CsvText {
    /** The whole file, with `\n` line endings. */
    readonly text: string;
    readonly delimiter: string;
    /** The rows above the header. */
    readonly titleRows: readonly string[][];
    readonly headers: readonly string[];
    /** The first rows below the header. */
    readonly sampleRows: readonly string[][];
}

interface ParsedRow {
    readonly cells: string[];
    /** The offset of the next row. */
    readonly endOffset: number;
    readonly hasQuoteError: boolean;
}

/** Locates the delimiter and the row for which `scoreHeaders` is highest. Returns null when no row scores above 0. */
export function findCsvHeader(fileText: string, scoreHeaders: (cells: readonly string[]) => number): CsvText | null {
    // papaparse accepts one line ending per file, and opens a quoted cell only directly after a delimiter.
    const text = fileText.replace(/\r+\n?/g, '\n').replace(/(^|[,;\t|\n])[ \u00a0\ufeff]+"/g, '$1"');
    const candidates = DELIMITERS.flatMap((delimiter) => {
        const config = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT } as const;
        const rows = Papa.parse<string[]>(text.slice(0, SLICE_LENGTH), config).data;
        return rows.map((cells, rowIndex) => ({ delimiter, rows, cells, rowIndex, score: scoreHeaders(cells) }));
    });
    const best = maxBy(candidates, ({ score }) => score);
    if (!best || best.score === 0) return null;
    const { delimiter, rows, cells, rowIndex } = best;
    const headers = cells.map((cell) => cell.trim());
    return { text, delimiter, titleRows: rows.slice(0, rowIndex), headers, sampleRows: rows.slice(rowIndex + 1) };
}

/** Parses the whole rows in about `sliceLength` characters from `offset`, and at least one row. */
function parseSlice(csv: CsvText, offset: number, sliceLength: number): ParsedRow[] {
    const rows: ParsedRow[] = [];
    // papaparse drops a leading byte-order mark without counting it in `meta.cursor`.
    const startOffset = csv.text[offset] === Papa.BYTE_ORDER_MARK ? offset + 1 : offset;
    Papa.parse<string[]>(csv.text.slice(offset, offset + sliceLength), {
        delimiter: csv.delimiter,
        newline: '\n',
        step: ({ data, errors, meta }) => {
            rows.push({ cells: data, endOffset: startOffset + meta.cursor, hasQuoteError: errors.length > 0 });
        },
    });
    if (offset + sliceLength >= csv.text.length) return rows;
    return rows.length > 1 ? rows.slice(0, -1) : parseSlice(csv, offset, sliceLength * 2);
}

/** Calls `visitRow` with each row below the header, except empty rows and repetitions of the header or a one-cell title. */
export function* visitCsvRows(
    csv: CsvText,
    issueLog: RowIssueLog,
    visitRow: (cells: readonly string[], rowNumber: number) => void
): Task<void> {
    const headerKeys = csv.headers.map(toKey);
    const titleKeys = new Set(csv.titleRows.map((cells) => toKey(cells.join(''))));
    let rowNumber = 0;
    for (let offset = 0; offset < csv.text.length;) {
        const rows = parseSlice(csv, offset, SLICE_LENGTH);
        for (const { cells, hasQuoteError } of rows) {
            rowNumber += 1;
            if (rowNumber <= csv.titleRows.length + 1) continue;
            if (hasQuoteError) {
                throw new ImportError(`Row ${rowNumber} has a stray quotation mark. Remove it and choose the file again.`);
            }
            const cellCount = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
            const isRepeatedTitle = cellCount === 1 && titleKeys.has(toKey(cells.join('')));
            if (cellCount === 0 || isRepeatedTitle || headerKeys.every((key, index) => key === toKey(cells[index] ?? ''))) continue;
            if (cellCount > headerKeys.length) issueLog.addRow('skipped', 'More cells than there are column headings', rowNumber);
            else visitRow(cells, rowNumber);
        }
        offset = rows.at(-1)?.endOffset ?? csv.text.length;
        yield offset / csv.text.length;
    }
}
