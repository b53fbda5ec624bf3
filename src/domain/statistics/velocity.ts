import difference from 'lodash/difference';
import max from 'lodash/max';
import mean from 'lodash/mean';
import min from 'lodash/min';
import type { Pitch } from '../model';
import { isFastball } from '../pitches';
import { EMPTY_VALUE_TEXT } from '../rate';
import { groupPitchesByType } from './pitchGroups';

/** Miles per hour. `average` and `maximum` are null when `readingCount` is 0. */
export interface VelocitySummary {
    readonly average: number | null;
    readonly maximum: number | null;
    readonly readingCount: number;
}

/** Miles per hour. A larger distance from the median of a pitch type is a typing or radar error, such as 32 for 92. */
const MAX_MEDIAN_DISTANCE = 25;
const MIN_MEDIAN_SAMPLE_SIZE = 3;

function listReadings(pitches: readonly Pitch[]): number[] {
    return pitches.map(({ velocity }) => velocity).filter((velocity) => velocity !== null);
}

/** Returns the pitches whose `velocity` is implausible beside the others of their type. OTHER mixes types and is not judged. */
export function listVelocityOutliers(pitches: readonly Pitch[]): Pitch[] {
    return groupPitchesByType(pitches).flatMap(([type, group]) => {
        const readings = Float64Array.from(listReadings(group)).sort();
        if (type === 'OTHER' || readings.length < MIN_MEDIAN_SAMPLE_SIZE) return [];
        const median = readings[Math.floor(readings.length / 2)] ?? 0;
        return group.filter(({ velocity }) => velocity !== null && Math.abs(velocity - median) > MAX_MEDIAN_DISTANCE);
    });
}

/** Returns the fastballs that have a `velocity`, without the outliers. */
export function listMeasuredFastballs(pitches: readonly Pitch[]): Pitch[] {
    const fastballs = pitches.filter(({ type, velocity }) => isFastball(type) && velocity !== null);
    return difference(fastballs, listVelocityOutliers(fastballs));
}

/** Summarises one pitcher's `pitches`, without the outliers. */
export function summarizeVelocity(pitches: readonly Pitch[]): VelocitySummary {
    const allReadings = listReadings(pitches);
    const mayHaveOutliers = (max(allReadings) ?? 0) - (min(allReadings) ?? 0) > MAX_MEDIAN_DISTANCE;
    const readings = mayHaveOutliers ? listReadings(difference(pitches, listVelocityOutliers(pitches))) : allReadings;
    return { average: readings.length > 0 ? mean(readings) : null, maximum: max(readings) ?? null, readingCount: readings.length };
}

/** Formats "78.4", without the unit. */
export function formatVelocity(velocity: number | null): string {
    return velocity === null ? EMPTY_VALUE_TEXT : velocity.toFixed(1);
}
