import { formatSample, getRateValue, type Rate } from '../../domain/rate';
import { formatVelocity } from '../../domain/statistics';

export interface ChartPoint {
    /** From 0 to 100 when the chart's unit is `percent`. */
    readonly value: number;
    /** The sample behind `value`: "18 of 27". */
    readonly detail?: string;
}

interface ChartSeries {
    readonly label: string;
    /** Defaults to the primary colour. */
    readonly color?: string;
    /** One element per category; null where there is no sample. */
    readonly points: readonly (ChartPoint | null)[];
}

export interface ChartCategory {
    /** The axis label: "Jan 4". */
    readonly label: string;
    /** The heading of the selected values: "Jan 4 vs Owls". Defaults to `label`. */
    readonly title?: string;
}

/** The content of a line or bar chart, shared by the screen and the PDF. */
export interface ChartData {
    readonly xAxisLabel: string;
    readonly yAxisLabel: string;
    readonly unit: 'percent' | 'mph' | 'count';
    readonly categories: readonly ChartCategory[];
    readonly series: readonly ChartSeries[];
}

export function createRatePoint(rate: Rate): ChartPoint | null {
    const proportion = getRateValue(rate);
    return proportion === null ? null : { value: proportion * 100, detail: formatSample(rate) };
}

export function formatChartValue(value: number, unit: ChartData['unit']): string {
    if (unit === 'mph') return `${formatVelocity(value)} mph`;
    return `${Math.round(value)}${unit === 'percent' ? '%' : ''}`;
}

export function listChartValues({ series }: ChartData): number[] {
    return series.flatMap(({ points }) => points.flatMap((point) => point?.value ?? []));
}
