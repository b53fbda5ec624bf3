import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { formatDay, type DateRange } from '../../domain/calendar';
import { getOutingLog, getRecord, type Database } from '../../domain/database';
import { getGameScore } from '../../domain/game';
import { formatQuantity } from '../../domain/labels';
import type { BullpenSession, Game } from '../../domain/model';
import { formatWinLossRecord, GAME_RESULT_LABELS, getGameResult } from '../../domain/roster';
import {
    collectPitcherIds,
    computeCommandRate,
    computeStrikeRate,
    computeZoneRate,
    createGameOuting,
    formatVelocity,
    getOutingLine,
    summarizeVelocity,
    sumPitcherLines,
    type GameOuting,
} from '../../domain/statistics';
import { formatDateRange } from '../dateRanges';
import { buildPdfDocument, renderSection, renderTable, type HtmlDocument, type PdfOptions } from '../html';
import { buildBoxTable, listBoxRows } from '../pitching/boxScore';
import { renderOutingNotes } from '../pitching/outingNotes';
import { formatPitcherLine } from '../pitching/pitchFigures';
import { PITCHING_STYLES } from '../pitching/pitchingHtml';
import { createRateCell, type TableCell } from '../reportParts';

interface SummaryOptions extends PdfOptions {
    readonly fileNameParts: readonly string[];
    readonly range: DateRange;
}

function listGameOutings(database: Database, game: Game): GameOuting[] {
    return [...collectPitcherIds(getOutingLog(database.outings, game.id))].map((id) => createGameOuting(database, game, id));
}

function createGameRow(database: Database, game: Game): TableCell[] {
    const { ourRuns, theirRuns } = getGameScore(database, game);
    const result = getGameResult(game);
    const line = sumPitcherLines(listGameOutings(database, game).map(getOutingLine));
    return [
        game.opponent,
        formatDay(game.date, 'long'),
        result === 'unscored' ? GAME_RESULT_LABELS[result] : `${GAME_RESULT_LABELS[result]} ${ourRuns}-${theirRuns}`,
        formatPitcherLine(line),
        String(line.pitchCount),
        createRateCell(computeStrikeRate(getOutingLog(database.outings, game.id).pitches)),
    ];
}

/** The staff's totals over `games`, and one row for each game. */
export function buildGamesSummaryPdf(database: Database, games: readonly Game[], options: SummaryOptions): HtmlDocument {
    const outings = games.flatMap((game) => listGameOutings(database, game));
    const works = Object.entries(groupBy(outings, 'pitcherId')).map(([pitcherId, pitcherOutings]) => ({
        pitcher: getRecord(database.pitchers, pitcherId),
        line: sumPitcherLines(pitcherOutings.map(getOutingLine)),
        pitches: pitcherOutings.flatMap(({ pitches }) => pitches),
    }));
    const boxRows = listBoxRows(orderBy(works, 'line.outCount', 'desc'));
    const columns = ['Opponent', 'Date', 'Result', 'Line', 'Pitches', 'Strikes'];
    return buildPdfDocument({
        ...options,
        styles: PITCHING_STYLES,
        title: `Team pitching: ${formatQuantity(games.length, 'game')}`,
        subtitle: [formatDateRange(options.range), formatWinLossRecord(games)].filter(Boolean).join(' · '),
        body: [
            renderSection('Pitchers', renderTable(buildBoxTable(boxRows)), { isBreakable: true }),
            renderSection('Games', renderTable({ columns, rows: games.map((game) => createGameRow(database, game)) }), {
                isBreakable: true,
            }),
            options.includesNotes && renderOutingNotes(games.map((game) => ({ ...game, name: `vs ${game.opponent}` }))),
        ],
    });
}

/** One row for each of `sessions`. */
export function buildBullpensSummaryPdf(
    database: Database,
    sessions: readonly BullpenSession[],
    options: SummaryOptions
): HtmlDocument {
    const getPitcherName = ({ pitcherId }: BullpenSession): string => getRecord(database.pitchers, pitcherId).name;
    const columns = ['Pitcher', 'Date', 'Pitches', 'Command', 'In zone', 'Top mph'];
    const rows = sessions.map((session) => {
        const { pitches } = getOutingLog(database.outings, session.id);
        return [
            getPitcherName(session),
            formatDay(session.date, 'long'),
            String(pitches.length),
            createRateCell(computeCommandRate(pitches)),
            createRateCell(computeZoneRate(pitches)),
            formatVelocity(summarizeVelocity(pitches).maximum),
        ];
    });
    return buildPdfDocument({
        ...options,
        styles: PITCHING_STYLES,
        title: `Bullpen log: ${formatQuantity(sessions.length, 'session')}`,
        subtitle: formatDateRange(options.range),
        body: [
            renderSection('Bullpens', renderTable({ columns, rows }), { isBreakable: true }),
            options.includesNotes && renderOutingNotes(sessions.map((session) => ({ ...session, name: getPitcherName(session) }))),
        ],
    });
}
