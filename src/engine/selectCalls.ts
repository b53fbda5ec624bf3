import { meetsTendencyThreshold } from '../domain/scouting/criteria';
import type { PairLookup } from './league';
import { findFirstCallFilter } from './situationRules';
import { sortDescending } from './sorting';
import type { RecommendationSet, ScoredPair, Situation } from './types';

const CALL_COUNT = 3;
/** Runs per 100 pitches by which the first call's league value may trail that of another call. */
const MAX_VALUE_DEFICIT = 0.7;
/** The whiffs and weak contact on one pair that outweigh its league value. */
const MIN_SUPPORTING_PITCH_COUNT = 3;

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

function isSupportedByRecord({ terms: { hitter, command } }: ScoredPair): boolean {
    const hasBeatenHitter = hitter.sample.count >= MIN_SUPPORTING_PITCH_COUNT && hitter.value > hitter.prior;
    return hasBeatenHitter || hitter.isWeakness || meetsTendencyThreshold(command.sample, command.prior);
}

/** Returns the first of `pairs` that a player's record supports, or whose league value is near the best unpenalised one. */
function findLeadingPair(pairs: readonly ScoredPair[], getAimValue: PairLookup): ScoredPair | undefined {
    const bestValue = Math.max(...pairs.filter(({ penalty }) => penalty === 0).map(({ type, zone }) => getAimValue(type, zone)));
    return pairs.find((pair) => isSupportedByRecord(pair) || getAimValue(pair.type, pair.zone) >= bestValue - MAX_VALUE_DEFICIT);
}

function moveToFront(pairs: readonly ScoredPair[], firstPair: ScoredPair | undefined): ScoredPair[] {
    return sortDescending(pairs, (pair) => Number(pair === firstPair));
}

/**
 * Takes the first three of `candidates`, which are ordered by descending score. `situation` and the league values can change
 * which call is first, and the hitter's clearest weakness replaces the last call when it would otherwise be left out.
 */
export function selectCalls(
    candidates: readonly ScoredPair[],
    situation: Situation,
    getAimValue: PairLookup | null
): CallSelection {
    const filter = findFirstCallFilter(situation, candidates);
    const allowedPair = (filter && candidates.find(filter.isAllowed)) ?? candidates[0];
    const topPairs = moveToFront(candidates, allowedPair).slice(0, CALL_COUNT);
    const allowedTopPairs = filter ? topPairs.filter(filter.isAllowed) : topPairs;
    const firstPair = (getAimValue && findLeadingPair(allowedTopPairs, getAimValue)) ?? allowedPair;
    const situationRule = filter && allowedPair !== candidates[0] ? filter.rule : null;
    const selectedPairs = moveToFront(topPairs, firstPair);
    const weakness = findClearestWeakness(candidates);
    const isLastCallReserved = weakness !== undefined && !selectedPairs.includes(weakness);
    if (isLastCallReserved) selectedPairs[CALL_COUNT - 1] = weakness;
    return {
        selectedPairs,
        firstCallRule: situationRule ?? (firstPair === allowedPair ? null : 'leagueValue'),
        isLastCallReserved,
    };
}
