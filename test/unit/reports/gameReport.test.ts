import * as fc from 'fast-check';
import type { EntryResult } from '../../../src/domain/labels';
import { createSeededRandom } from '../../../src/domain/random';
import { buildGameReportPdf } from '../../../src/reports/game/gamePdf';
import { buildGameReport } from '../../../src/reports/game/gameReport';
import { buildBoxTable } from '../../../src/reports/pitching/boxScore';
import { GameBuilder } from '../../builders/GameBuilder';
import { createRandomCommand } from '../../builders/randomCommands';
import { buildPitcher, TEST_TODAY } from '../../builders/records';
import { addExternalOutings, recordFouls } from '../../builders/workloads';

function buildReport({ database, game }: GameBuilder) {
    return buildGameReport(database, game);
}

function buildHtml({ database, gameId }: GameBuilder, includesNotes = false) {
    return buildGameReportPdf(database, { gameId, includesNotes, today: TEST_TODAY }).html;
}

test('four balls and a single are one walk and one strike, and each sequence includes its last pitch', () => {
    const { pitchers, hitters } = buildReport(new GameBuilder().recordPitches('ball', 'ball', 'ball', 'ball').recordPlays('1B'));
    expect(pitchers[0]?.line).toMatchObject({ walkCount: 1, hitCount: 1, pitchCount: 5 });
    expect(pitchers[0]?.breakdown.rateFigures).toContainEqual({ label: 'Strikes', value: '20%', detail: '1 of 5' });
    expect(pitchers[0]?.breakdown.typeResultTable.rows).toEqual([
        ['Fastball', '4', '0', '0', '0', { value: '1', detail: '1 hit' }],
    ]);
    const sequences = hitters.flatMap(({ appearances }) => appearances);
    expect(sequences.map(({ outcomeText, charted }) => [outcomeText, charted.pitches.length])).toEqual([
        ['Walk', 4],
        ['Single', 1],
    ]);
});

test('a game in progress shows the live score, the inning and the hitter at bat', () => {
    const report = buildReport(new GameBuilder().recordPlays('1B', 'HR', 'out', 'out', 'out').recordPitch('ball'));
    expect(report).toMatchObject({ score: { ourRuns: '0', theirRuns: '2' }, resultText: 'In progress', stageText: '2nd inning' });
    expect(report.hitters[1]?.appearances[0]?.outcomeText).toBe('Home run, 2 runs');
    expect(report.hitters[5]?.appearances[0]?.outcomeText).toBe('At bat');
});

test('a game with no pitches has a report and a PDF with no pitchers', () => {
    const builder = new GameBuilder().endGame();
    expect(buildReport(builder)).toMatchObject({ score: { ourRuns: '–' }, pitchers: [], hitters: [] });
    expect(buildHtml(builder)).toContain('No pitches were charted.');
});

test('the box score lists pitchers in order of appearance, with a total', () => {
    const builder = new GameBuilder().recordPlays('out', 'out').changePitcher(buildPitcher({ name: 'Abe Cole' }));
    const { boxRows } = buildReport(builder.recordPitch('ball').recordPlays('out', 'out'));
    expect(buildBoxTable(boxRows).rows.map((row) => row.slice(0, 3))).toEqual([
        ['Sam Rivera', '0.2', '2'],
        ['Abe Cole', '0.2', '3'],
        ['Total', '1.1', '5'],
    ]);
});

test('the next available day counts from the day on which the pitches were thrown', () => {
    const fouls = Array<EntryResult>(40).fill('foul');
    const builder = new GameBuilder({ date: '2027-01-04' }).recordPitches(...fouls);
    expect(buildReport(builder).pitchers[0]?.rest.title).toBe('Next available Thu, Jan 7');
    builder.runCommand({ kind: 'resume', date: '2027-01-09' }).recordPitch('ball');
    expect(buildReport(builder).pitchers[0]?.rest).toEqual({
        title: 'Next available Sun, Jan 10',
        detail: 'No rest day needed after 1 pitch',
    });
});

test('the rest line names an official count, which explains its difference from the chart', () => {
    const builder = recordFouls(new GameBuilder({ date: '2027-01-04' }), 41);
    builder.database = addExternalOutings(builder.database, { gameId: builder.gameId, date: '2027-01-04', pitchCount: 35 });
    expect(buildReport(builder).pitchers[0]?.rest.detail).toBe('Out for 1 day, after 35 pitches on Monday. Official count: 35');
});

test('notes are in the PDF only when they are switched on', () => {
    const builder = new GameBuilder().recordPlays('out');
    builder.applyChanges({ upsert: { games: [{ ...builder.game, notes: 'Sore elbow' }] } });
    expect(buildHtml(builder)).not.toContain('Sore elbow');
    expect(buildHtml(builder, true)).toContain('Sore elbow');
});

test('any game gives three to five takeaways, totals that equal its pitches, and no invalid number', async () => {
    const property = fc.property(fc.integer(), fc.integer({ min: 1, max: 150 }), (seed, commandCount) => {
        const random = createSeededRandom(seed);
        const builder = new GameBuilder().applyChanges({ upsert: { pitchers: [buildPitcher({ throws: 'L' })] } });
        for (let index = 0; index < commandCount; index += 1)
            builder.runCommand(createRandomCommand(builder.database, builder.replay, random));
        const { pitchers, hitters } = buildReport(builder);
        for (const { takeaways, line, inningChart } of pitchers.filter(({ pitches }) => pitches.length > 0)) {
            expect([3, 4, 5]).toContain(new Set(takeaways.map(({ title }) => title)).size);
            expect(inningChart.series[0]?.points.reduce((sum, point) => sum + point!.value, 0)).toBe(line.pitchCount);
        }
        expect(pitchers.reduce((sum, { line }) => sum + line.pitchCount, 0)).toBe(builder.log.pitches.length);
        const sequencePitches = hitters.flatMap(({ appearances }) => appearances.flatMap(({ charted }) => charted.pitches));
        expect(sequencePitches).toHaveLength(builder.log.pitches.length);
        expect(buildHtml(builder)).not.toMatch(/NaN|Infinity|undefined|null/);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('the PDF prints every takeaway of three pitchers, and three takeaways for each of four', () => {
    const strikes = Array<EntryResult>(18).fill('swingingStrike');
    const builder = new GameBuilder().recordPitches(...strikes);
    const countPrintedTakeaways = () => buildHtml(builder).match(/class="insight"/g)?.length;
    function recordReliever(name: string) {
        const reliever = buildPitcher({ name });
        builder.applyChanges({ upsert: { pitchers: [reliever] } });
        builder.runCommand({ kind: 'changePitcher', pitcherId: reliever.id }).recordPitches(...strikes);
    }
    ['Al Ames', 'Bo Best'].forEach(recordReliever);
    const takeawayCount = buildReport(builder).pitchers.flatMap(({ takeaways }) => takeaways).length;
    expect(takeawayCount).toBeGreaterThan(9);
    expect(countPrintedTakeaways()).toBe(takeawayCount);
    recordReliever('Cy Cole');
    expect(countPrintedTakeaways()).toBe(12);
});
