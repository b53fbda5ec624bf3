import { EMPTY_DATABASE } from '../../../src/domain/database';
import { recommendForScenario, scorePracticeAnswer } from '../../../src/engine';
import { GameBuilder } from '../../builders/GameBuilder';
import { getPair, listCallKeys } from '../../builders/MatchupBuilder';
import { buildPitcher } from '../../builders/records';

type Scenario = Parameters<typeof recommendForScenario>[1];

const SCENARIO: Scenario = {
    balls: 1,
    strikes: 1,
    runners: 0,
    hitterBats: 'R',
    hitterWeakZones: [],
    hitterWeakTypes: [],
    previousPitches: [],
};

function getRecommendations(overrides: Partial<Scenario> = {}) {
    return recommendForScenario(EMPTY_DATABASE, { ...SCENARIO, ...overrides }, null);
}

describe('a scenario', () => {
    test('never gets the generic plan', () => {
        expect(getRecommendations().isGeneric).toBe(false);
    });

    test.each<[Partial<Scenario>, object]>([
        [
            { hitterWeakTypes: ['CB'], hitterWeakZones: [7] },
            { type: 'CB', zone: 7, reason: 'Hitter is weak on curveballs and in this spot' },
        ],
        [{ hitterWeakTypes: ['CH'] }, { type: 'CH', reason: 'Hitter struggles with change-ups' }],
        [{ hitterWeakZones: [1] }, { zone: 1, reason: 'Hitter’s weak spot: high-in' }],
        [
            { hitterWeakTypes: ['KN'], hitterWeakZones: [1] },
            { zone: 1, reason: 'Hitter’s weak spot: high-in' },
        ],
    ])('with profile %j is attacked first there, and quotes no sample', (profile, expectedCall) => {
        expect(getRecommendations(profile).calls[0]).toMatchObject(expectedCall);
    });

    test('penalises its previous pitches', () => {
        const [firstCall] = getRecommendations().calls;
        expect(listCallKeys(getRecommendations({ previousPitches: [firstCall] }))[0]).toBe(listCallKeys(getRecommendations())[1]);
    });

    test("uses the chosen pitcher's arsenal and record", () => {
        const pitcher = buildPitcher({ arsenal: ['FB4', 'KN'] });
        const { database } = new GameBuilder({ pitcher }).recordPitches('ball', 'foul');
        const recommendations = recommendForScenario(database, SCENARIO, pitcher);
        expect(new Set(recommendations.pairs.map(({ type }) => type))).toEqual(new Set(['FB4', 'KN']));
        expect(getPair(recommendations, 'FB4/2').terms.strike.overallSample).toEqual({ count: 1, total: 2 });
    });
});

describe('an answer', () => {
    const recommendations = getRecommendations({ hitterWeakTypes: ['SL'], hitterWeakZones: [9, 13] });
    const getFitRatio = (callKey: string) => getPair(recommendations, callKey).score / recommendations.calls[0].score;
    const scoreAnswer = (callKey: string) => scorePracticeAnswer(recommendations, getPair(recommendations, callKey)).score;

    test('scores 100 for the first call and 70 for the second or third', () => {
        expect(recommendations.calls.map((call) => scorePracticeAnswer(recommendations, call))).toMatchObject([
            { score: 100, callIndex: 0 },
            { score: 70, callIndex: 1 },
            { score: 70, callIndex: 2 },
        ]);
    });

    test('otherwise scores 40 times its share of the top score, halved in an excluded zone', () => {
        expect(scoreAnswer('CH/1')).toBe(Math.round(40 * getFitRatio('CH/1')));
        expect(scoreAnswer('FB4/5')).toBe(Math.round(20 * getFitRatio('FB4/5')));
    });

    test('is limited to the top score before it is halved', () => {
        expect(getFitRatio('SL/13')).toBeGreaterThan(1);
        expect(scoreAnswer('SL/13')).toBe(20);
    });

    test('scores 0 for a negative fit or a type outside the arsenal', () => {
        const pairs = recommendations.pairs.map((pair) => ({ ...pair, score: -0.05 }));
        expect(scorePracticeAnswer({ ...recommendations, pairs }, { type: 'CH', zone: 1 }).score).toBe(0);
        expect(scorePracticeAnswer(recommendations, { type: 'KN', zone: 9 })).toEqual({ score: 0, callIndex: null, pair: null });
    });
});
