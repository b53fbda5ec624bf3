import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { PITCH_TYPES, ZONES, type PitchCall, type PitchType, type Zone } from '../model';
import { getRateValue, smoothRate, type Rate } from '../rate';
import { MIN_TENDENCY_PITCH_COUNT } from './criteria';
import type { PitchTally } from './pitchTallies';

/** `rate` is whiffs plus weak contact, per pitch. */
export interface ZoneWeakness {
    readonly zone: Zone;
    readonly rate: Rate;
}

export type CallWeakness = ZoneWeakness & PitchCall;

const MAX_SPOT_COUNT = 3;

function computeWeaknessRate(tallies: readonly PitchTally[]): Rate {
    return { count: sumBy(tallies, ({ whiff, weakContact }) => whiff + weakContact), total: sumBy(tallies, 'pitchCount') };
}

/** Lists the zones that have pitches. */
export function listZoneWeaknesses(tallies: readonly PitchTally[]): ZoneWeakness[] {
    const talliesByZone = groupBy(tallies, 'zone');
    return ZONES.map((zone) => ({ zone, rate: computeWeaknessRate(talliesByZone[zone] ?? []) })).filter(
        ({ rate }) => rate.total > 0
    );
}

/** Sorts `items` by descending `rate`, smoothed toward `overallRate` so that a small sample does not rank first by chance. */
export function sortBySmoothedRate<Item extends { readonly rate: Rate }>(items: readonly Item[], overallRate: Rate): Item[] {
    const prior = getRateValue(overallRate) ?? 0;
    return sortBy(items, ({ rate }) => -smoothRate(rate, prior, MIN_TENDENCY_PITCH_COUNT));
}

function selectTopSpots<Spot extends ZoneWeakness>(spots: readonly Spot[], tallies: readonly PitchTally[]): Spot[] {
    const overallRate = computeWeaknessRate(tallies);
    const supportedSpots = spots.filter(
        ({ rate: { count, total } }) =>
            total >= MIN_TENDENCY_PITCH_COUNT && count > 1 && count / total > overallRate.count / overallRate.total
    );
    return sortBySmoothedRate(supportedSpots, overallRate).slice(0, MAX_SPOT_COUNT);
}

/** Returns up to three zones with at least 5 pitches and more whiffs and weak contact than `tallies` have overall. */
export function findWeakZones(tallies: readonly PitchTally[]): ZoneWeakness[] {
    return selectTopSpots(listZoneWeaknesses(tallies), tallies);
}

/** Like `findWeakZones`, for pairs of a zone and one of `types`. */
export function findWeakCalls(tallies: readonly PitchTally[], types: readonly PitchType[]): CallWeakness[] {
    const talliesByType = groupBy(tallies, 'type');
    const spots = PITCH_TYPES.filter((type) => types.includes(type)).flatMap((type) =>
        listZoneWeaknesses(talliesByType[type] ?? []).map((spot) => ({ ...spot, type }))
    );
    return selectTopSpots(spots, tallies);
}
