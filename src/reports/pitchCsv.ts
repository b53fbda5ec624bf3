import Papa from 'papaparse';
import { findRecord, getOutingLog, type Database } from '../domain/database';
import { listChartedAppearances } from '../domain/game';
import { pitchSchema, type Pitch } from '../domain/model';
import { createFileName } from './fileNames';

/** Some or all pitches of one game or bullpen. */
export interface OutingPitches {
    readonly outingId: string;
    readonly pitches: readonly Pitch[];
}

export interface CsvFile {
    readonly fileName: string;
    readonly mimeType: 'text/csv';
    readonly content: string;
}

const PITCH_COLUMNS = pitchSchema.keyof().options;

/** The columns after `outcome` let the Import screen rebuild the game. */
const DETAIL_COLUMNS = [
    'pitcherName',
    'hitterName',
    'date',
    'opponent',
    'inning',
    'outcome',
    'pitcherThrows',
    'batterSide',
    'outsStart',
    'runners',
    'gameId',
] as const;

type DetailedRow = Pitch & Record<(typeof DETAIL_COLUMNS)[number], string | number | undefined>;

function listDetailedRows(database: Database, { outingId, pitches }: OutingPitches): DetailedRow[] {
    const game = findRecord(database.games, outingId);
    const date = (game ?? findRecord(database.bullpenSessions, outingId))?.date;
    const chartedAppearances = listChartedAppearances(getOutingLog(database.outings, outingId));
    const chartedByPaId = new Map(chartedAppearances.map((charted) => [charted.appearance.id, charted]));
    return pitches.map((pitch) => {
        const pitcher = findRecord(database.pitchers, pitch.pitcherId);
        const charted = chartedByPaId.get(pitch.paId ?? '');
        const appearance = charted?.appearance;
        return {
            ...pitch,
            pitcherName: pitcher?.name,
            hitterName: findRecord(database.hitters, appearance?.hitterId)?.name,
            date,
            opponent: game?.opponent,
            inning: appearance?.inning,
            outcome: charted?.pitches.at(-1) === pitch ? appearance?.outcome : undefined,
            pitcherThrows: pitcher?.throws,
            batterSide: appearance?.batterSide ?? findRecord(database.bullpenSessions, outingId)?.batterSide,
            outsStart: appearance?.outsStart,
            runners: appearance?.runners,
            gameId: game?.id,
        };
    });
}

/** One row per pitch with the Pitch model's columns, followed by `DETAIL_COLUMNS` when `settings.includesCsvDetails` is set. */
export function buildPitchCsv(database: Database, outings: readonly OutingPitches[], fileNameParts: readonly string[]): CsvFile {
    const { includesCsvDetails } = database.settings;
    const fields = includesCsvDetails ? [...PITCH_COLUMNS, ...DETAIL_COLUMNS] : PITCH_COLUMNS;
    const data = outings.flatMap((outing) => (includesCsvDetails ? listDetailedRows(database, outing) : outing.pitches));
    // The pattern that `escapeFormulae: true` selects does not match a value that contains a line break.
    const rows = Papa.unparse({ fields, data }, { escapeFormulae: /^[=+\-@\t\r]/ });
    // Excel needs a byte order mark to read names as UTF-8. The model's own columns are ASCII.
    const content = includesCsvDetails ? Papa.BYTE_ORDER_MARK + rows : rows;
    return { fileName: createFileName(fileNameParts, 'csv'), mimeType: 'text/csv', content };
}
