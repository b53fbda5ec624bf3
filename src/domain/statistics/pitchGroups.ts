import groupBy from 'lodash/groupBy';
import { COUNT_BUCKETS, getCountBucket, type CountBucket } from '../count';
import { PITCH_TYPES, ZONES, type Pitch, type PitchType, type Zone } from '../model';

export type PitchGroups<Key> = [key: Key, pitches: Pitch[]][];

/** Returns the non-empty groups in the order of `keys`. A pitch whose key is not in `keys` is omitted. */
function groupPitches<Key extends string | number>(
    pitches: readonly Pitch[],
    keys: readonly Key[],
    getKey: (pitch: Pitch) => Key | null
): PitchGroups<Key> {
    const groups = groupBy(pitches, getKey);
    return keys.flatMap((key): PitchGroups<Key> => {
        const group = groups[key];
        return group ? [[key, group]] : [];
    });
}

export function groupPitchesByType(pitches: readonly Pitch[]): PitchGroups<PitchType> {
    return groupPitches(pitches, PITCH_TYPES, ({ type }) => type);
}

export function groupPitchesByCountBucket(pitches: readonly Pitch[]): PitchGroups<CountBucket> {
    return groupPitches(pitches, COUNT_BUCKETS, getCountBucket);
}

/** Omits pitches whose `zone` is null. */
export function groupPitchesByZone(pitches: readonly Pitch[]): PitchGroups<Zone> {
    return groupPitches(pitches, ZONES, ({ zone }) => zone);
}
