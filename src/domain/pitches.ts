import type { EntryResult } from './labels';
import { PITCH_TYPES, type Pitch, type PitchResult, type PitchType, type Zone } from './model';
import { isChaseZone, mirrorZone } from './zones';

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

export function assertPitchTypeAllowed(type: PitchType, arsenal: readonly PitchType[]): void {
    if (!listAllowedPitchTypes(arsenal).includes(type)) {
        throw new RangeError(`Pitch type "${type}" is not in arsenal [${arsenal.join(', ')}].`);
    }
}

/** Returns the types of `arsenal` in `PITCH_TYPES` order. OTHER is included only when there is no other type. */
export function listRecommendableTypes(arsenal: readonly PitchType[]): PitchType[] {
    const types = PITCH_TYPES.filter((type) => type !== 'OTHER' && arsenal.includes(type));
    return types.length > 0 ? types : ['OTHER'];
}

export function toStoredResult(result: EntryResult): PitchResult {
    return result === 'hitByPitch' ? 'ball' : result;
}

/** A bullpen pitch is a called strike in zones 1 to 9 and a ball otherwise. */
export function getBullpenResult(zone: Zone | null): PitchResult {
    return zone === null || isChaseZone(zone) ? 'ball' : 'calledStrike';
}

/** Keeps the physical locations of `pitch` when its batting side changes. */
export function mirrorPitch(pitch: Pitch): Pitch {
    return {
        ...pitch,
        zone: pitch.zone && mirrorZone(pitch.zone),
        intendedZone: pitch.intendedZone && mirrorZone(pitch.intendedZone),
    };
}
