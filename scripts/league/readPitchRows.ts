import { EMPTY_FILE_MAPPING } from '../../src/domain/model';
import { runTask } from '../../src/domain/task';
import { findCsvHeader } from '../../src/importers/csv/csvText';
import { countPitchHeaders } from '../../src/importers/formats/detectFormat';
import { inferConventions } from '../../src/importers/rows/conventions';
import { convertRecords, type PitchRows } from '../../src/importers/rows/convertRecords';
import { readSourceTable } from '../../src/importers/rows/sourceTable';

/**
 * Reads a pitch-by-pitch file of any size in one call, with the format's default conventions. The cells under
 * `extraHeaders` are returned in each row's `extraCells`.
 */
export function readPitchRows(text: string, extraHeaders: readonly string[] = []): PitchRows & { formatName: string } {
    const csv = findCsvHeader(text, countPitchHeaders);
    if (!csv) throw new Error('text has no row with the header of a pitch field.');
    const table = runTask(readSourceTable(csv, {}, extraHeaders));
    const conventions = runTask(inferConventions(table));
    return { ...runTask(convertRecords(table, conventions, EMPTY_FILE_MAPPING, null)), formatName: table.format.name };
}
