import type { Game } from '../../../src/domain/model';
import { formatWinLossRecord, getGameResult, groupGamesByMonth, searchGames } from '../../../src/domain/roster';
import { GameBuilder } from '../../builders/GameBuilder';

const { game } = new GameBuilder().endGame();
const games: Game[] = [
    { ...game, date: '2026-12-31', ourRuns: 5, theirRuns: 3 },
    { ...game, date: '2027-01-01', ourRuns: 0, theirRuns: 1, opponent: 'Bears' },
    { ...game, date: '2026-01-15', ourRuns: 2, theirRuns: 2, level: 'JV' },
    { ...game, date: '2026-01-16' },
    { ...game, date: '2027-01-07', status: 'active' },
];

test('a final 0-0 and an active game have no result in the record', () => {
    expect(games.map(getGameResult)).toEqual(['win', 'loss', 'tie', 'unscored', 'active']);
    expect(formatWinLossRecord(games)).toBe('Record 1-1-1');
    expect(formatWinLossRecord(games.slice(0, 2))).toBe('Record 1-1');
    expect(formatWinLossRecord(games.slice(3))).toBe('');
});

test('games are grouped by month, latest first', () => {
    expect(groupGamesByMonth(games).map(({ title, items }) => [title, ...items.map(({ date }) => date)])).toEqual([
        ['January 2027', '2027-01-07', '2027-01-01'],
        ['December 2026', '2026-12-31'],
        ['January 2026', '2026-01-16', '2026-01-15'],
    ]);
});

test.each([
    ['bear', [['2027-01-01']]],
    ['jv', [['2026-01-15']]],
    ['owls jan 2027', [['2027-01-07']]],
    ['march', []],
])('searching for "%s" finds %j', (query, expectedDates) => {
    expect(searchGames(groupGamesByMonth(games), query).map(({ items }) => items.map(({ date }) => date))).toEqual(expectedDates);
});
