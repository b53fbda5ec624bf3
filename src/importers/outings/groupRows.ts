import sortBy from 'lodash/sortBy';
import { ROW_BATCH_SIZE, scaleProgress, visitInBatches, type Task } from '../../domain/task';
import { RowIssueLog, type RowIssue } from '../RowIssueLog';
import type { PitchRow } from '../rows/PitchRow';
import { listCandidateOrders, orderGameRows, removeRepeatedRows } from './rowOrder';

const MAX_BULLPEN_PAUSE_SECONDS = 2 * 3600;

export type RowGroup<Row = PitchRow> = [Row, ...Row[]];

export interface GroupedRows {
    /** The ordered rows of both teams in each game, oldest game first. */
    readonly games: readonly RowGroup[];
    readonly bullpens: readonly RowGroup[];
    readonly issues: readonly RowIssue[];
}

/** Cuts `rows` wherever `isBoundary` holds between two neighbours. `index` is that of `next`. */
function splitRows<Row>(rows: readonly Row[], isBoundary: (row: Row, next: Row, index: number) => boolean): RowGroup<Row>[] {
    const groups: RowGroup<Row>[] = [];
    rows.forEach((next, index) => {
        const row = rows[index - 1];
        if (row === undefined || isBoundary(row, next, index)) groups.push([next]);
        else groups.at(-1)?.push(next);
    });
    return groups;
}

function getMatchupKey({ pitcherTeam, batterTeam }: PitchRow): string {
    return pitcherTeam < batterTeam ? `${pitcherTeam}\n${batterTeam}` : `${batterTeam}\n${pitcherTeam}`;
}

/** Separates a doubleheader. One mistyped inning is not a new game, so the first inning must persist. */
function splitGames(rows: readonly PitchRow[]): RowGroup[] {
    return splitRows(rows, (row, next, index) => {
        const isFirstPitch = next.inning === 1 && !next.outs && !next.balls && !next.strikes;
        const isRenumbered = next.pitchNumber === 1 && next.appearanceNumber === null;
        const isLateInning = (row.inning ?? 0) >= (isRenumbered ? 2 : 3) && rows[index - 2]?.inning !== 1;
        return isFirstPitch && isLateInning && (rows[index + 1]?.inning ?? 1) === 1;
    });
}

function splitBullpens(rows: readonly PitchRow[]): RowGroup[] {
    const [orderedRows = rows] = listCandidateOrders(rows);
    return splitRows(orderedRows, (row, next) => (next.timeOfDay ?? NaN) - (row.timeOfDay ?? NaN) > MAX_BULLPEN_PAUSE_SECONDS);
}

function isResumption(earlierRows: RowGroup, next: PitchRow): boolean {
    const row = earlierRows.at(-1) ?? earlierRows[0];
    const inningGap = (next.inning ?? NaN) - (row.inning ?? NaN);
    const isNumberContinued = row.pitchNumber !== null && next.pitchNumber === row.pitchNumber + 1;
    const isSameGame =
        next.outingKey === row.outingKey && (next.outingKey !== '' || (isNumberContinued && earlierRows[0].inning === 1));
    // A device that is restarted in mid-game assigns a new game id.
    const isRestart =
        next.day === row.day && next.timeOfDay !== null && earlierRows.some(({ pitcherTeam }) => pitcherTeam !== row.pitcherTeam);
    return (isSameGame || isRestart) && next.inning !== 1 && (inningGap === 0 || inningGap === 1);
}

/** Joins the parts of a game that was suspended, or whose recording was interrupted. */
function joinSuspendedGames(games: readonly RowGroup[]): RowGroup[] {
    const gamesByMatchup = new Map<string, RowGroup[]>();
    return games.filter((rows) => {
        const matchupKey = getMatchupKey(rows[0]);
        // A suspended game is resumed at one of the two teams' next meetings.
        const recentGames = gamesByMatchup.get(matchupKey)?.slice(-3) ?? [];
        const suspendedRows = recentGames.findLast((earlierRows) => isResumption(earlierRows, rows[0]));
        if (suspendedRows) for (const row of rows) suspendedRows.push(row);
        else gamesByMatchup.set(matchupKey, [...recentGames, rows]);
        return !suspendedRows;
    });
}

function sortByStart(groups: readonly RowGroup[]): RowGroup[] {
    return sortBy(groups, [([row]) => row.day, ([row]) => row.timeOfDay]);
}

export function* groupRows(rows: readonly PitchRow[]): Task<GroupedRows> {
    const rowsByKey = new Map<string, PitchRow[]>();
    const addRow = (row: PitchRow): void => {
        const key = `${row.day} ${row.isBullpen ? `bullpen ${row.outingKey} ${row.pitcherName}` : row.outingKey || getMatchupKey(row)}`;
        const group = rowsByKey.get(key);
        if (group) group.push(row);
        else rowsByKey.set(key, [row]);
    };
    yield* scaleProgress(visitInBatches(rows, ROW_BATCH_SIZE, addRow), 0, 0.2);
    const issueLog = new RowIssueLog();
    const games: RowGroup[] = [];
    const bullpens: RowGroup[] = [];
    const addOutings = (dayRows: readonly PitchRow[]): void => {
        const uniqueRows = removeRepeatedRows(dayRows, issueLog);
        if (dayRows[0]?.isBullpen) bullpens.push(...splitBullpens(uniqueRows));
        else games.push(...splitGames(orderGameRows(uniqueRows)));
    };
    yield* scaleProgress(visitInBatches([...rowsByKey.values()], 1, addOutings), 0.2, 1);
    return { games: joinSuspendedGames(sortByStart(games)), bullpens: sortByStart(bullpens), issues: issueLog.listIssues() };
}
