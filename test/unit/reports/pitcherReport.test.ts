import { generateDemoSeason } from '../../../dev/demo/demoSeason';
import { addCalendarDays, UNBOUNDED_RANGE } from '../../../src/domain/calendar';
import { applyChangeSet } from '../../../src/domain/database';
import type { PitchType } from '../../../src/domain/model';
import { buildPitcherReportPdf } from '../../../src/reports/pitcher/pitcherPdf';
import { buildPitcherReport } from '../../../src/reports/pitcher/pitcherReport';
import { buildLocationGrid } from '../../../src/reports/pitching/locationGrid';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildHitter, buildPitcher, TEST_TODAY } from '../../builders/records';

function buildReport({ database, pitcher }: Pick<GameBuilder, 'database' | 'pitcher'>) {
    return buildPitcherReport(database, pitcher.id, UNBOUNDED_RANGE);
}

/** Records one plate appearance: fouls, then an out on the last of `types`. */
function recordSequence(builder: GameBuilder, types: PitchType[]) {
    for (const [index, type] of types.entries())
        builder.recordPitch(index < types.length - 1 ? 'foul' : 'inPlay', { type, zone: null, play: 'out' });
}

test('two outs are two thirds of an inning in WHIP', () => {
    const { lineFigures } = buildReport(new GameBuilder().recordPlays('1B', 'out', 'out'));
    expect(lineFigures).toContainEqual({ label: 'IP', value: '0.2' });
    expect(lineFigures).toContainEqual({ label: 'WHIP', value: '1.50' });
});

test('bullpens change only the velocity trend, the comparison and the log', () => {
    const database = generateDemoSeason({ today: TEST_TODAY, gameCount: 4 });
    const pitcher = database.pitchers[0]!;
    const sessionIds = database.bullpenSessions.map(({ id }) => id);
    const gamesOnly = applyChangeSet(database, {
        remove: { bullpenSessions: sessionIds },
        outings: Object.fromEntries(sessionIds.map((id) => [id, null])),
    });
    const { velocityTrend, bullpenFigures, bullpenTable, outings, bullpenCount, scopeText, ...gameFields } = buildReport({
        database,
        pitcher,
    });
    const gamesOnlyReport = buildReport({ database: gamesOnly, pitcher });
    expect(bullpenCount).toBeGreaterThan(0);
    expect(gamesOnlyReport).toMatchObject(gameFields);
    expect(gamesOnlyReport.bullpenFigures).not.toEqual(bullpenFigures);
    expect(gamesOnlyReport.bullpenTable).not.toEqual(bullpenTable);
    expect(velocityTrend?.categories).toHaveLength(outings.length);
});

test('a switch hitter counts for the side that he batted from against each arm', () => {
    const lefty = buildPitcher({ throws: 'L' });
    const lineup = [buildHitter({ bats: 'S' })];
    const first = new GameBuilder({ lineup }).recordPitch('inPlay', { play: '1B', zone: 13 }).endGame();
    const { database } = new GameBuilder({ database: first.database, pitcher: lefty, lineup }).recordPitch('inPlay', {
        play: 'out',
        zone: 13,
    });
    const rightyReport = buildReport({ database, pitcher: first.pitcher });
    const leftyReport = buildReport({ database, pitcher: lefty });
    expect(rightyReport.sideTable.rows[0]).toEqual(['Hits per batter', { value: '100%', detail: '1/1' }, { value: '–' }]);
    expect(leftyReport.sideTable.rows[0]).toEqual(['Hits per batter', { value: '–' }, { value: '0%', detail: '0/1' }]);
    expect(buildLocationGrid(rightyReport.breakdown.sideSplits, { type: null, side: 'L' }).cells[13]?.value).toBe('1');
    expect(buildLocationGrid(leftyReport.breakdown.sideSplits, { type: null, side: 'L' }).cells).toEqual({});
});

