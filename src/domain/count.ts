import type { PitchResult } from './model';

export interface Count {
    readonly balls: number;
    readonly strikes: number;
}

export const FIRST_PITCH_COUNT: Count = { balls: 0, strikes: 0 };
export const COUNTS: readonly Count[] = [0, 1, 2, 3].flatMap((balls) => [0, 1, 2].map((strikes) => ({ balls, strikes })));

export const COUNT_BUCKETS = ['firstPitch', 'ahead', 'even', 'behind', 'threeBalls', 'twoStrikes', 'full'] as const;
export type CountBucket = (typeof COUNT_BUCKETS)[number];

/** "Ahead" and "Behind" are from the pitcher's side. */
export const COUNT_BUCKET_LABELS: Record<CountBucket, string> = {
    firstPitch: 'First pitch',
    ahead: 'Ahead',
    even: 'Even',
    behind: 'Behind',
    threeBalls: 'Three balls',
    twoStrikes: 'Two strikes',
    full: 'Full count',
};

export function getCountBucket({ balls, strikes }: Count): CountBucket {
    if (balls === 3) return strikes === 2 ? 'full' : 'threeBalls';
    if (strikes === 2) return 'twoStrikes';
    if (balls === strikes) return balls === 0 ? 'firstPitch' : 'even';
    return balls > strikes ? 'behind' : 'ahead';
}

/** Returns the count after a pitch with `result`. It can reach 4 balls or 3 strikes. */
export function advanceCount({ balls, strikes }: Count, result: PitchResult): Count {
    if (result === 'ball') return { balls: balls + 1, strikes };
    if (result === 'inPlay' || (result === 'foul' && strikes === 2)) return { balls, strikes };
    return { balls, strikes: strikes + 1 };
}

/** Returns the outcome that `count` forces, or null while the plate appearance continues. */
export function getCountOutcome({ balls, strikes }: Count): 'BB' | 'K' | null {
    if (balls >= 4) return 'BB';
    return strikes >= 3 ? 'K' : null;
}

/** Limits `count` to the storable range, 3-2 at most. */
export function clampCount({ balls, strikes }: Count): Count {
    return { balls: Math.min(balls, 3), strikes: Math.min(strikes, 2) };
}

export function isSameCount(first: Count, second: Count): boolean {
    return first.balls === second.balls && first.strikes === second.strikes;
}

export function formatCount({ balls, strikes }: Count): string {
    return `${balls}-${strikes}`;
}
