import omit from 'lodash/omit';
import { fitLeagueAverages } from '../../../scripts/league/fitLeagueAverages';
import { parseStatcast } from '../../../scripts/league/parseStatcast';
import { LEAGUE_AVERAGES } from '../../../src/engine/leagueAverages.generated';
import { formatCsv, simulateStatcastRows } from './statcastRows';

const ROWS = simulateStatcastRows(1, 1000);
const fittedLeague = fitLeagueAverages(parseStatcast(formatCsv(ROWS)));

function listNumbers(table: object | number): number[] {
    return typeof table === 'number' ? [table] : Object.values(table).flatMap(listNumbers);
}

test.each([
    ['the shipped table', LEAGUE_AVERAGES],
    ['a table fitted to a file with three pitch types', fittedLeague],
])('%s has a valid entry for every count, platoon, type and zone', (_title, league) => {
    expect(listNumbers(league.strikeRates).filter((rate) => rate > 0 && rate < 1)).toHaveLength(8 * 9);
    expect(listNumbers(league.whiffOrWeakRates).filter((rate) => rate > 0 && rate < 1)).toHaveLength(7 * 2 * 9 * 13);
    expect(listNumbers(league.aimValues).filter(Number.isFinite)).toHaveLength(12 * 2 * 9 * 13);
});

test('strike rates are shifted to amateur levels', () => {
    const fastballs = ROWS.filter((row) => row.pitch_type === 'FF');
    const strikeRate = fastballs.filter((row) => row.description !== 'ball').length / fastballs.length;
    expect(fittedLeague.strikeRates.overall.FB4).toBeCloseTo(strikeRate - 0.06, 2);
    expect(LEAGUE_AVERAGES.strikeRates.overall).toMatchObject({ FB4: expect.closeTo(0.6, 2), CH: expect.closeTo(0.54, 2) });
});

test('against hitters who never chase, the middle is worth more than a corner, and a corner more than a chase zone', () => {
    const values = fittedLeague.aimValues['0-0']!.same.FB4;
    expect(values[4]).toBeGreaterThan(values[8]!);
    expect(values[8]).toBeGreaterThan(values[12]!);
});

test('a file without run values is rejected', () => {
    const pitches = parseStatcast(formatCsv(ROWS.slice(0, 50).map((row) => omit(row, 'delta_run_exp'))));
    expect(() => fitLeagueAverages(pitches)).toThrow('delta_run_exp');
});
