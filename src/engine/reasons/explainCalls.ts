import { sortDescending } from '../sorting';
import { TERM_WEIGHTS } from '../scorePairs';
import type { Recommendation, ScoredPair } from '../types';
import { selectCue } from './cues';
import { findHitterReason } from './hitterReason';
import { createDefaultReason, listLeagueReasons } from './leagueReasons';
import { findCommandReason, findStrikeReason } from './pitcherReasons';
import type { ReasonContext, ReasonOption } from './reasonOption';

/** The least that a term must add to the score to be named. */
const MIN_SCORE_LIFT = 0.004;
const REPEAT_SUFFIXES = ['', ' too', ' also'];

/** Lists what the players' own records say for `pair`, starting with the term that lifts its score most. */
function listPlayerReasons(pair: ScoredPair, context: ReasonContext): (ReasonOption | null)[] {
    const { hitter, strike, command } = pair.terms;
    const hitterLift = TERM_WEIGHTS.hitter * (hitter.value - hitter.leagueRate);
    const isOneOfSeveral = hitter.sample.count === 1 && hitter.sample.total > 1;
    const termLifts = [
        // "1 of 3" is quoted only when no other term lifts the score.
        { lift: isOneOfSeveral ? Math.min(hitterLift, MIN_SCORE_LIFT) : hitterLift, findReason: findHitterReason },
        { lift: TERM_WEIGHTS.strike * (strike.value - strike.leagueRate), findReason: findStrikeReason },
        // The pitcher's average command lifts every zone alike, so only the excess over it favours this one.
        { lift: TERM_WEIGHTS.command * (command.value - command.prior), findReason: findCommandReason },
    ].filter(({ lift }) => lift >= MIN_SCORE_LIFT);
    return sortDescending(termLifts, ({ lift }) => lift).map(({ findReason }) => findReason(pair, context));
}

/** Gives each of `selectedPairs` its strongest reason that does not repeat the point of an earlier call. */
export function explainCalls(selectedPairs: readonly ScoredPair[], context: ReasonContext): Recommendation[] {
    const usedKeys = new Set<string>();
    const earlierReasons: string[] = [];
    const isUnused = (option: ReasonOption | null): boolean => option !== null && !usedKeys.has(option.key);
    return selectedPairs.map((pair) => {
        const cue = selectCue(pair, earlierReasons);
        const option =
            listPlayerReasons(pair, context).find(isUnused) ??
            listLeagueReasons(pair, context, cue).find(isUnused) ??
            createDefaultReason(cue);
        // Two pairs can have equal evidence of their own.
        const repeatCount = earlierReasons.filter((reason) => reason === option.reason).length;
        usedKeys.add(option.key);
        earlierReasons.push(option.reason);
        return { ...pair, reason: option.reason + REPEAT_SUFFIXES[repeatCount], shortReason: option.shortReason };
    });
}
