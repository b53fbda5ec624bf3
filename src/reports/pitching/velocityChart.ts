import { formatPitchQuantity, PITCH_TYPE_LABELS } from '../../domain/labels';
import { PITCH_TYPES, type Pitch } from '../../domain/model';
import { groupPitchesByType, summarizeVelocity } from '../../domain/statistics';
import { PITCH_TYPE_COLORS } from '../../styles/palette';
import type { ChartCategory, ChartData, ChartPoint } from '../charts';

/** A position on a chart's x axis with the pitches that it summarises. */
export interface PitchPeriod extends ChartCategory {
    readonly pitches: readonly Pitch[];
}

function createVelocityPoint(pitches: readonly Pitch[]): ChartPoint | null {
    const { average, readingCount } = summarizeVelocity(pitches);
    return average === null ? null : { value: average, detail: formatPitchQuantity(readingCount) };
}

/** The average velocity of each pitch type in each of `periods`, or null when no pitch has a velocity. */
export function buildVelocityChart(xAxisLabel: string, periods: readonly PitchPeriod[]): ChartData | null {
    const periodGroups = periods.map(({ pitches }) => new Map(groupPitchesByType(pitches)));
    const series = PITCH_TYPES.map((type) => ({
        label: PITCH_TYPE_LABELS[type],
        color: PITCH_TYPE_COLORS[type].fill,
        points: periodGroups.map((groups) => createVelocityPoint(groups.get(type) ?? [])),
    })).filter(({ points }) => points.some(Boolean));
    return series.length === 0 ? null : { xAxisLabel, yAxisLabel: 'Average mph', unit: 'mph', categories: periods, series };
}
