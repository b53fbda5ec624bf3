import max from 'lodash/max';
import mean from 'lodash/mean';
import type { Pitch } from '../model';
import { EMPTY_VALUE_TEXT } from '../rate';

/** Miles per hour. `average` and `maximum` are null when `readingCount` is 0. */
export interface VelocitySummary {
    readonly average: number | null;
    readonly maximum: number | null;
    readonly readingCount: number;
}

export function summarizeVelocity(pitches: readonly Pitch[]): VelocitySummary {
    const readings = pitches.map(({ velocity }) => velocity).filter((velocity) => velocity !== null);
    return { average: readings.length > 0 ? mean(readings) : null, maximum: max(readings) ?? null, readingCount: readings.length };
}

/** Formats "78.4", without the unit. */
export function formatVelocity(velocity: number | null): string {
    return velocity === null ? EMPTY_VALUE_TEXT : velocity.toFixed(1);
}
