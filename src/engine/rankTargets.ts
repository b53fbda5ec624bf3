import type { PitchType, Zone } from '../domain/model';
import { meetsTendencyThreshold } from '../domain/scouting/criteria';
import { isChaseZone } from '../domain/zones';
import type { PairLookup } from './league';
import { sortDescending } from './sorting';
import type { ScoredPair } from './types';

/** The command term gives a chase zone a lead of about 0.13, so it needs one of the best league values to compete. */
const MAX_CHASE_RANK = 3;
/** Runs per 100 pitches. Targets closer than this in league value count as equally good. */
const AIM_VALUE_TOLERANCE = 0.2;
/** League whiff-or-weak rates closer than this count as equal. */
const RATE_TOLERANCE = 0.04;

const LOW_TARGET_TYPES: readonly PitchType[] = ['SL', 'CB', 'CH', 'SPL'];
const HIGH_ZONES: readonly Zone[] = [1, 2, 3, 10, 11];

/** MLB data rates some of these well, but an amateur who aims a slow pitch high leaves it over the plate. */
function isHighOffSpeed({ type, zone }: ScoredPair): boolean {
    return HIGH_ZONES.includes(zone) && LOW_TARGET_TYPES.includes(type);
}

/**
 * The score counts whiffs and weak contact where a pitch lands, but not the balls that aiming there costs. An inner zone is
 * overrated when the league's rate scores it as high as `bestPair`, the best inner zone for its type, although its league
 * value is clearly lower. A zone that the pitcher commands unusually well is exempt.
 */
function isOverrated({ type, zone, terms }: ScoredPair, bestPair: ScoredPair, getAimValue: PairLookup): boolean {
    return (
        terms.hitter.leagueRate > bestPair.terms.hitter.leagueRate - RATE_TOLERANCE &&
        getAimValue(type, zone) < getAimValue(type, bestPair.zone) - AIM_VALUE_TOLERANCE &&
        !meetsTendencyThreshold(terms.command.sample, terms.command.prior)
    );
}

/** Orders the pairs that suit the count by league value, except that those which the score would favour wrongly come last. */
export function rankTargets(pairs: readonly ScoredPair[], getAimValue: PairLookup): ScoredPair[] {
    const suitablePairs = pairs.filter(({ excludedBy }) => excludedBy === null);
    const bestPairsByType: Partial<Record<PitchType, ScoredPair>> = {};
    const tiers: Record<'preferred' | 'overrated' | 'highOffSpeed', ScoredPair[]> = {
        preferred: [],
        overrated: [],
        highOffSpeed: [],
    };
    const selectTier = (pair: ScoredPair, valueIndex: number): ScoredPair[] => {
        if (isHighOffSpeed(pair)) return tiers.highOffSpeed;
        if (isChaseZone(pair.zone)) return valueIndex < MAX_CHASE_RANK ? tiers.preferred : tiers.overrated;
        return isOverrated(pair, (bestPairsByType[pair.type] ??= pair), getAimValue) ? tiers.overrated : tiers.preferred;
    };
    sortDescending(suitablePairs, ({ type, zone }) => getAimValue(type, zone)).forEach((pair, valueIndex) => {
        selectTier(pair, valueIndex).push(pair);
    });
    return [...tiers.preferred, ...tiers.overrated, ...tiers.highOffSpeed];
}
