import type { Count } from '../count';
import type { ChartedAppearance } from '../game';
import type { PitchType, Side, Zone } from '../model';
import { isSwing } from '../pitches';
import { isHit } from '../statistics';
import { isWeakContact } from './criteria';

/** What a hitter can do with one pitch. Each is counted per pitch, and they overlap: a whiff is also a swing. */
export const HITTER_BEHAVIORS = ['whiff', 'weakContact', 'hit', 'swing', 'take'] as const;
export type HitterBehavior = (typeof HITTER_BEHAVIORS)[number];

/** Counts in which hitters behave alike. Unlike a count bucket, `twoStrikes` includes 3-2. */
export type CountClass = 'firstPitch' | 'hitterAhead' | 'threeAndZero' | 'oneStrike' | 'twoStrikes';

/** The pitches to one hitter that share a batting side, type, zone and count class. */
export interface PitchTally extends Record<HitterBehavior, number> {
    readonly side: Side;
    readonly type: PitchType;
    readonly zone: Zone | null;
    readonly countClass: CountClass;
    pitchCount: number;
}

const EMPTY_COUNTS = { pitchCount: 0, whiff: 0, weakContact: 0, hit: 0, swing: 0, take: 0 };

function getCountClass({ balls, strikes }: Count): CountClass {
    if (strikes === 2) return 'twoStrikes';
    if (balls > strikes) return balls - strikes === 3 ? 'threeAndZero' : 'hitterAhead';
    return strikes === 0 ? 'firstPitch' : 'oneStrike';
}

/** The number of tallies is bounded, however many `appearances` there are. */
export function tallyPitches(appearances: readonly ChartedAppearance[]): PitchTally[] {
    const talliesByKey = new Map<string, PitchTally>();
    for (const { appearance, pitches } of appearances) {
        const side = appearance.batterSide;
        for (const pitch of pitches) {
            const { type, zone, result } = pitch;
            const countClass = getCountClass(pitch);
            const key = `${side} ${type} ${zone} ${countClass}`;
            const tally = talliesByKey.get(key) ?? { side, type, zone, countClass, ...EMPTY_COUNTS };
            talliesByKey.set(key, tally);
            tally.pitchCount += 1;
            tally[isSwing(result) ? 'swing' : 'take'] += 1;
            if (result === 'swingingStrike') tally.whiff += 1;
            if (result === 'inPlay' && isWeakContact(appearance)) tally.weakContact += 1;
            if (result === 'inPlay' && isHit(appearance.outcome)) tally.hit += 1;
        }
    }
    return [...talliesByKey.values()];
}
