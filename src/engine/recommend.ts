import { formatCount } from '../domain/count';
import { selectCandidates } from './candidates';
import { createAimValueLookup, getPlatoon, type LeagueAverages } from './league';
import { LEAGUE_AVERAGES } from './leagueAverages.generated';
import { sortDescending } from './sorting';
import { rankTargets } from './rankTargets';
import { explainCalls } from './reasons/explainCalls';
import { scorePairs } from './scorePairs';
import { selectCalls } from './selectCalls';
import type { EvidenceSource, Matchup, RecommendationSet, Situation } from './types';

const MIN_LOGGED_PITCH_COUNT = 3;

export const FIRST_PITCH_SITUATION: Situation = { balls: 0, strikes: 0, runners: 0, previousPitches: [] };

/** Counts the pitcher's and the hitter's pitches together. A pitch between the two counts once. */
function countLoggedPitches({ pitcher, pitcherTallies, hitterTallies }: Matchup): number {
    let pitchCount = 0;
    for (const tally of pitcherTallies) pitchCount += tally.pitchCount;
    for (const tally of hitterTallies) pitchCount += tally.pitchCount - (tally.pitchCountsByPitcherId.get(pitcher.id) ?? 0);
    return pitchCount;
}

/** Scores, selects, orders and explains the calls. With `evidenceSource` "none", the league figures ignore the platoon. */
export function buildRecommendationSet(
    matchup: Matchup,
    situation: Situation,
    evidenceSource: EvidenceSource,
    league: LeagueAverages
): RecommendationSet {
    const isGeneric = evidenceSource === 'none';
    const split = { ...situation, platoon: isGeneric ? null : getPlatoon(matchup.pitcher.throws, matchup.batterSide) };
    const pairs = scorePairs(matchup, split, league);
    const getAimValue = createAimValueLookup(league, split);
    const candidates = sortDescending(
        selectCandidates(rankTargets(pairs, getAimValue), situation, isGeneric),
        ({ score }) => score
    );
    // The generic plan leads with a chase zone at two strikes, whatever its league value.
    const { selectedPairs, ...appliedRules } = selectCalls(candidates, situation, isGeneric ? null : getAimValue);
    const count = { balls: situation.balls, strikes: situation.strikes };
    const [firstCall, ...otherCalls] = explainCalls(selectedPairs, { count, evidenceSource, pairs, getAimValue });
    if (!firstCall) throw new Error(`No candidate exists at count ${formatCount(count)}.`);
    return { isGeneric, evidenceSource, count, calls: [firstCall, ...otherCalls], candidates, pairs, ...appliedRules };
}

/** Returns the three calls for `situation`, or the generic plan when fewer than `MIN_LOGGED_PITCH_COUNT` pitches are logged. */
export function recommendPitches(matchup: Matchup, situation: Situation, league = LEAGUE_AVERAGES): RecommendationSet {
    return countLoggedPitches(matchup) < MIN_LOGGED_PITCH_COUNT
        ? buildRecommendationSet({ ...matchup, pitcherTallies: [], hitterTallies: [] }, situation, 'none', league)
        : buildRecommendationSet(matchup, situation, 'pitches', league);
}
