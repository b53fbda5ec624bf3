import type { PitchRow } from '../rows/PitchRow';

/** Yakkertech can write a plate appearance's last pitch with the count, outs and half-inning that follow its play. */
function hasSituationAfterPlay(previous: PitchRow, row: PitchRow, next: PitchRow | undefined): boolean {
    if (!row.play || row.balls !== 0 || row.strikes !== 0 || row.appearanceKey !== '') return false;
    if (row.isBottomHalf !== previous.isBottomHalf) {
        return row.pitcherTeam !== row.batterTeam && row.isBottomHalf !== next?.isBottomHalf;
    }
    const isAppearanceOpen = !previous.play && previous.result !== 'inPlay';
    return isAppearanceOpen && row.inning === previous.inning && row.batterName !== '' && row.batterName === previous.batterName;
}

/**
 * Makes each of one team's ordered `rows` state only the situation before its pitch. A missing inning is taken from the
 * previous row, because a chart can give it on the first pitch only.
 */
export function repairSituations(rows: readonly PitchRow[]): PitchRow[] {
    const repairedRows: PitchRow[] = [];
    for (const [index, row] of rows.entries()) {
        const previous = repairedRows.at(-1);
        if (previous && hasSituationAfterPlay(previous, row, rows[index + 1])) {
            const { inning, isBottomHalf } = previous;
            const adjustments = [...row.adjustments, 'The count is from after the play; recounted'];
            repairedRows.push({ ...row, inning, isBottomHalf, outs: null, balls: null, strikes: null, adjustments });
        } else {
            repairedRows.push(row.inning === null && previous?.inning ? { ...row, inning: previous.inning } : row);
        }
    }
    return repairedRows;
}
