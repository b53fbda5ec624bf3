import * as fc from 'fast-check';
import { replayTeam } from '../../../scripts/backtest/replayTeam';
import { parseStatcast } from '../../../scripts/league/parseStatcast';
import { formatCsv, simulateStatcastRows, type StatcastRow } from './statcastRows';

const ROWS = simulateStatcastRows(2, 24).filter((row) => row.inning_topbot === 'Top');

function listCalls(rows: StatcastRow[]) {
    return replayTeam(parseStatcast(formatCsv(rows), 'SEA')).map(({ calls }) => calls);
}

test('changing a pitch changes no call at or before it', async () => {
    const originalCalls = listCalls(ROWS);
    const changeArbitrary = fc.record({
        pitch_type: fc.constantFrom('FF', 'SL', 'CH'),
        zone: fc.constantFrom(2, 6, 8, 14),
        description: fc.constantFrom('ball', 'swinging_strike', 'hit_into_play'),
        events: fc.constantFrom('', 'field_out', 'home_run'),
    });
    let changedReplayCount = 0;
    const property = fc.property(fc.nat(ROWS.length - 1), changeArbitrary, (rowIndex, change) => {
        const calls = listCalls(ROWS.map((row, index) => (index === rowIndex ? { ...row, ...change } : row)));
        expect(calls.slice(0, rowIndex + 1)).toEqual(originalCalls.slice(0, rowIndex + 1));
        if (JSON.stringify(calls) !== JSON.stringify(originalCalls)) changedReplayCount += 1;
    });
    await fc.assert(property, { seed: 20270107, numRuns: 30 });
    expect(changedReplayCount).toBeGreaterThan(15);
});

test('a file that is newest first gives the same calls', () => {
    expect(listCalls([...ROWS].reverse())).toEqual(listCalls(ROWS));
});

test.each([
    [1, false],
    [2, true],
])('with %d knuckleballs in 40 pitches, the arsenal includes them: %s', (knuckleballCount, isExpected) => {
    const rows = ROWS.slice(0, 40).map((row, index) =>
        index < knuckleballCount ? { ...row, pitch_type: 'KN' } : { ...row, pitch_type: 'FF', description: 'ball', events: '' }
    );
    expect(
        listCalls(rows)
            .flat()
            .some(({ type }) => type === 'KN')
    ).toBe(isExpected);
});

test('the zone and location of a pitch are relative to the hitter', () => {
    const rows = ['R', 'L'].map((stand, index) => ({
        ...ROWS[0],
        pitch_number: index + 1,
        stand,
        zone: 14,
        plate_x: 1,
        plate_z: 1.6,
    }));
    expect(parseStatcast(formatCsv(rows))).toMatchObject([
        { zone: 13, platoon: 'same', location: { x: 1, z: -0.9 } },
        { zone: 12, platoon: 'opposite', location: { x: -1, z: -0.9 } },
    ]);
});

test('a pitch with no type or zone, or at four balls, is kept, and an automatic ball is not a pitch', () => {
    const changes = [{ pitch_type: '', zone: '', plate_x: '' }, { balls: 4 }, { description: 'automatic_ball' }];
    const rows = changes.map((change, index) => ({ ...ROWS[0], pitch_number: index + 1, ...change }) as StatcastRow);
    expect(parseStatcast(formatCsv(rows))).toMatchObject([{ type: 'OTHER', zone: null, location: null }, { balls: 3 }]);
});

test("other teams' games are left out, and an error still names its row", () => {
    const otherRows = ROWS.map((row) => ({ ...row, game_pk: 1, home_team: 'NYY', stand: '' }));
    expect(listCalls([...otherRows, ...ROWS])).toEqual(listCalls(ROWS));
    expect(() => listCalls([...otherRows, { ...ROWS[0], stand: '' }])).toThrow(`Row ${otherRows.length + 2} `);
});
