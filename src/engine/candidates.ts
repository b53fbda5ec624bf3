import type { Count } from '../domain/count';
import { PITCH_TYPES } from '../domain/model';
import { isFastball } from '../domain/pitches';
import { isChaseZone } from '../domain/zones';
import type { ScoredPair } from './types';

const LEAGUE_TARGET_COUNT = 6;
/** Before two strikes. Without it, a pitcher with one fastball and three other types is rarely told to throw the fastball. */
const FASTBALL_TARGET_COUNT = 3;

/**
 * Selects the pairs that compete by score from `targets`, the result of `rankTargets`: the best six, the best fastballs, each
 * type's best unpenalised inner zone and the hitter's weaknesses. The generic plan adds its best unpenalised chase zone. The
 * result keeps the order of `targets`, which breaks ties in score.
 */
export function selectCandidates(targets: readonly ScoredPair[], { strikes }: Count, isGeneric: boolean): ScoredPair[] {
    const unpenalizedTargets = targets.filter(({ penalty }) => penalty === 0);
    const innerTargets = unpenalizedTargets.filter(({ zone }) => !isChaseZone(zone));
    const leaguePairs = new Set([
        ...targets.slice(0, LEAGUE_TARGET_COUNT),
        ...(strikes < 2 ? targets.filter(({ type }) => isFastball(type)).slice(0, FASTBALL_TARGET_COUNT) : []),
        ...PITCH_TYPES.map((type) => innerTargets.find((pair) => pair.type === type)),
        isGeneric ? unpenalizedTargets.find(({ zone }) => isChaseZone(zone)) : undefined,
    ]);
    return targets.filter((pair) => leaguePairs.has(pair) || pair.terms.hitter.isWeakness);
}
