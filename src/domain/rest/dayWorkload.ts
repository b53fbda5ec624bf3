import sumBy from 'lodash/sumBy';
import type { CalendarDay } from '../model';
import type { Workload } from './outingWorkloads';
import type { RuleSet } from './ruleSets';

/** One pitcher's outings on one day. */
export interface DayWorkload<Outing extends Workload = Workload> {
    readonly date: CalendarDay;
    readonly outings: readonly Outing[];
}

export interface DayTotals {
    readonly date: CalendarDay;
    readonly pitchCount: number;
    /** The count that selects the rest tier. */
    readonly restPitchCount: number;
    readonly gamePitchCount: number;
    readonly gameCount: number;
    readonly outCount: number;
}

/**
 * Counts the pitches that followed the first pitch to the day's last hitter. An uncharted game has no known position in the
 * day, so the result is the minimum over the games that may have been last.
 */
function countExemptPitches(games: readonly Workload[]): number {
    const lastChartedGame = games.findLast(({ outingId }) => outingId !== null);
    const exemptCounts = games
        .filter((game) => game.outingId === null || game === lastChartedGame)
        .map(({ pitchCount, lastHitterPitchCount }) => pitchCount - lastHitterPitchCount);
    return exemptCounts.length > 0 ? Math.min(...exemptCounts) : 0;
}

export function computeDayTotals({ date, outings }: DayWorkload, ruleSet: RuleSet): DayTotals {
    const games = outings.filter(({ kind, pitchCount, outCount }) => kind === 'game' && pitchCount + outCount > 0);
    const pitchCount = sumBy(outings, (outing) => outing.pitchCount);
    return {
        date,
        pitchCount,
        restPitchCount: pitchCount - (ruleSet.usesLastHitterCount ? countExemptPitches(games) : 0),
        gamePitchCount: sumBy(games, (game) => game.pitchCount),
        gameCount: games.length,
        outCount: sumBy(games, (game) => game.outCount),
    };
}
