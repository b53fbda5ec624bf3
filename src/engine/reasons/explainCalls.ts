import { sortDescending } from '../ranking';
import { TERM_WEIGHTS } from '../scorePairs';
import type { Recommendation, ScoredPair } from '../types';
import { findHitterReason } from './hitterReason';
import { describeZoneRank, listLeagueReasons } from './leagueReasons';
import { findCommandReason, findStrikeReason } from './pitcherReasons';
import type { ReasonContext, ReasonOption } from './reasonOption';

/** The least that a term must add to the score to be named. */
const MIN_SCORE_LIFT = 0.004;

/** Lists what the players' own records say for `pair`, starting with the term that lifts its score most. */
function listPlayerReasons(pair: ScoredPair, context: ReasonContext): (ReasonOption | null)[] {
    const { hitter, strike, command } = pair.terms;
    const termLifts = [
        { lift: TERM_WEIGHTS.hitter * (hitter.value - hitter.leagueRate), findReason: findHitterReason },
        { lift: TERM_WEIGHTS.strike * (strike.value - strike.leagueRate), findReason: findStrikeReason },
        // The pitcher's average command lifts every zone alike, so only the excess over it favours this one.
        { lift: TERM_WEIGHTS.command * (command.value - command.prior), findReason: findCommandReason },
    ].filter(({ lift }) => lift >= MIN_SCORE_LIFT);
    return sortDescending(termLifts, ({ lift }) => lift).map(({ findReason }) => findReason(pair, context));
}

/** Gives each of `selectedPairs` its strongest reason that an earlier call has not used. */
export function explainCalls(selectedPairs: readonly ScoredPair[], context: ReasonContext): Recommendation[] {
    const usedKeys = new Set<string>();
    return selectedPairs.map((pair) => {
        const options = [...listPlayerReasons(pair, context), ...listLeagueReasons(pair, context)];
        const { key, reason, shortReason } =
            options.find((option) => option && !usedKeys.has(option.key)) ?? describeZoneRank(pair, context);
        usedKeys.add(key);
        return { ...pair, reason, shortReason };
    });
}
