import type { Recommendation, ScoredPair } from '../types';
import { listLeagueOptions } from './leagueReasons';
import { listPlayerOptions } from './playerReasons';
import type { ReasonContext } from './reasonOption';

/** Gives each of `selectedPairs` its strongest reason that an earlier call has not used. */
export function explainCalls(selectedPairs: readonly ScoredPair[], context: ReasonContext): Recommendation[] {
    const usedKeys = new Set<string>();
    return selectedPairs.map((pair) => {
        const leagueOptions = listLeagueOptions(pair, context);
        const options = [...listPlayerOptions(pair, context), ...leagueOptions];
        const { key, reason, shortReason } = options.find((option) => !usedKeys.has(option.key)) ?? leagueOptions[0];
        usedKeys.add(key);
        return { ...pair, reason, shortReason };
    });
}
