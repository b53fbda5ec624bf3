import { isChaseZone } from '../../domain/zones';
import type { RowResult } from '../formats/vocabulary';
import type { RowIssueLog } from '../RowIssueLog';
import type { PitchRow } from '../rows/PitchRow';
import { isCountContinued } from './rowOrder';

function inferResultFromCounts(row: PitchRow, next: PitchRow | undefined): RowResult | undefined {
    if (next?.batterName !== row.batterName) return undefined;
    return (['ball', 'calledStrike', 'foul'] as const).find((result) => isCountContinued({ ...row, result }, next));
}

/** Returns a strike inside the strike zone and a ball otherwise, but never a fourth ball or third strike on a stated count. */
function estimateResult({ zone, balls, strikes }: PitchRow): RowResult {
    if (balls !== 3 && (zone === null || isChaseZone(zone.R))) return 'ball';
    return strikes === 2 ? 'foul' : 'calledStrike';
}

/** Pairs each row with its stated, inferred or estimated result. A row that shows no thrown pitch is skipped. */
export function listRowsWithResults(rows: readonly PitchRow[], issueLog: RowIssueLog): { row: PitchRow; result: RowResult }[] {
    return rows.flatMap((row, index) => {
        if (row.result) return { row, result: row.result };
        const inferredResult = inferResultFromCounts(row, rows[index + 1]);
        if (!inferredResult && !row.isUntaggedPitch) {
            issueLog.addRow('skipped', 'No known result, and the next count does not show one', row.rowNumber);
            return [];
        }
        const reason = inferredResult
            ? 'No known result; taken from the next count'
            : 'No result; counted for workload with an estimated ball or strike';
        issueLog.addRow('adjusted', reason, row.rowNumber);
        const result = inferredResult ?? estimateResult(row);
        return { row: { ...row, result }, result };
    });
}
