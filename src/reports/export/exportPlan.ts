import type { DateRange } from '../../domain/calendar';
import { findRecord, getOutingLog, getRecord, type Database, type Identified } from '../../domain/database';
import type { CalendarDay } from '../../domain/model';
import { listHitterAppearances, listPitcherOutings } from '../../domain/statistics';
import { buildBullpenReportPdf, listBullpenFileNameParts } from '../bullpen';
import { formatFileNameRange } from '../dateRanges';
import { buildGameReportPdf, listGameFileNameParts } from '../game/gamePdf';
import { buildHitterReportPdf, listHitterFileNameParts } from '../hitter';
import type { HtmlDocument } from '../html';
import type { OutingPitches } from '../pitchCsv';
import { buildPitcherReportPdf, listPitcherFileNameParts } from '../pitcher/pitcherPdf';
import { listOutingsInRange, type ReportKind } from './exportSubjects';
import { buildBullpensSummaryPdf, buildGamesSummaryPdf } from './summaryPdfs';

export interface ExportRequest {
    readonly kind: ReportKind;
    /** A record of `kind`, or `ALL_OUTINGS_ID`. */
    readonly subjectId: string;
    /** Does not apply to a single game or bullpen. */
    readonly range: DateRange;
    readonly today: CalendarDay;
}

/** What an export covers. Creating a plan builds no file. */
export interface ExportPlan {
    readonly fileNameParts: readonly string[];
    /** The rows of the CSV, oldest first. */
    readonly outings: readonly OutingPitches[];
    /** Null when the report would be empty. */
    readonly buildPdf: ((includesNotes: boolean) => HtmlDocument) | null;
}

function listOutingPitches(database: Database, newestFirst: readonly Identified[]): OutingPitches[] {
    return newestFirst.map(({ id }) => ({ outingId: id, pitches: getOutingLog(database.outings, id).pitches })).reverse();
}

function planGameExport(database: Database, { subjectId, range, today }: ExportRequest): ExportPlan {
    const game = findRecord(database.games, subjectId);
    const games = game ? [game] : listOutingsInRange(database.games, range);
    const fileNameParts = game ? listGameFileNameParts(game) : ['Games', formatFileNameRange(range, today)];
    const buildPdf = (includesNotes: boolean): HtmlDocument =>
        game
            ? buildGameReportPdf(database, { gameId: game.id, includesNotes, today })
            : buildGamesSummaryPdf(database, games, { fileNameParts, range, includesNotes, today });
    return { fileNameParts, outings: listOutingPitches(database, games), buildPdf: games.length > 0 ? buildPdf : null };
}

function planBullpenExport(database: Database, { subjectId, range, today }: ExportRequest): ExportPlan {
    const session = findRecord(database.bullpenSessions, subjectId);
    const sessions = session ? [session] : listOutingsInRange(database.bullpenSessions, range);
    const fileNameParts = session
        ? listBullpenFileNameParts(getRecord(database.pitchers, session.pitcherId), session)
        : ['Bullpens', formatFileNameRange(range, today)];
    const buildPdf = (includesNotes: boolean): HtmlDocument =>
        session
            ? buildBullpenReportPdf(database, { sessionId: session.id, includesNotes, today })
            : buildBullpensSummaryPdf(database, sessions, { fileNameParts, range, includesNotes, today });
    return { fileNameParts, outings: listOutingPitches(database, sessions), buildPdf: sessions.length > 0 ? buildPdf : null };
}

function planPitcherExport(database: Database, { subjectId: pitcherId, range, today }: ExportRequest): ExportPlan {
    const outings = listPitcherOutings(database, pitcherId, range);
    return {
        fileNameParts: listPitcherFileNameParts(getRecord(database.pitchers, pitcherId), range, today),
        outings,
        buildPdf:
            outings.length > 0
                ? (includesNotes) => buildPitcherReportPdf(database, { pitcherId, range, includesNotes, today })
                : null,
    };
}

function planHitterExport(database: Database, { subjectId: hitterId, range, today }: ExportRequest): ExportPlan {
    return {
        fileNameParts: listHitterFileNameParts(getRecord(database.hitters, hitterId), range, today),
        outings: listHitterAppearances(database, hitterId, range).map(({ game, pitches }) => ({ outingId: game.id, pitches })),
        buildPdf: (includesNotes) => buildHitterReportPdf(database, { hitterId, range, includesNotes, today }),
    };
}

const PLANNERS: Record<ReportKind, (database: Database, request: ExportRequest) => ExportPlan> = {
    game: planGameExport,
    pitcher: planPitcherExport,
    hitter: planHitterExport,
    bullpen: planBullpenExport,
};

export function planExport(database: Database, request: ExportRequest): ExportPlan {
    return PLANNERS[request.kind](database, request);
}
