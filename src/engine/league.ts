import { formatCount, getCountBucket, type Count, type CountBucket } from '../domain/count';
import type { PitchType, Side, Zone } from '../domain/model';

export const PLATOONS = ['same', 'opposite'] as const;
export type Platoon = (typeof PLATOONS)[number];

/** One number per zone, at index `zone - 1`. */
export type ZoneTable = Readonly<Record<Platoon, Readonly<Record<PitchType, readonly number[]>>>>;

export interface LeagueAverages {
    /** Whiffs plus weak contact per pitch, over all pitches. */
    readonly overallWhiffOrWeakRate: number;
    readonly strikeRates: Readonly<Record<CountBucket | 'overall', Readonly<Record<PitchType, number>>>>;
    readonly whiffOrWeakRates: Readonly<Record<CountBucket, ZoneTable>>;
    /** Estimated runs saved per 100 pitches aimed at a zone, keyed by `formatCount`. Selects candidates; never part of a score. */
    readonly aimValues: Readonly<Record<string, ZoneTable>>;
}

export function getPlatoon(pitcherThrows: Side, batterSide: Side): Platoon {
    return pitcherThrows === batterSide ? 'same' : 'opposite';
}

/** Selects the league figures of one count. A null `platoon` selects the mean of both platoons. */
export interface LeagueSplit extends Count {
    readonly platoon: Platoon | null;
}

export type PairLookup = (type: PitchType, zone: Zone) => number;

function createPairLookup(table: ZoneTable | undefined, platoon: Platoon | null): PairLookup {
    const readValue = (key: Platoon, type: PitchType, zone: Zone): number => table?.[key][type][zone - 1] ?? 0;
    if (platoon) return (type, zone) => readValue(platoon, type, zone);
    return (type, zone) => (readValue('same', type, zone) + readValue('opposite', type, zone)) / 2;
}

export function createWhiffOrWeakLookup(league: LeagueAverages, split: LeagueSplit): PairLookup {
    return createPairLookup(league.whiffOrWeakRates[getCountBucket(split)], split.platoon);
}

export function createAimValueLookup({ aimValues }: Pick<LeagueAverages, 'aimValues'>, split: LeagueSplit): PairLookup {
    return createPairLookup(aimValues[formatCount(split)], split.platoon);
}