test('a pitch with no zone counts as a pitch and stays out of the location grid', () => {
    const { breakdown } = buildReport(new GameBuilder().recordPitch('foul', { zone: null }).recordPitch('foul'));
    expect(breakdown.mix.pitchCount).toBe(2);
    expect(buildLocationGrid(breakdown.sideSplits, { type: 'FB4', side: null })).toMatchObject({
        cells: { 5: { value: '1', detail: '100%' } },
        locatedCount: 1,
        unlocatedCount: 1,
    });
});

test('a long history is pooled into at most 20 points without losing a pitch', () => {
    let builder = new GameBuilder();
    for (let index = 0; index < 45; index += 1) {
        const { database, pitcher, lineup } = builder;
        builder = new GameBuilder({ database, pitcher, lineup, date: addCalendarDays(TEST_TODAY, -index) }).recordPitches(
            'ball',
            'foul'
        );
    }
    const { categories, series } = buildReport(builder).strikeTrend!;
    expect(series[0]?.points).toEqual(Array(15).fill({ value: 50, detail: '3 of 6' }));
    expect(categories.at(-1)?.title).toBe('Jan 5, 2027 to Jan 7, 2027 · 3 games');
});

test('a pitcher with no outings has an empty report and a valid PDF', () => {
    const builder = new GameBuilder();
    const options = { pitcherId: builder.pitcher.id, range: UNBOUNDED_RANGE, includesNotes: true, today: TEST_TODAY };
    expect(buildReport(builder)).toMatchObject({ outings: [], patterns: [], strikeTrend: null, velocityTrend: null });
    expect(buildPitcherReportPdf(builder.database, options).html).not.toMatch(/NaN|undefined/);
});

describe('pitch patterns', () => {
    test('a first-pitch habit and what follows a pitch are reported with their evidence', () => {
        const builder = new GameBuilder();
        for (let index = 0; index < 14; index += 1) recordSequence(builder, ['FB4', 'CB', 'CH']);
        recordSequence(builder, ['SL', 'FB4']);
        const { patterns } = buildReport(builder);
        expect(patterns).toContainEqual(
            expect.objectContaining({
                title: 'Fastball on 14 of 15 first pitches',
                evidence: 'That is 93%, against 3% (1 of 29) of his other pitches. Hitters can sit on it.',
            })
        );
        expect(patterns.map(({ title }) => title)).toContain('Curveball on 14 of 14 pitches after a fastball');
    });

    test('a location habit counts only pitches with a zone', () => {
        const builder = new GameBuilder();
        for (const zone of [13, 13, 13, 13, 13, 13, 5, null] as const) builder.recordPitch('foul', { type: 'SL', zone });
        expect(buildReport(builder).patterns.at(-1)?.title).toBe('6 of 7 sliders went low-away off the plate');
    });

    test('a sequence does not cross hitters or pitchers', () => {
        const reliever = buildPitcher();
        const builder = new GameBuilder().recordPlays('out', 'out').recordPitch('ball').changePitcher(reliever).recordPitch('ball');
        expect(buildReport(builder).mixesByPreviousPitch).toEqual([]);
        expect(buildReport({ database: builder.database, pitcher: reliever }).mixesByPreviousPitch).toEqual([]);
    });

    test('one pitch type gives one pattern, and unknown types give none', () => {
        const [fastballs, unknowns] = (['FB4', 'OTHER'] as const).map((type) => {
            const builder = new GameBuilder();
            for (let index = 0; index < 8; index += 1) recordSequence(builder, [type, type, type]);
            return buildReport(builder).patterns.map(({ title }) => title);
        });
        expect(fastballs).toEqual(['Fastball on 24 of 24 pitches']);
        expect(unknowns).toEqual([]);
    });
});

test('the scope omits a kind of outing with a count of zero', () => {
    expect(buildReport(new GameBuilder().recordPlays('out')).scopeText).toBe('1 game · Jan 7, 2027');
});
