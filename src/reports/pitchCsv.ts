import Papa from 'papaparse';
import { findRecord, getOutingLog, type Database } from '../domain/database';
import { getGameReplay, getGameScore, listChartedAppearances, type GameEntry } from '../domain/game';
import { pitchSchema, type Game, type Pitch } from '../domain/model';
import { visitInBatches, type Task } from '../domain/task';
import type { TextFile } from '../services/types';
import { createFileName } from './fileNames';

/** Some or all pitches of one game or bullpen. */
export interface OutingPitches {
    readonly outingId: string;
    readonly pitches: readonly Pitch[];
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
    'outs',
    'runners',
    'runsOnPlay',
    'ourRuns',
    'theirRuns',
    'gameId',
] as const;

/** The pattern that `escapeFormulae: true` selects does not match a value that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const OUTING_BATCH_SIZE = 5;

type PitchDetails = Partial<Record<(typeof DETAIL_COLUMNS)[number], string | number>>;

function collectGameDetails(database: Database, game: Game): Map<GameEntry, PitchDetails> {
    const log = getOutingLog(database.outings, game.id);
    const lastPitches = new Set<GameEntry | undefined>(listChartedAppearances(log).map(({ pitches }) => pitches.at(-1)));
    const { ourRuns, theirRuns } = getGameScore(database, game);
    const detailsByEntry = new Map<GameEntry, PitchDetails>();
    for (const { entry, appearance, before, after } of getGameReplay(database, game).steps) {
        detailsByEntry.set(entry, {
            hitterName: findRecord(database.hitters, appearance?.hitterId)?.name,
            date: before.date,
            opponent: game.opponent,
            inning: before.inning,
            outcome: lastPitches.has(entry) ? appearance?.outcome : undefined,
            batterSide: appearance?.batterSide,
            outs: before.outs,
            runners: before.runners,
            runsOnPlay: after.theirRuns - before.theirRuns,
            ourRuns,
            theirRuns,
            gameId: game.id,
        });
    }
    return detailsByEntry;
}

function listDetailedRows(database: Database, { outingId, pitches }: OutingPitches): (Pitch & PitchDetails)[] {
    const game = findRecord(database.games, outingId);
    const session = findRecord(database.bullpenSessions, outingId);
    const gameDetails = game && collectGameDetails(database, game);
    return pitches.map((pitch) => {
        const pitcher = findRecord(database.pitchers, pitch.pitcherId);
        const details = gameDetails?.get(pitch) ?? { date: session?.date, batterSide: session?.batterSide };
        return { ...pitch, ...details, pitcherName: pitcher?.name, pitcherThrows: pitcher?.throws };
    });
}

/** One row per pitch with the Pitch model's columns, followed by `DETAIL_COLUMNS` when `settings.includesCsvDetails` is set. */
export function* buildPitchCsv(
    database: Database,
    outings: readonly OutingPitches[],
    fileNameParts: readonly string[]
): Task<TextFile> {
    const { includesCsvDetails } = database.settings;
    const fields = includesCsvDetails ? [...PITCH_COLUMNS, ...DETAIL_COLUMNS] : PITCH_COLUMNS;
    const blocks = [Papa.unparse([fields])];
    yield* visitInBatches(outings, OUTING_BATCH_SIZE, (outing) => {
        const data = includesCsvDetails ? listDetailedRows(database, outing) : [...outing.pitches];
        if (data.length > 0) blocks.push(Papa.unparse({ fields, data }, { header: false, escapeFormulae: FORMULA_PATTERN }));
    });
    const rows = blocks.join('\r\n');
    // Excel needs a byte order mark to read names as UTF-8. The model's own columns are ASCII.
    const content = includesCsvDetails ? Papa.BYTE_ORDER_MARK + rows : rows;
    return { fileName: createFileName(fileNameParts, 'csv'), mimeType: 'text/csv', content };
}
