import { advanceCount, getCountOutcome, type Count } from '../domain/count';
import type { PitchResult } from '../domain/model';
import { FIRST_PITCH_SITUATION, recommendPitches } from './recommend';
import type { Matchup, Recommendation, RecommendationSet } from './types';

/** One pitch of a plan, with the plans that follow it. */
export interface SequencePlan {
    readonly count: Count;
    /** The first of `recommendations.calls`. */
    readonly call: Recommendation;
    readonly recommendations: RecommendationSet;
    /** Null when a strike is strike three. */
    readonly afterStrike: SequencePlan | null;
    /** Null when a ball is ball four. */
    readonly afterBall: SequencePlan | null;
}

/** Runs the engine along every path of balls and strikes from `situation`. Each call on a path counts as thrown. */
export function buildSequencePlan(matchup: Matchup, situation = FIRST_PITCH_SITUATION): SequencePlan {
    const recommendations = recommendPitches(matchup, situation);
    const [call] = recommendations.calls;
    const buildNextPlan = (result: PitchResult): SequencePlan | null => {
        const count = advanceCount(situation, result);
        if (getCountOutcome(count)) return null;
        return buildSequencePlan(matchup, { ...situation, ...count, previousPitches: [...situation.previousPitches, call] });
    };
    return {
        count: recommendations.count,
        call,
        recommendations,
        afterStrike: buildNextPlan('calledStrike'),
        afterBall: buildNextPlan('ball'),
    };
}
