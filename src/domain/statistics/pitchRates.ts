import { getCountBucket } from '../count';
import type { Pitch } from '../model';
import { isStrike, isSwing } from '../pitches';
import { computeRate, type Rate } from '../rate';
import { isChaseZone } from '../zones';

function isOutsideStrikeZone({ zone }: Pitch): boolean {
    return zone !== null && isChaseZone(zone);
}

/** Every result but `ball`, over pitches. */
export function computeStrikeRate(pitches: readonly Pitch[]): Rate {
    return computeRate(pitches, ({ result }) => isStrike(result));
}

/** Strikes thrown at 0-0, over pitches thrown at 0-0. */
export function computeFirstPitchStrikeRate(pitches: readonly Pitch[]): Rate {
    return computeStrikeRate(pitches.filter((pitch) => getCountBucket(pitch) === 'firstPitch'));
}

/** Swinging strikes, fouls and balls in play, over pitches. */
export function computeSwingRate(pitches: readonly Pitch[]): Rate {
    return computeRate(pitches, ({ result }) => isSwing(result));
}

/** Swinging strikes over swings. */
export function computeWhiffRate(pitches: readonly Pitch[]): Rate {
    const swings = pitches.filter(({ result }) => isSwing(result));
    return computeRate(swings, ({ result }) => result === 'swingingStrike');
}

/** Swings in zones 10 to 13, over pitches there. */
export function computeChaseRate(pitches: readonly Pitch[]): Rate {
    return computeSwingRate(pitches.filter(isOutsideStrikeZone));
}

/** Called and swinging strikes over pitches. */
export function computeCswRate(pitches: readonly Pitch[]): Rate {
    return computeRate(pitches, ({ result }) => result === 'calledStrike' || result === 'swingingStrike');
}

/** Pitches in zones 1 to 9, over pitches with a `zone`. */
export function computeZoneRate(pitches: readonly Pitch[]): Rate {
    const locatedPitches = pitches.filter(({ zone }) => zone !== null);
    return computeRate(locatedPitches, (pitch) => !isOutsideStrikeZone(pitch));
}

/** Pitches whose `zone` equals `intendedZone`, over pitches that have both. */
export function computeCommandRate(pitches: readonly Pitch[]): Rate {
    const aimedPitches = pitches.filter(({ zone, intendedZone }) => zone !== null && intendedZone !== null);
    return computeRate(aimedPitches, ({ zone, intendedZone }) => zone === intendedZone);
}
