import { findFirstCallFilter } from './situationRules';
import { sortDescending } from './sorting';
import type { RecommendationSet, ScoredPair, Situation } from './types';

const CALL_COUNT = 3;

interface CallSelection extends Pick<RecommendationSet, 'firstCallRule' | 'isLastCallReserved'> {
    readonly selectedPairs: readonly ScoredPair[];
}

/** Whiffs and weak contact, minus the other results. */
function computeWeaknessMargin({ terms: { hitter } }: ScoredPair): number {
    return 2 * hitter.sample.count - hitter.sample.total;
}

/** Returns the unpenalised weakness with the largest margin, if it beat the hitter on most pitches. */
function findClearestWeakness(candidates: readonly ScoredPair[]): ScoredPair | undefined {
    const weaknesses = candidates.filter(
        (pair) => pair.terms.hitter.isWeakness && pair.penalty === 0 && computeWeaknessMargin(pair) > 0
    );
    return sortDescending(weaknesses, computeWeaknessMargin)[0];
}

/**
 * Takes the first three of `candidates`, which are ordered by descending score, with two exceptions: `situation` can restrict
 * the first call, and the hitter's clearest weakness replaces the last call when it would otherwise be left out.
 */
export function selectCalls(candidates: readonly ScoredPair[], situation: Situation): CallSelection {
    const filter = findFirstCallFilter(situation, candidates);
    const firstPair = (filter && candidates.find(filter.isAllowed)) ?? candidates[0];
    const selectedPairs = sortDescending(candidates, (pair) => Number(pair === firstPair)).slice(0, CALL_COUNT);
    const weakness = findClearestWeakness(candidates);
    const isLastCallReserved = weakness !== undefined && !selectedPairs.includes(weakness);
    if (isLastCallReserved) selectedPairs[CALL_COUNT - 1] = weakness;
    return { selectedPairs, firstCallRule: filter && firstPair !== candidates[0] ? filter.rule : null, isLastCallReserved };
}
