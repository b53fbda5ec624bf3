import type { Pitch, Zone } from '../../domain/model';
import { formatRate, formatShortSample, type Rate } from '../../domain/rate';
import { computeSwingRate, computeWhiffRate, groupPitchesByZone } from '../../domain/statistics';
import type { HeatCell, HeatCells } from '../reportParts';

interface ZoneRate {
    readonly zone: Zone;
    readonly rate: Rate;
}

export interface HeatMetric {
    readonly label: string;
    readonly definition: string;
    readonly computeRate: (pitches: readonly Pitch[]) => Rate;
    /** The rate that gets the strongest shade. */
    readonly fullScale: number;
}

export const HEAT_METRICS = {
    swing: { label: 'Swing %', definition: 'Swings over pitches', computeRate: computeSwingRate, fullScale: 0.9 },
    whiff: { label: 'Whiff %', definition: 'Misses over swings', computeRate: computeWhiffRate, fullScale: 0.75 },
} satisfies Record<string, HeatMetric>;

export const WEAKNESS_DEFINITION = 'Whiffs and weak contact over pitches';
const WEAKNESS_FULL_SCALE = 0.65;

function formatRateLabels(rate: Rate): Omit<HeatCell, 'intensity'> {
    return { value: formatRate(rate), detail: formatShortSample(rate) };
}

/** The highest intensity for 0, 1 and 2 occurrences, so that 1 of 1 is fainter than 9 of 10. */
const INTENSITY_LIMITS = [0, 0.5, 0.7];

function buildHeatCells(zoneRates: readonly ZoneRate[], fullScale: number, formatLabels = formatRateLabels): HeatCells {
    const cells: HeatCells = {};
    for (const { zone, rate } of zoneRates) {
        if (rate.total === 0) continue;
        const intensity = Math.min(rate.count / rate.total / fullScale, INTENSITY_LIMITS[rate.count] ?? 1);
        cells[zone] = { intensity, ...formatLabels(rate) };
    }
    return cells;
}

export function buildMetricHeatCells(pitches: readonly Pitch[], { computeRate, fullScale }: HeatMetric): HeatCells {
    const zoneRates = groupPitchesByZone(pitches).map(([zone, zonePitches]) => ({ zone, rate: computeRate(zonePitches) }));
    return buildHeatCells(zoneRates, fullScale);
}

export function buildWeaknessHeatCells(weaknesses: readonly ZoneRate[], formatLabels = formatRateLabels): HeatCells {
    return buildHeatCells(weaknesses, WEAKNESS_FULL_SCALE, formatLabels);
}
