import { advanceCount, clampCount, FIRST_PITCH_COUNT, getCountOutcome, type Count } from '../../domain/count';
import type { PlayKind } from '../../domain/game';
import { MAX_INNING, STANDARD_LINEUP_SIZE } from '../../domain/model';
import { formatSlotName } from '../../domain/players';
import type { RowResult } from '../formats/vocabulary';
import type { RowIssueLog } from '../RowIssueLog';
import type { PitchRow } from '../rows/PitchRow';
import type { RowGroup } from './groupRows';
import { listRowsWithResults } from './missingResults';
import { repairSituations } from './repairSituations';
import { isCountContinued, toPitchResult } from './rowOrder';

/** A row with its result and count known. */
export interface CountedRow extends Count {
    readonly row: PitchRow;
    readonly result: RowResult;
}

export interface SourceAppearance {
    readonly countedRows: RowGroup<CountedRow>;
    readonly lastRow: PitchRow;
    readonly batterName: string;
    readonly play: PlayKind;
    /** Whether the last pitch alone explains `play`. */
    readonly isEndedByPitch: boolean;
}

export function isInningChanged(row: PitchRow, next: PitchRow): boolean {
    const areOutsReset = row.outs !== null && next.outs !== null && next.outs < row.outs;
    if (row.inning === null || next.inning === null) return areOutsReset;
    // A team pitches both halves only in a scrimmage. Otherwise the half is mistyped.
    const isHalfChanged = row.isBottomHalf !== next.isBottomHalf && (areOutsReset || row.pitcherTeam === row.batterTeam);
    return row.inning !== next.inning || isHalfChanged;
}

function isLastOfAppearance({ row, result, ...count }: CountedRow, next: PitchRow): boolean {
    if (result === 'inPlay' || result === 'hitByPitch' || isInningChanged(row, next)) return true;
    if (row.appearanceKey && next.appearanceKey) return row.appearanceKey !== next.appearanceKey;
    const isSameBatter = row.batterName === next.batterName;
    const isContinued = isCountContinued(row, next);
    // Some charts repeat the outcome on every pitch of the appearance.
    if (row.play) return !(isSameBatter && isContinued && next.play === row.play);
    // A pinch hitter inherits the count.
    if (!isSameBatter) return !isContinued;
    if (getCountOutcome(advanceCount(count, toPitchResult(result)))) return !next.balls && !next.strikes;
    return row.batterName === '' && next.balls === 0 && next.strikes === 0;
}

function inferPlay({ row, result, ...count }: CountedRow, next: PitchRow | undefined): PlayKind {
    const countOutcome = getCountOutcome(advanceCount(count, toPitchResult(result)));
    if (row.play) return row.play === 'ROE' && countOutcome === 'K' ? 'droppedThirdStrike' : row.play;
    if (result === 'hitByPitch') return 'HBP';
    if (result !== 'inPlay') return countOutcome ?? 'incomplete';
    return next && (isInningChanged(row, next) || (next.outs ?? 0) > (row.outs ?? 2)) ? 'out' : 'incomplete';
}

function isPlayExplained(play: PlayKind, { result, ...count }: CountedRow): boolean {
    const pitchResult = toPitchResult(result);
    const countOutcome = getCountOutcome(advanceCount(count, pitchResult));
    if (play === 'HBP') return pitchResult === 'ball';
    if (play === 'BB') return countOutcome === 'BB';
    if (play === 'K' || play === 'droppedThirdStrike') return countOutcome === 'K';
    return result === 'inPlay' && play !== 'incomplete';
}

/** Divides one team's ordered rows of one game into plate appearances. The file's counts and outcomes prevail over the rules. */
export function splitAppearances(rows: readonly PitchRow[], issueLog: RowIssueLog): SourceAppearance[] {
    const resultRows = listRowsWithResults(repairSituations(rows), issueLog);
    const appearances: SourceAppearance[] = [];
    let countedRows: RowGroup<CountedRow> | undefined;
    let count = FIRST_PITCH_COUNT;
    let lineupIndex = 0;
    for (const [index, { row, result }] of resultRows.entries()) {
        const addAdjustment = (reason: string): void => issueLog.addRow('adjusted', reason, row.rowNumber);
        if (!result.startsWith('automatic')) row.adjustments.forEach(addAdjustment);
        if ((row.inning ?? 0) > MAX_INNING) addAdjustment(`After inning ${MAX_INNING}; counted in inning ${MAX_INNING}`);
        const countedRow = { row, result, balls: row.balls ?? count.balls, strikes: row.strikes ?? count.strikes };
        if (countedRows) countedRows.push(countedRow);
        else countedRows = [countedRow];
        count = clampCount(advanceCount(countedRow, toPitchResult(result)));
        const next = resultRows[index + 1]?.row;
        if (next && !isLastOfAppearance(countedRow, next)) continue;

        const play = inferPlay(countedRow, next);
        const isEndedByPitch = isPlayExplained(play, countedRow);
        if (play === 'incomplete' && result === 'inPlay') addAdjustment('In play with no outcome; set it in the pitch log');
        if (!isEndedByPitch && play !== 'incomplete' && play !== 'interference') {
            addAdjustment('The outcome does not fit the count; kept as written');
        }
        const batterName = row.batterName || countedRows[0].row.batterName || formatSlotName(lineupIndex);
        appearances.push({ countedRows, lastRow: row, batterName, play, isEndedByPitch });
        if (play !== 'incomplete' || result === 'inPlay') lineupIndex = (lineupIndex + 1) % STANDARD_LINEUP_SIZE;
        countedRows = undefined;
        count = FIRST_PITCH_COUNT;
    }
    return appearances;
}
