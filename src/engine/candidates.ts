import { isChaseZone } from '../domain/zones';
import type { PairLookup } from './league';
import { sortDescending } from './ranking';
import type { ScoredPair } from './types';

const LEAGUE_TARGET_COUNT = 6;

/**
 * Selects the pairs that compete by score, among those that suit the count: the targets with the best league value, the best
 * unpenalised target of each type, and the hitter's weaknesses. `includesChase` adds the best unpenalised chase target.
 * The result is ordered by league value, which breaks ties in score.
 */
export function selectCandidates(pairs: readonly ScoredPair[], getAimValue: PairLookup, includesChase: boolean): ScoredPair[] {
    const suitablePairs = sortDescending(
        pairs.filter(({ excludedBy }) => excludedBy === null),
        ({ type, zone }) => getAimValue(type, zone)
    );
    const chasePair = includesChase && suitablePairs.find(({ zone, penalty }) => isChaseZone(zone) && penalty === 0);
    const coveredTypes = new Set<string>();
    return suitablePairs.filter((pair, index) => {
        const isBestOfType = pair.penalty === 0 && !coveredTypes.has(pair.type);
        if (isBestOfType) coveredTypes.add(pair.type);
        return index < LEAGUE_TARGET_COUNT || isBestOfType || pair.terms.hitter.isWeakness || pair === chasePair;
    });
}
