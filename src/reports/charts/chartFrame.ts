import { scaleLinear } from 'd3-scale';
import clamp from 'lodash/clamp';
import type { ChartData } from './chartData';

export const CHART_FONT_SIZE = 12;

export interface ChartSize {
    readonly width: number;
    readonly height: number;
}

export interface ChartText {
    readonly text: string;
    readonly x: number;
    /** The baseline. */
    readonly y: number;
    readonly anchor: 'start' | 'middle' | 'end';
    readonly isEmphasized?: boolean;
}

export interface ChartShape {
    readonly seriesIndex: number;
    /** SVG path data. */
    readonly path: string;
    readonly paint: 'fill' | 'stroke';
    readonly transform?: string;
}

/** A chart as SVG primitives, which the screen and the PDF both draw. */
export interface ChartLayout extends ChartSize {
    readonly gridPath: string;
    readonly texts: readonly ChartText[];
    readonly shapes: readonly ChartShape[];
    /** Category `index` spans `bandWidth` from `left + index * bandWidth`. */
    readonly plot: { readonly left: number; readonly top: number; readonly bottom: number; readonly bandWidth: number };
}

interface ChartFrame {
    readonly axes: Omit<ChartLayout, 'shapes'>;
    /** Returns the centre of the category at `index`. */
    readonly getX: (index: number) => number;
    readonly getY: (value: number) => number;
}

const LINE_HEIGHT = 14;
const CHARACTER_WIDTH = 6;
const MARGIN = { top: 36, right: 4, bottom: 38, left: 38 };
const Y_TICK_SPACING = 30;

/** An estimate: SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string): number {
    return text.length * CHARACTER_WIDTH;
}

/** Returns the lines of each category's label. Labels wrap at spaces if that makes all fit; otherwise some are omitted. */
function fitCategoryLabels({ categories }: ChartData, bandWidth: number): string[][] {
    const labels = categories.map(({ label }) => label);
    const labelWidth = Math.max(0, ...labels.map(estimateTextWidth)) + CHARACTER_WIDTH;
    if (labelWidth <= bandWidth) return labels.map((label) => [label]);
    const wrappedLabels = labels.map((label) => label.split(' '));
    const fitsBand = (word: string): boolean => estimateTextWidth(word) <= bandWidth + CHARACTER_WIDTH / 2;
    const canWrap = bandWidth >= 2 * LINE_HEIGHT && wrappedLabels.every((words) => words.length <= 2 && words.every(fitsBand));
    if (canWrap) return wrappedLabels;
    const interval = Math.ceil((labelWidth + CHARACTER_WIDTH) / bandWidth);
    return labels.map((label, index) => ((labels.length - 1 - index) % interval === Math.floor((interval - 1) / 2) ? [label] : []));
}

/** Lays out the grid and both labelled axes. The y axis covers `domain`, extended to round values. */
export function layoutChartFrame(chart: ChartData, { width, height }: ChartSize, domain: readonly [number, number]): ChartFrame {
    const { left, top } = MARGIN;
    const right = width - MARGIN.right;
    const bandWidth = (right - left) / Math.max(1, chart.categories.length);
    const categoryLines = fitCategoryLabels(chart, bandWidth);
    const bottom = height - MARGIN.bottom - (categoryLines.some((lines) => lines.length > 1) ? LINE_HEIGHT : 0);
    const getX = (index: number): number => left + (index + 0.5) * bandWidth;
    const tickCount = clamp(Math.round((bottom - top) / Y_TICK_SPACING), 2, 5);
    const getY = scaleLinear(domain, [bottom, top]).nice(tickCount);
    const ticks = getY.ticks(tickCount).filter(Number.isInteger);
    const tickTexts = ticks.map((tick): ChartText => ({
        text: `${tick}${chart.unit === 'percent' ? '%' : ''}`,
        x: left - 6,
        y: getY(tick) + 4,
        anchor: 'end',
    }));
    const categoryTexts = categoryLines.flatMap((lines, index) =>
        lines.map((text, lineIndex): ChartText => ({
            text,
            x: Math.min(getX(index), width - estimateTextWidth(text) / 2 - 1),
            y: bottom + 3 + (lineIndex + 1) * LINE_HEIGHT,
            anchor: 'middle',
        }))
    );
    const texts: ChartText[] = [
        { text: chart.yAxisLabel, x: 0, y: CHART_FONT_SIZE, anchor: 'start', isEmphasized: true },
        { text: chart.xAxisLabel, x: (left + right) / 2, y: height - 4, anchor: 'middle', isEmphasized: true },
        ...tickTexts,
        ...categoryTexts,
    ];
    const gridPath = ticks.map((tick) => `M${left},${getY(tick)}H${right}`).join('');
    return { axes: { width, height, gridPath, texts, plot: { left, top, bottom, bandWidth } }, getX, getY };
}
