import { getCountBucket } from '../domain/count';
import { listRecommendableTypes } from '../domain/pitches';
import { createWhiffOrWeakLookup, type LeagueAverages, type LeagueSplit } from './league';
import { findZoneRule } from './situationRules';
import { computeCommandTerms, computeStrikeTerm, createHitterTermLookup } from './terms';
import type { Matchup, ScoredPair, Situation } from './types';

export const TERM_WEIGHTS = { hitter: 0.4, strike: 0.35, command: 0.25 } as const;
export const REPEAT_PENALTY = 0.2;
const PENALIZED_PITCH_COUNT = 2;

/** Scores every recommendable type in every zone, ordered by type and then by zone. */
export function scorePairs(matchup: Matchup, situation: Situation & LeagueSplit, league: LeagueAverages): ScoredPair[] {
    const bucket = getCountBucket(situation);
    const recentPitches = situation.previousPitches.slice(-PENALIZED_PITCH_COUNT);
    const commandTerms = computeCommandTerms(matchup);
    const getHitterTerm = createHitterTermLookup(
        matchup,
        createWhiffOrWeakLookup(league, situation),
        league.overallWhiffOrWeakRate
    );
    return listRecommendableTypes(matchup.pitcher.arsenal).flatMap((type) => {
        const strike = computeStrikeTerm(matchup, type, bucket, league);
        const repeatedZones = recentPitches.filter((pitch) => pitch.type === type).map((pitch) => pitch.zone);
        return commandTerms.map(({ zone, command }) => {
            const hitter = getHitterTerm(type, zone);
            const penalty = repeatedZones.includes(zone) ? REPEAT_PENALTY : 0;
            const score =
                TERM_WEIGHTS.hitter * hitter.value +
                TERM_WEIGHTS.strike * strike.value +
                TERM_WEIGHTS.command * command.value -
                penalty;
            const excludedBy = findZoneRule(zone, situation, hitter.isWeakness);
            return { type, zone, score, terms: { hitter, strike, command }, penalty, excludedBy };
        });
    });
}
