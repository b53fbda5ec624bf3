import type { Pitch, PitchResult, PitchType } from './model';
import { mirrorZone } from './zones';

export function isFastball(type: PitchType): boolean {
    return type === 'FB4' || type === 'FB2' || type === 'CUT';
}

export function isStrike(result: PitchResult): boolean {
    return result !== 'ball';
}

export function isSwing(result: PitchResult): boolean {
    return result === 'swingingStrike' || result === 'foul' || result === 'inPlay';
}

/** The types that can be charted for `arsenal`: OTHER is always allowed, and comes last. */
export function listAllowedPitchTypes(arsenal: readonly PitchType[]): PitchType[] {
    return [...new Set(arsenal.filter((type) => type !== 'OTHER')), 'OTHER'];
}

/** Keeps the physical locations of `pitch` when its batting side changes. */
export function mirrorPitch(pitch: Pitch): Pitch {
    return {
        ...pitch,
        zone: pitch.zone && mirrorZone(pitch.zone),
        intendedZone: pitch.intendedZone && mirrorZone(pitch.intendedZone),
    };
}
