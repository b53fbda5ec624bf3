import type { PitchType } from '../domain/model';
import { meetsTendencyThreshold } from '../domain/scouting/criteria';
import { isChaseZone } from '../domain/zones';
import type { PairLookup } from './league';
import { sortDescending } from './ranking';
import type { ScoredPair } from './types';

const LEAGUE_TARGET_COUNT = 6;
/** Runs per 100 pitches. Targets closer than this in league value count as equally good. */
const AIM_VALUE_TOLERANCE = 0.2;
/** League whiff-or-weak rates closer than this count as equal. */
const RATE_TOLERANCE = 0.04;

/**
 * The score counts whiffs and weak contact where a pitch lands, but not the balls that aiming there costs. A zone in the
 * strike zone is overrated when the league's rate would score it as high as `bestPair`, the best such zone for its type,
 * although its league value is clearly lower. A zone that the pitcher commands unusually well is exempt.
 */
function isOverrated({ type, zone, terms }: ScoredPair, bestPair: ScoredPair, getAimValue: PairLookup): boolean {
    return (
        terms.hitter.leagueRate > bestPair.terms.hitter.leagueRate - RATE_TOLERANCE &&
        getAimValue(type, zone) < getAimValue(type, bestPair.zone) - AIM_VALUE_TOLERANCE &&
        !meetsTendencyThreshold(terms.command.sample, terms.command.prior)
    );
}

/** Orders the pairs that suit the count by league value, with the overrated ones last. */
function rankTargets(pairs: readonly ScoredPair[], getAimValue: PairLookup): ScoredPair[] {
    const suitablePairs = pairs.filter(({ excludedBy }) => excludedBy === null);
    const bestPairsByType: Partial<Record<PitchType, ScoredPair>> = {};
    const preferredPairs: ScoredPair[] = [];
    const overratedPairs: ScoredPair[] = [];
    sortDescending(suitablePairs, ({ type, zone }) => getAimValue(type, zone)).forEach((pair, index) => {
        // The command term gives a chase zone a large lead, so one never moves up to replace an overrated zone.
        const isDemoted = isChaseZone(pair.zone)
            ? index >= LEAGUE_TARGET_COUNT
            : isOverrated(pair, (bestPairsByType[pair.type] ??= pair), getAimValue);
        (isDemoted ? overratedPairs : preferredPairs).push(pair);
    });
    return [...preferredPairs, ...overratedPairs];
}

/**
 * Selects the pairs that compete by score: the league's six best targets, each type's best unpenalised target in the strike
 * zone, and the hitter's weaknesses. `includesChase` adds the best unpenalised chase target. The result is in the order of
 * `rankTargets`, which breaks ties in score.
 */
export function selectCandidates(pairs: readonly ScoredPair[], getAimValue: PairLookup, includesChase: boolean): ScoredPair[] {
    const targets = rankTargets(pairs, getAimValue);
    const chasePair = includesChase && targets.find(({ zone, penalty }) => isChaseZone(zone) && penalty === 0);
    const coveredTypes = new Set<PitchType>();
    return targets.filter((pair, index) => {
        const isBestOfType = pair.penalty === 0 && !isChaseZone(pair.zone) && !coveredTypes.has(pair.type);
        if (isBestOfType) coveredTypes.add(pair.type);
        return index < LEAGUE_TARGET_COUNT || isBestOfType || pair.terms.hitter.isWeakness || pair === chasePair;
    });
}
