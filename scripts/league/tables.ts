import { PITCH_TYPES, type PitchType } from '../../src/domain/model';
import { PLATOONS, type Platoon, type ZoneTable } from '../../src/engine/league';

/** The estimates of a type with few pitches are shrunk toward those of its family. */
export const TYPE_FAMILIES: Record<PitchType, 'fastball' | 'breaking' | 'offSpeed'> = {
    FB4: 'fastball',
    FB2: 'fastball',
    CUT: 'breaking',
    SL: 'breaking',
    CB: 'breaking',
    CH: 'offSpeed',
    SPL: 'offSpeed',
    KN: 'offSpeed',
    OTHER: 'offSpeed',
};

export function buildRecord<Key extends string, Value>(keys: readonly Key[], getValue: (key: Key) => Value): Record<Key, Value> {
    return Object.fromEntries(keys.map((key) => [key, getValue(key)])) as Record<Key, Value>;
}

export function buildZoneTable(listZoneValues: (platoon: Platoon, type: PitchType) => number[]): ZoneTable {
    return buildRecord(PLATOONS, (platoon) => buildRecord(PITCH_TYPES, (type) => listZoneValues(platoon, type)));
}
