import type { PitchCall } from '../../../src/domain/model';
import { buildSequencePlan, type SequencePlan } from '../../../src/engine';
import { MatchupBuilder } from '../../builders/MatchupBuilder';

test("each step of a plan is the engine's first call after the pitches on its path, until strike three or ball four", () => {
    const builder = new MatchupBuilder().addWeakness({ type: 'SL', zone: 13 });

    function checkStep(plan: SequencePlan | null, balls: number, strikes: number, previousPitches: PitchCall[]) {
        expect(plan === null).toBe(balls === 4 || strikes === 3);
        if (!plan) return;
        expect(plan.count).toEqual({ balls, strikes });
        expect(plan.call).toEqual(builder.getRecommendations({ balls, strikes, previousPitches }).calls[0]);
        expect(plan.call.penalty).toBe(0);
        checkStep(plan.afterStrike, balls, strikes + 1, [...previousPitches, plan.call]);
        checkStep(plan.afterBall, balls + 1, strikes, [...previousPitches, plan.call]);
    }

    checkStep(buildSequencePlan(builder.matchup), 0, 0, []);
});
