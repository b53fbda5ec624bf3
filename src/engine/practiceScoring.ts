import type { Database } from '../domain/database';
import type { PitchCall, Pitcher, PracticeScenario } from '../domain/model';
import { listRecommendableTypes } from '../domain/pitches';
import { resolveBatterSide } from '../domain/players';
import { createAimValueLookup, getPlatoon } from './league';
import { LEAGUE_AVERAGES } from './leagueAverages.generated';
import { DEFAULT_PITCHER, getMatchup } from './matchups';
import { buildRecommendationSet } from './recommend';
import { createProfileTally, type HitterProfile } from './scenarioEvidence';
import type { RecommendationSet, ScoredPair } from './types';

const FIRST_CALL_POINTS = 100;
const OTHER_CALL_POINTS = 70;
const MAX_FIT_POINTS = 40;

export interface PracticeResult {
    /** A whole number from 0 to 100. */
    readonly score: number;
    /** The index of the answer among the three calls, or null. */
    readonly callIndex: number | null;
    /** The answer's terms and excluding rule. Null for a type that the engine did not score. */
    readonly pair: ScoredPair | null;
}

/** Recommends for `scenario` with the record of `pitcher`, or with `DEFAULT_PITCHER`. The result is never the generic plan. */
export function recommendForScenario(
    database: Database,
    scenario: HitterProfile & Pick<PracticeScenario, 'balls' | 'strikes' | 'runners' | 'hitterBats' | 'previousPitches'>,
    pitcher: Pitcher | null
): RecommendationSet {
    const { throws, arsenal } = pitcher ?? DEFAULT_PITCHER;
    const batterSide = resolveBatterSide(scenario.hitterBats, throws);
    const getAimValue = createAimValueLookup(LEAGUE_AVERAGES, { ...scenario, platoon: getPlatoon(throws, batterSide) });
    const hitterTallies = [createProfileTally(scenario, listRecommendableTypes(arsenal), batterSide, getAimValue)];
    const matchup = { ...getMatchup(database, pitcher, null), batterSide, hitterTallies };
    return buildRecommendationSet(matchup, scenario, 'profile', LEAGUE_AVERAGES);
}

/** The fit is the pair's score over the first call's, limited to 0 to 1, and halved when the count excludes the zone. */
function computeFitRatio(pair: ScoredPair | null, topScore: number): number {
    if (!pair || topScore <= 0) return 0;
    const ratio = Math.min(1, Math.max(0, pair.score / topScore));
    return pair.excludedBy === null ? ratio : ratio / 2;
}

export function scorePracticeAnswer({ calls, pairs }: RecommendationSet, answer: PitchCall): PracticeResult {
    const matchesAnswer = ({ type, zone }: PitchCall): boolean => type === answer.type && zone === answer.zone;
    const pair = pairs.find(matchesAnswer) ?? null;
    const callIndex = calls.findIndex(matchesAnswer);
    if (callIndex >= 0) return { score: callIndex === 0 ? FIRST_CALL_POINTS : OTHER_CALL_POINTS, callIndex, pair };
    return { score: Math.round(MAX_FIT_POINTS * computeFitRatio(pair, calls[0].score)), callIndex: null, pair };
}
