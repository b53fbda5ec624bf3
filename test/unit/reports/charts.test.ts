import { layoutBarChart, layoutLineChart, type ChartData } from '../../../src/reports/charts';

const SIZE = { width: 320, height: 200 };

function buildChart(values: (number | null)[], unit: ChartData['unit'] = 'percent'): ChartData {
    return {
        xAxisLabel: 'Date',
        yAxisLabel: 'Strike %',
        unit,
        categories: values.map((_, index) => ({ label: `Jan ${index + 1}` })),
        series: [{ label: 'Strikes', points: values.map((value) => (value === null ? null : { value })) }],
    };
}

describe.each([
    ['line', layoutLineChart],
    ['bar', layoutBarChart],
])('a %s chart', (_kind, layoutChart) => {
    test.each([[[]], [[null]], [[0]], [[100, 100]], [[40, null, 70]]])(
        'of %j has finite coordinates and both axis labels',
        (values) => {
            const { gridPath, shapes, texts } = layoutChart(buildChart(values), SIZE);
            expect(JSON.stringify([gridPath, shapes])).not.toMatch(/NaN|Infinity/);
            expect(texts.map(({ text }) => text)).toEqual(expect.arrayContaining(['Date', 'Strike %']));
            expect(texts.every(({ x, y }) => x >= 0 && x <= SIZE.width && y >= 0 && y <= SIZE.height)).toBe(true);
        }
    );

    test('thins the category labels so that they do not overlap', () => {
        const labels = layoutChart(buildChart(Array(20).fill(50)), SIZE).texts.filter(({ text }) => text.startsWith('Jan'));
        expect(labels.length).toBeGreaterThan(2);
        for (const [index, { x }] of labels.slice(1).entries()) expect(x - labels[index]!.x).toBeGreaterThan(40);
    });
});

test('a percent axis stays within 0 and 100', () => {
    const ticks = layoutLineChart(buildChart([0, 100]), SIZE).texts.filter(({ anchor }) => anchor === 'end');
    expect([ticks[0]?.text, ticks.at(-1)?.text]).toEqual(['0%', '100%']);
});

test('bars print their values', () => {
    const { texts } = layoutBarChart(buildChart([13, 27], 'count'), SIZE);
    expect(texts.map(({ text }) => text)).toEqual(expect.arrayContaining(['13', '27']));
});
