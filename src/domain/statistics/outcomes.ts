import type { Outcome, PlateAppearance } from '../model';

export interface OutcomeCounts {
    /** Plate appearances that reached an outcome; for a pitcher, batters faced. */
    readonly completedCount: number;
    readonly hitCount: number;
    readonly walkCount: number;
    readonly strikeoutCount: number;
    readonly hitByPitchCount: number;
}

export function isHit(outcome: Outcome): boolean {
    return outcome === '1B' || outcome === '2B' || outcome === '3B' || outcome === 'HR';
}

export function countOutcomes(appearances: readonly PlateAppearance[]): OutcomeCounts {
    const countWhere = (predicate: (outcome: Outcome) => boolean): number =>
        appearances.filter(({ outcome }) => predicate(outcome)).length;
    return {
        completedCount: countWhere((outcome) => outcome !== 'incomplete'),
        hitCount: countWhere(isHit),
        walkCount: countWhere((outcome) => outcome === 'BB'),
        strikeoutCount: countWhere((outcome) => outcome === 'K'),
        hitByPitchCount: countWhere((outcome) => outcome === 'HBP'),
    };
}
