import { PITCH_TYPE_PLURALS } from '../labels';
import { PITCH_TYPES, ZONES, type PitchType, type Side, type Zone } from '../model';
import { isFastball } from '../pitches';
import { CHASE_ZONES, INNER_ZONES, isChaseZone, ZONE_DIRECTIONS } from '../zones';
import type { CountClass, PitchTally } from './pitchTallies';

export const MIN_TENDENCY_PITCH_COUNT = 5;

export interface TypeFilter {
    readonly types: readonly PitchType[];
    readonly label: string;
    readonly shortLabel: string;
}

export interface ZoneFilter {
    readonly zones: readonly Zone[];
    /** Empty for the whole strike zone and for everything off the plate. */
    readonly direction: string;
    readonly isOffPlate: boolean;
}

export type CountFilter = Extract<CountClass, 'firstPitch' | 'hitterAhead' | 'twoStrikes'>;

/** A subset of a hitter's pitches. A null filter accepts every pitch. */
export interface Split {
    readonly type: TypeFilter | null;
    readonly location: ZoneFilter | null;
    readonly countClass: CountFilter | null;
    readonly side: Side | null;
}

export interface SplitSample {
    readonly split: Split;
    readonly tallies: readonly PitchTally[];
    readonly pitchCount: number;
}

/** OTHER also stands for an unknown type, so no tendency names it. */
const NAMED_TYPES = PITCH_TYPES.filter((type) => type !== 'OTHER');

const TYPE_FILTERS: readonly TypeFilter[] = [
    ...NAMED_TYPES.map((type) => ({ types: [type], label: PITCH_TYPE_PLURALS[type], shortLabel: type })),
    { types: NAMED_TYPES.filter(isFastball), label: 'hard stuff', shortLabel: 'hard' },
    { types: NAMED_TYPES.filter((type) => !isFastball(type)), label: 'off-speed', shortLabel: 'soft' },
];

function createZoneFilter(direction: string, zones: readonly Zone[]): ZoneFilter {
    return { zones, direction, isOffPlate: zones.every(isChaseZone) };
}

const ZONE_FILTERS: readonly ZoneFilter[] = [
    ...ZONES.map((zone) => createZoneFilter(ZONE_DIRECTIONS[zone], [zone])),
    createZoneFilter('high', [1, 2, 3]),
    createZoneFilter('low', [7, 8, 9]),
    createZoneFilter('in', [1, 4, 7]),
    createZoneFilter('away', [3, 6, 9]),
    createZoneFilter('high', [10, 11]),
    createZoneFilter('low', [12, 13]),
    createZoneFilter('in', [10, 12]),
    createZoneFilter('away', [11, 13]),
    createZoneFilter('', INNER_ZONES),
    createZoneFilter('', CHASE_ZONES),
];

const FILTERS_BY_TYPE = new Map(PITCH_TYPES.map((type) => [type, TYPE_FILTERS.filter(({ types }) => types.includes(type))]));
const FILTERS_BY_ZONE = new Map<Zone | null, ZoneFilter[]>(
    ZONES.map((zone) => [zone, ZONE_FILTERS.filter(({ zones }) => zones.includes(zone))])
);

/** For each dimension of a split, the filters that accept a tally. */
const FILTER_SELECTORS: { [Dimension in keyof Split]: (tally: PitchTally) => readonly Split[Dimension][] } = {
    type: ({ type }) => FILTERS_BY_TYPE.get(type) ?? [],
    location: ({ zone }) => FILTERS_BY_ZONE.get(zone) ?? [],
    countClass: ({ countClass }) => (countClass === 'oneStrike' || countClass === 'threeAndZero' ? [] : [countClass]),
    side: ({ side }) => [side],
};

/** Returns `sample` and each narrowing of it along `dimension` that has enough pitches and passes `isInformative`. */
function narrowSample(
    sample: SplitSample,
    dimension: keyof Split,
    isInformative: (pitchCount: number, parent: SplitSample) => boolean
): SplitSample[] {
    const groups = new Map<Split[keyof Split], { tallies: PitchTally[]; pitchCount: number }>();
    for (const tally of sample.tallies) {
        for (const filter of FILTER_SELECTORS[dimension](tally)) {
            const group = groups.get(filter) ?? { tallies: [], pitchCount: 0 };
            if (group.pitchCount === 0) groups.set(filter, group);
            group.tallies.push(tally);
            group.pitchCount += tally.pitchCount;
        }
    }
    const samples = [sample];
    groups.forEach(({ tallies, pitchCount }, filter) => {
        if (pitchCount < MIN_TENDENCY_PITCH_COUNT || !isInformative(pitchCount, sample)) return;
        samples.push({ split: { ...sample.split, [dimension]: filter }, tallies, pitchCount });
    });
    return samples;
}

/** Lists every split of `tallies`, which hold `totalPitchCount` pitches, that is large enough to support a tendency. */
export function listSplitSamples(tallies: readonly PitchTally[], totalPitchCount: number): SplitSample[] {
    const isProperSubset = (pitchCount: number): boolean => pitchCount < totalPitchCount;

    /** A count or side that excludes only a few pitches would merely trim away the ones that contradict the tendency. */
    function isValidQualifier(pitchCount: number, parent: SplitSample): boolean {
        const excludedCount = parent.pitchCount - pitchCount;
        return excludedCount === 0 || excludedCount >= MIN_TENDENCY_PITCH_COUNT;
    }

    const split = { type: null, location: null, countClass: null, side: null };
    let samples = narrowSample({ split, tallies, pitchCount: totalPitchCount }, 'type', isProperSubset).flatMap((sample) =>
        narrowSample(sample, 'location', isProperSubset)
    );
    for (const dimension of ['countClass', 'side'] as const) {
        const hasSeveralValues = tallies.some((tally) => tally[dimension] !== tallies[0]?.[dimension]);
        if (hasSeveralValues) samples = samples.flatMap((sample) => narrowSample(sample, dimension, isValidQualifier));
    }
    return samples.slice(1);
}

/** A sort key: lower is more specific. Type and location decide, then the number of qualifiers. */
export function measureSplitBreadth({ type, location, countClass, side }: Split): number {
    const pairCount = (type?.types ?? PITCH_TYPES).length * (location?.zones ?? ZONES).length;
    return pairCount * 3 + Number(countClass === null) + Number(side === null);
}
