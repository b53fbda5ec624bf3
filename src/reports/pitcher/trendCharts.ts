import chunk from 'lodash/chunk';
import { countDaysBetween, formatDay } from '../../domain/calendar';
import { computeStrikeRate, type GameOuting, type PitcherOuting } from '../../domain/statistics';
import { createRatePoint, type ChartData } from '../charts';
import { formatDateRange } from '../dateRanges';
import { buildVelocityChart, type PitchPeriod } from '../pitching/velocityChart';
import { formatOutingName } from './outingLog';

const MAX_TREND_POINT_COUNT = 20;
const DAYS_PER_YEAR = 365;

/** One period per outing. Beyond `MAX_TREND_POINT_COUNT`, consecutive outings are pooled, so that no pitch is dropped. */
function listPeriods(outings: readonly PitcherOuting[], outingNoun: string): { xAxisLabel: string; periods: PitchPeriod[] } {
    const groupSize = Math.ceil(outings.length / MAX_TREND_POINT_COUNT);
    const [firstDay, lastDay] = [outings[0]?.date, outings.at(-1)?.date];
    const spansYears = firstDay && lastDay && countDaysBetween(firstDay, lastDay) >= DAYS_PER_YEAR;
    // Chunking from the newest outing leaves the incomplete group at the oldest end.
    const periods = chunk([...outings].reverse(), groupSize).flatMap((group): PitchPeriod[] => {
        const [newest, oldest] = [group[0], group.at(-1)];
        if (!newest || !oldest) return [];
        const name = group.length === 1 ? formatOutingName(newest) : `${group.length} ${outingNoun}s`;
        const title = `${formatDateRange({ from: oldest.date, to: newest.date })} · ${name}`;
        return [
            {
                label: formatDay(newest.date, spansYears ? 'long' : 'short'),
                title,
                pitches: group.flatMap(({ pitches }) => pitches),
            },
        ];
    });
    const xAxisLabel = groupSize > 1 ? `Date (${groupSize} ${outingNoun}s a point)` : `Date of ${outingNoun}`;
    return { xAxisLabel, periods: periods.reverse() };
}

/** Returns null when `outings` have no pitch. */
export function buildStrikeTrend(outings: readonly GameOuting[]): ChartData | null {
    const chartedOutings = outings.filter(({ pitches }) => pitches.length > 0);
    if (chartedOutings.length === 0) return null;
    const { xAxisLabel, periods } = listPeriods(chartedOutings, 'game');
    const points = periods.map(({ pitches }) => createRatePoint(computeStrikeRate(pitches)));
    return { xAxisLabel, yAxisLabel: 'Strike %', unit: 'percent', categories: periods, series: [{ label: 'Strikes', points }] };
}

/** Covers games and bullpens. Returns null when no pitch has a velocity. */
export function buildVelocityTrend(outings: readonly PitcherOuting[]): ChartData | null {
    const measuredOutings = outings.filter(({ pitches }) => pitches.some(({ velocity }) => velocity !== null));
    const { xAxisLabel, periods } = listPeriods(measuredOutings, 'outing');
    return buildVelocityChart(xAxisLabel, periods);
}
