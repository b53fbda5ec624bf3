import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { advanceCount } from '../../domain/count';
import type { PitchResult } from '../../domain/model';
import { toStoredResult } from '../../domain/pitches';
import type { RowResult } from '../formats/vocabulary';
import type { RowIssueLog } from '../RowIssueLog';
import type { PitchRow } from '../rows/PitchRow';

/** Returns the stored result that changes the count as `result` does. */
export function toPitchResult(result: RowResult): PitchResult {
    if (result === 'automaticBall') return 'ball';
    return result === 'automaticStrike' ? 'calledStrike' : toStoredResult(result);
}

/** Whether the count of `next` is the one that the pitch in `row` leaves. False when either row has no count. */
export function isCountContinued(row: PitchRow, next: PitchRow): boolean {
    if (row.balls === null || row.strikes === null || row.result === null || row.result === 'inPlay') return false;
    const { balls, strikes } = advanceCount({ balls: row.balls, strikes: row.strikes }, toPitchResult(row.result));
    return next.balls === balls && next.strikes === strikes;
}

function isPlausibleSuccessor(row: PitchRow | undefined, next: PitchRow): boolean {
    if (next.inning !== null && next.inning < (row?.inning ?? 0)) return false;
    if (!row || row.play || row.batterName !== next.batterName) return !next.balls && !next.strikes;
    return (next.balls ?? Infinity) >= (row.balls ?? 0) && (next.strikes ?? Infinity) >= (row.strikes ?? 0);
}

function countDiscontinuities(rows: readonly PitchRow[]): number {
    return rows.filter((next, index) => !isPlausibleSuccessor(rows[index - 1], next)).length;
}

function hasUniqueNumbers(rows: readonly PitchRow[]): boolean {
    const positions = new Set(rows.map(({ appearanceNumber, pitchNumber }) => `${appearanceNumber} ${pitchNumber}`));
    return positions.size === rows.length && rows.every(({ pitchNumber }) => pitchNumber !== null);
}

/** Lists the orders that the rows' numbers and times define, then the file's order. */
export function listCandidateOrders(rows: readonly PitchRow[]): (readonly PitchRow[])[] {
    return [
        ...(hasUniqueNumbers(rows) ? [sortBy(rows, ['appearanceNumber', 'pitchNumber'])] : []),
        ...(rows.every(({ timeOfDay }) => timeOfDay !== null) ? [sortBy(rows, 'timeOfDay')] : []),
        rows,
    ];
}

/** Files are sorted by any column, and pitch numbers are mistyped. Returns the order in which the counts follow best. */
export function orderGameRows(rows: readonly PitchRow[]): readonly PitchRow[] {
    const bestOrder = minBy(listCandidateOrders(rows), countDiscontinuities) ?? rows;
    const reversedRows = [...rows].reverse();
    // A few mistakes in a short game can favour the reverse by chance.
    return 2 * countDiscontinuities(reversedRows) < countDiscontinuities(bestOrder) ? reversedRows : bestOrder;
}

/** Removes duplicate rows, which occur when exports are concatenated. A row without `pitchNumber` is never a duplicate. */
export function removeRepeatedRows(rows: readonly PitchRow[], issueLog: RowIssueLog): PitchRow[] {
    const seenKeys = new Set<string>();
    return rows.filter((row) => {
        if (row.pitchNumber === null || (row.timeOfDay === null && row.appearanceKey === '')) return true;
        const key = [row.appearanceKey, row.pitchNumber, row.timeOfDay, row.pitcherName, row.result, row.velocity].join();
        const isRepeated = seenKeys.has(key);
        if (isRepeated) issueLog.addRow('skipped', 'The same pitch as an earlier row', row.rowNumber);
        seenKeys.add(key);
        return !isRepeated;
    });
}
