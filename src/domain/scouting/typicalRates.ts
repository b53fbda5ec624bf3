import { isChaseZone } from '../zones';
import type { CountClass, HitterBehavior, PitchTally } from './pitchTallies';

type BehaviorRates = Record<HitterBehavior, number>;

/** Whiffs per pitch vary by less than the tendency threshold across these situations, so one rate serves them all. */
const WHIFF_RATE = 0.12;

function createRates(swing: number, weakContact: number, hit: number): BehaviorRates {
    return { swing, take: 1 - swing, whiff: WHIFF_RATE, weakContact, hit };
}

/** Per-pitch rates of the average hitter. docs/tendencies.md gives their source. */
const TYPICAL_RATES: Record<CountClass, Record<'inZone' | 'offPlate' | 'unseen', BehaviorRates>> = {
    firstPitch: {
        inZone: createRates(0.45, 0.121, 0.062),
        offPlate: createRates(0.16, 0.023, 0.008),
        unseen: createRates(0.32, 0.076, 0.037),
    },
    hitterAhead: {
        inZone: createRates(0.66, 0.182, 0.092),
        offPlate: createRates(0.25, 0.039, 0.016),
        unseen: createRates(0.48, 0.121, 0.059),
    },
    threeAndZero: {
        inZone: createRates(0.12, 0.034, 0.022),
        offPlate: createRates(0.03, 0.009, 0.002),
        unseen: createRates(0.09, 0.025, 0.015),
    },
    oneStrike: {
        inZone: createRates(0.76, 0.214, 0.102),
        offPlate: createRates(0.29, 0.046, 0.018),
        unseen: createRates(0.51, 0.126, 0.058),
    },
    twoStrikes: {
        inZone: createRates(0.88, 0.258, 0.124),
        offPlate: createRates(0.39, 0.071, 0.029),
        unseen: createRates(0.6, 0.151, 0.069),
    },
};

export function getTypicalRates({ countClass, zone }: PitchTally): BehaviorRates {
    const rates = TYPICAL_RATES[countClass];
    if (zone === null) return rates.unseen;
    return isChaseZone(zone) ? rates.offPlate : rates.inZone;
}
