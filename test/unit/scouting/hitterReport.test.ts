import { UNBOUNDED_RANGE } from '../../../src/domain/calendar';
import type { Database } from '../../../src/domain/database';
import { listAppearancePitches } from '../../../src/domain/scouting';
import { listHitterAppearances } from '../../../src/domain/statistics';
import {
    buildCountTable,
    buildHitterFigures,
    buildHitterReportPdf,
    buildMetricHeatCells,
    buildTypeTable,
    describeAppearance,
    formatBattingLine,
    HEAT_METRICS,
    type HitterReportOptions,
} from '../../../src/reports/hitter';
import type { Table } from '../../../src/reports/reportParts';
import { buildHitter, buildPitcher, TEST_TODAY } from '../../builders/records';
import {
    addNote,
    buildPitches,
    chartSliderHitter,
    chartSliderRound,
    SLIDER_TENDENCY_TEXT,
    startOneHitterGame,
} from '../../builders/scouting';

const hitter = buildHitter({ bats: 'S' });
const { database } = addNote(chartSliderHitter(hitter), hitter.id, 'Slow hands');
const appearances = listHitterAppearances(database, hitter.id);

function listRowTexts({ rows }: Table) {
    return rows.map((row) =>
        row.map((cell) => (typeof cell === 'string' ? cell : `${cell.value} ${cell.detail ?? ''}`.trim())).join(' | ')
    );
}

function renderPdf(source: Database, overrides: Partial<HitterReportOptions> = {}) {
    return buildHitterReportPdf(source, {
        hitterId: hitter.id,
        range: UNBOUNDED_RANGE,
        includesNotes: false,
        today: TEST_TODAY,
        ...overrides,
    }).html;
}

test('the figures give each rate with its sample', () => {
    const figures = buildHitterFigures(
        appearances.map(({ appearance }) => appearance),
        listAppearancePitches(appearances)
    );
    expect(figures.map(({ label, value, detail }) => [label, value, detail])).toEqual([
        ['Times up', '4', '20 pitches'],
        ['Average', '.500', '2 for 4'],
        ['Strikeouts', '2', undefined],
        ['Walks', '0', undefined],
        ['Swing %', '50%', '10 of 20'],
        ['Whiff %', '40%', '4 of 10'],
        ['Chase %', '33%', '4 of 12'],
        ['0-0 swing', '0%', '0 of 4'],
    ]);
});

test('an outcome counts for the type and the count of its last pitch', () => {
    expect(listRowTexts(buildTypeTable(appearances))).toEqual([
        'Fastball 10 pitches | 40% 4/10 | 0% 0/4 | 0% 0/4 | 1.000 2/2',
        'Slider 6 pitches | 67% 4/6 | 100% 4/4 | 67% 4/6 | .000 0/2',
        'Change-up 4 pitches | 50% 2/4 | 0% 0/2 | 0% 0/2 | –',
    ]);
    expect(listRowTexts(buildCountTable(appearances, 'exact'))).toContain('2-1 2 pitches | 100% 2/2 | 0% 0/2 | 1.000 2/2 | –');
    expect(listRowTexts(buildCountTable(appearances, 'bucket'))).toContain(
        'Two strikes 6 pitches | 67% 4/6 | 50% 2/4 | .000 0/2 | 2 / 0'
    );
});

test('walks, hit batters and open appearances are not at-bats', () => {
    const builder = startOneHitterGame(hitter).recordPlays('2B', 'ROE').recordPitch('hitByPitch');
    builder.runCommand({ kind: 'endAppearance', play: 'BB' }).recordPitch('ball');
    expect(formatBattingLine(listHitterAppearances(builder.database, hitter.id))).toBe('1 for 2, 1 BB, 1 HBP');
});

test('an appearance names its pitcher and its contact', () => {
    expect(describeAppearance(appearances[1]!, database.pitchers)).toBe('vs Sam Rivera · Hard liner to left field');
});

test('a heat grid has a cell only where there is a sample, and shades 1 of 1 fainter than 9 of 10', () => {
    const pitches = [
        ...buildPitches(1, { zone: 1, result: 'swingingStrike' }),
        ...buildPitches(9, { zone: 2, result: 'swingingStrike' }),
        ...buildPitches(1, { zone: 2, result: 'foul' }),
        ...buildPitches(20, { zone: 5, result: 'foul' }),
        ...buildPitches(3, { zone: 13, result: 'ball' }),
        ...buildPitches(3, { zone: null, result: 'swingingStrike' }),
    ];
    const cells = buildMetricHeatCells(pitches, HEAT_METRICS.whiff);
    expect(Object.entries(cells).map(([zone, { value, detail }]) => `${zone}: ${value} ${detail}`)).toEqual([
        '1: 100% 1/1',
        '2: 90% 9/10',
        '5: 0% 0/20',
    ]);
    expect(cells[1]!.intensity).toBeLessThan(cells[2]!.intensity);
});

describe('the PDF', () => {
    test('prints notes only when asked', () => {
        expect(renderPdf(database)).not.toContain('Slow hands');
        expect(renderPdf(database, { includesNotes: true })).toContain('Slow hands');
    });

    test('covers only the appearances in its date range', () => {
        expect(renderPdf(database)).toContain(SLIDER_TENDENCY_TEXT);
        expect(renderPdf(database).match(/class="tile"/g)).toHaveLength(20);
        const emptyHtml = renderPdf(database, { range: { from: null, to: '2027-01-06' } });
        expect(emptyHtml).toContain('No at-bats are charted for these dates.');
        expect(emptyHtml).not.toContain(SLIDER_TENDENCY_TEXT);
    });

    test('draws each side of a switch hitter who faced both arms from its own pitches', () => {
        const builder = chartSliderRound(chartSliderHitter(hitter).changePitcher(buildPitcher({ throws: 'L' })));
        const overviews = renderPdf(builder.database)
            .split('<section')
            .filter((section) => section.includes('All pitches'));
        expect(
            overviews.map((section) => [/Batting \w+/.exec(section)?.[0], /data-zone="13".*?>(\d+\/\d+)</s.exec(section)?.[1]])
        ).toEqual([
            ['Batting left', '4/6'],
            ['Batting right', '2/3'],
        ]);
    });

    test('prints no invalid value for appearances without pitches or locations', () => {
        const builder = startOneHitterGame(hitter).runCommand({ kind: 'endAppearance', play: 'BB' });
        expect(renderPdf(builder.database)).not.toMatch(/NaN|undefined|null/);
        expect(renderPdf(builder.recordPitch('foul', { type: 'OTHER', zone: null }).database)).not.toMatch(/NaN|undefined|null/);
    });
});
