import { COUNT_BUCKETS, getCountBucket, type CountBucket } from '../count';
import { PITCH_TYPES, ZONES, type Pitch, type PitchType, type Zone } from '../model';

export type PitchGroups<Key> = [key: Key, pitches: Pitch[]][];

/** Returns the non-empty groups in the order of `keys`. A pitch whose key is not in `keys` is omitted. */
function groupPitches<Key>(
    pitches: readonly Pitch[],
    keys: readonly Key[],
    getKey: (pitch: Pitch) => Key | null
): PitchGroups<Key> {
    const groups = keys.map((key): [Key, Pitch[]] => [key, []]);
    const pitchesByKey = new Map<Key | null, Pitch[]>(groups);
    for (const pitch of pitches) pitchesByKey.get(getKey(pitch))?.push(pitch);
    return groups.filter(([, group]) => group.length > 0);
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
