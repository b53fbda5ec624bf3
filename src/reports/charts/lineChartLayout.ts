import {
    line,
    symbol,
    symbolCircle,
    symbolCross,
    symbolDiamond,
    symbolSquare,
    symbolStar,
    symbolTriangle,
    symbolWye,
} from 'd3-shape';
import max from 'lodash/max';
import min from 'lodash/min';
import { listChartValues, type ChartData } from './chartData';
import { layoutChartFrame, type ChartLayout, type ChartShape, type ChartSize } from './chartFrame';

const MARKER_TYPES = [symbolCircle, symbolSquare, symbolTriangle, symbolDiamond, symbolCross, symbolStar, symbolWye];
const MARKER_AREA = 48;

/** Added above and below the values, so that a small difference does not fill the plot. */
const DOMAIN_PADDING: Record<ChartData['unit'], number> = { percent: 5, mph: 1.5, count: 2 };

/** Returns the marker of a series, centred on the origin. Its shape distinguishes the series without colour. */
export function getMarkerPath(seriesIndex: number): string {
    return symbol(MARKER_TYPES[seriesIndex % MARKER_TYPES.length], MARKER_AREA)() ?? '';
}

export function layoutLineChart(chart: ChartData, size: ChartSize): ChartLayout {
    const values = listChartValues(chart);
    const padding = DOMAIN_PADDING[chart.unit];
    const { axes, getX, getY } = layoutChartFrame(chart, size, [
        Math.max(0, (min(values) ?? 0) - padding),
        Math.min(chart.unit === 'percent' ? 100 : Infinity, (max(values) ?? 0) + padding),
    ]);
    const shapes = chart.series.flatMap(({ points }, seriesIndex): ChartShape[] => {
        const positions = points.flatMap((point, index): [number, number][] => (point ? [[getX(index), getY(point.value)]] : []));
        const path = getMarkerPath(seriesIndex);
        return [
            { seriesIndex, paint: 'stroke', path: line()(positions) ?? '' },
            ...positions.map(([x, y]): ChartShape => ({ seriesIndex, paint: 'fill', path, transform: `translate(${x} ${y})` })),
        ];
    });
    return { ...axes, shapes };
}
