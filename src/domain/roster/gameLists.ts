import { format } from 'date-fns/format';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import { parseCalendarDay, sortNewestFirst } from '../calendar';
import type { Game } from '../model';
import { filterByQuery } from '../search';

export type GameResult = 'active' | 'win' | 'loss' | 'tie' | 'unscored';

export const GAME_RESULT_LABELS: Record<GameResult, string> = {
    active: 'In progress',
    win: 'Win',
    loss: 'Loss',
    tie: 'Tie',
    unscored: 'No score',
};

export interface MonthGroup {
    /** "January 2027". */
    readonly title: string;
    readonly items: readonly Game[];
}

/** A final score of 0-0 is `unscored`: imported charts have no score. */
export function getGameResult({ status, ourRuns, theirRuns }: Game): GameResult {
    if (status === 'active') return 'active';
    if (ourRuns === theirRuns) return ourRuns === 0 ? 'unscored' : 'tie';
    return ourRuns > theirRuns ? 'win' : 'loss';
}

/** Formats the wins and losses of the finished `games` as "Record 12-7", or "Record 12-7-1" with ties. Blank without a result. */
export function formatWinLossRecord(games: readonly Game[]): string {
    const { win = 0, loss = 0, tie = 0 } = countBy(games, getGameResult);
    if (win + loss + tie === 0) return '';
    return `Record ${win}-${loss}${tie > 0 ? `-${tie}` : ''}`;
}

/** Groups `games` by calendar month, latest first. */
export function groupGamesByMonth(games: readonly Game[]): MonthGroup[] {
    return Object.entries(groupBy(sortNewestFirst(games), ({ date }) => date.slice(0, 7))).map(([month, items]) => ({
        title: format(parseCalendarDay(`${month}-01`), 'MMMM yyyy'),
        items,
    }));
}

/** Searches by opponent, level, month and year, and drops the months without a match. */
export function searchGames(months: readonly MonthGroup[], query: string): MonthGroup[] {
    return months
        .map(({ title, items }) => ({
            title,
            items: filterByQuery(items, query, (game) => `${game.opponent} ${game.level} ${title}`),
        }))
        .filter(({ items }) => items.length > 0);
}
