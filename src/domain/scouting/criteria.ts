import type { PlateAppearance } from '../model';
import type { Rate } from '../rate';

export const MIN_TENDENCY_PITCH_COUNT = 5;
/** 15 points, less a tolerance for floating-point error at the boundary. */
const MIN_RATE_DIFFERENCE = 0.15 - 1e-9;

/** Whether `sample` has at least 5 pitches and a rate at least 15 points above `baseline`. */
export function meetsTendencyThreshold({ count, total }: Rate, baseline: number): boolean {
    return total >= MIN_TENDENCY_PITCH_COUNT && count / total - baseline >= MIN_RATE_DIFFERENCE;
}

/** A ball in play is weak contact when marked so or, unmarked, when it made an out. */
export function isWeakContact({ contactQuality, outcome }: Pick<PlateAppearance, 'contactQuality' | 'outcome'>): boolean {
    return contactQuality === null ? outcome === 'out' : contactQuality === 'weak';
}
