import { PITCH_TYPE_PLURALS } from '../labels';
import { PITCH_TYPES, ZONES, type PitchType, type Side, type Zone } from '../model';
import { isFastball } from '../pitches';
import { CHASE_ZONES, formatZone, INNER_ZONES, isChaseZone, ZONE_DIRECTIONS } from '../zones';
import { MIN_TENDENCY_PITCH_COUNT } from './criteria';
import type { CountClass, PitchTally } from './pitchTallies';

interface TypeFilter {
    readonly types: readonly PitchType[];
    readonly label: string;
    readonly shortLabel: string;
}

interface ZoneFilter {
    readonly zones: readonly Zone[];
    readonly label: string;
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
    /** The sample that this one narrows by a count or a side. */
    readonly unqualifiedSample?: SplitSample;
}

/** OTHER also stands for an unknown type, so no tendency names it. */
const NAMED_TYPES = PITCH_TYPES.filter((type) => type !== 'OTHER');

const TYPE_FILTERS: readonly TypeFilter[] = [
    ...NAMED_TYPES.map((type) => ({ types: [type], label: PITCH_TYPE_PLURALS[type], shortLabel: type })),
    { types: NAMED_TYPES.filter(isFastball), label: 'hard stuff', shortLabel: 'hard' },
    { types: NAMED_TYPES.filter((type) => !isFastball(type)), label: 'off-speed', shortLabel: 'soft' },
];

/** Zone labels that are ambiguous in a sentence. */
const SENTENCE_LABELS: Partial<Record<Zone, string>> = { 4: 'inside', 5: 'down the middle' };

function createZoneFilter(zones: readonly Zone[], label: string, direction: string): ZoneFilter {
    return { zones, label, direction, isOffPlate: zones.every(isChaseZone) };
}

const ZONE_FILTERS: readonly ZoneFilter[] = [
    ...ZONES.map((zone) =>
        createZoneFilter([zone], SENTENCE_LABELS[zone] ?? formatZone(zone), SENTENCE_LABELS[zone] ?? ZONE_DIRECTIONS[zone])
    ),
    createZoneFilter([1, 2, 3], 'high in the zone', 'high'),
    createZoneFilter([7, 8, 9], 'low in the zone', 'low'),
    createZoneFilter([1, 4, 7], 'on the inner third', 'inside'),
    createZoneFilter([3, 6, 9], 'on the outer third', 'away'),
    createZoneFilter([10, 11], 'high off the plate', 'high'),
    createZoneFilter([12, 13], 'low off the plate', 'low'),
    createZoneFilter([10, 12], 'inside off the plate', 'inside'),
    createZoneFilter([11, 13], 'away off the plate', 'away'),
    createZoneFilter(INNER_ZONES, 'in the zone', ''),
    createZoneFilter(CHASE_ZONES, 'off the plate', ''),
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

/** Returns each narrowing of `sample` along `dimension` that has enough pitches. */
function narrowSample(sample: SplitSample, dimension: keyof Split): SplitSample[] {
    const groups = new Map<Split[keyof Split], { tallies: PitchTally[]; pitchCount: number }>();
    for (const tally of sample.tallies) {
        for (const filter of FILTER_SELECTORS[dimension](tally)) {
            const group = groups.get(filter) ?? { tallies: [], pitchCount: 0 };
            if (group.pitchCount === 0) groups.set(filter, group);
            group.tallies.push(tally);
            group.pitchCount += tally.pitchCount;
        }
    }
    const samples: SplitSample[] = [];
    groups.forEach(({ tallies, pitchCount }, filter) => {
        if (pitchCount < MIN_TENDENCY_PITCH_COUNT) return;
        samples.push({ split: { ...sample.split, [dimension]: filter }, tallies, pitchCount });
    });
    return samples;
}

/** A count or side that excludes only a few pitches is skipped: it would merely trim away the contrary evidence. */
function qualifySample(sample: SplitSample, dimension: 'countClass' | 'side'): SplitSample[] {
    return narrowSample(sample, dimension)
        .filter(({ pitchCount }) => pitchCount === sample.pitchCount || sample.pitchCount - pitchCount >= MIN_TENDENCY_PITCH_COUNT)
        .map((qualifiedSample) => ({ ...qualifiedSample, unqualifiedSample: sample }));
}

/** Lists every split of `tallies`, which hold `pitchCount` pitches, that is large enough to support a tendency. */
export function listSplitSamples(tallies: readonly PitchTally[], pitchCount: number): SplitSample[] {
    let samples: SplitSample[] = [{ split: { type: null, location: null, countClass: null, side: null }, tallies, pitchCount }];
    for (const dimension of ['type', 'location'] as const) {
        samples = samples.concat(samples.flatMap((sample) => narrowSample(sample, dimension)));
    }
    for (const dimension of ['countClass', 'side'] as const) {
        const hasSeveralValues = tallies.some((tally) => tally[dimension] !== tallies[0]?.[dimension]);
        if (hasSeveralValues) samples = samples.concat(samples.flatMap((sample) => qualifySample(sample, dimension)));
    }
    return samples.slice(1);
}

/** A sort key: lower is more specific. Type and location decide, then the number of qualifiers. */
export function measureSplitBreadth({ type, location, countClass, side }: Split): number {
    const pairCount = (type?.types ?? PITCH_TYPES).length * (location?.zones ?? ZONES).length;
    return pairCount * 3 + Number(countClass === null) + Number(side === null);
}
