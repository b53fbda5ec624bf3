import clamp from 'lodash/clamp';
import type { Pitch, Zone } from '../domain/model';
import { formatRate, formatSample, formatShortSample, type Rate } from '../domain/rate';
import { formatVelocity, summarizeVelocity } from '../domain/statistics';

/** A key figure, formatted once for the screen and the PDF. */
export interface Figure {
    readonly label: string;
    readonly value: string;
    /** The sample behind a rate: "18 of 27". */
    readonly detail?: string;
}

export type TableCell = string | { readonly value: string; readonly detail?: string };

/** The first cell of each row is its label. */
export interface Table {
    readonly columns: readonly string[];
    readonly rows: readonly (readonly TableCell[])[];
}

/** A statement drawn from the data, with the figures that support it. */
export interface Insight {
    readonly title: string;
    readonly evidence: string;
    /** From the pitcher's side. */
    readonly tone: 'positive' | 'negative' | 'neutral';
}

export interface HeatCell {
    /** From 0 to 1. */
    readonly intensity: number;
    readonly value: string;
    readonly detail?: string;
}

/** A zone without a sample has no cell. */
export type HeatCells = Partial<Record<Zone, HeatCell>>;

/** Returns the step of `scale` for an `intensity` from 0 to 1. */
export function getHeatStep<Step>(scale: readonly Step[], intensity: number): Step | undefined {
    return scale[clamp(Math.floor(intensity * scale.length), 0, scale.length - 1)];
}

/** "64%" over "18 of 28", or a dash alone for an empty sample. */
export function createRateFigure(label: string, rate: Rate): Figure {
    return { label, value: formatRate(rate), detail: rate.total > 0 ? formatSample(rate) : undefined };
}

/** "64%" over "18/28", or a dash alone for an empty sample. */
export function createRateCell(rate: Rate): TableCell {
    return { value: formatRate(rate), detail: rate.total > 0 ? formatShortSample(rate) : undefined };
}

/** The average over the maximum: "78.4" over "top 81". */
export function createVelocityCell(pitches: readonly Pitch[]): TableCell {
    const { average, maximum } = summarizeVelocity(pitches);
    return { value: formatVelocity(average), detail: maximum === null ? undefined : `top ${Math.round(maximum)}` };
}
