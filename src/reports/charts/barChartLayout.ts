import { formatChartValue, listChartValues, type ChartData } from './chartData';
import {
    estimateTextWidth,
    layoutChartFrame,
    type ChartLayout,
    type ChartShape,
    type ChartSize,
    type ChartText,
} from './chartFrame';

const MAX_BAR_WIDTH = 36;
const BAND_FILL_RATIO = 0.7;

/** Bars start at 0, and the series of a category stand side by side. Values are printed above the bars when all fit. */
export function layoutBarChart(chart: ChartData, size: ChartSize): ChartLayout {
    const { axes, getX, getY } = layoutChartFrame(chart, size, [0, Math.max(1, ...listChartValues(chart))]);
    const seriesCount = chart.series.length;
    const availableWidth = axes.plot.bandWidth / seriesCount;
    const barWidth = Math.min(MAX_BAR_WIDTH, availableWidth * BAND_FILL_RATIO);
    const shapes: ChartShape[] = [];
    const valueTexts: ChartText[] = [];
    for (const [seriesIndex, { points }] of chart.series.entries()) {
        for (const [index, point] of points.entries()) {
            if (!point) continue;
            const left = getX(index) + (seriesIndex - seriesCount / 2) * barWidth;
            const top = getY(point.value);
            const text = formatChartValue(point.value, chart.unit);
            shapes.push({
                seriesIndex,
                paint: 'fill',
                path: `M${left},${axes.plot.bottom}V${top}h${barWidth}V${axes.plot.bottom}Z`,
            });
            valueTexts.push({ text, x: left + barWidth / 2, y: top - 4, anchor: 'middle', isEmphasized: true });
        }
    }
    const hasRoomForValues = valueTexts.every(({ text }) => estimateTextWidth(text) < availableWidth);
    return { ...axes, shapes, texts: hasRoomForValues ? [...axes.texts, ...valueTexts] : axes.texts };
}
