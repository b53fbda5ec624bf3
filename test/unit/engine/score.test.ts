import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import { LEAGUE_AVERAGES } from '../../../src/engine/leagueAverages.generated';
import { formatCallKey, getPair, listCallKeys, MatchupBuilder, parseCount } from '../../builders/MatchupBuilder';

test('a score equals the formula computed by hand', () => {
    const league = cloneDeep(LEAGUE_AVERAGES);
    set(league, 'whiffOrWeakRates.twoStrikes.same.SL[12]', 0.2);
    set(league, 'strikeRates.overall.SL', 0.6);
    set(league, 'strikeRates.twoStrikes.SL', 0.5);
    const slider = { type: 'SL', zone: 13 } as const;
    const recommendations = new MatchupBuilder()
        .addHitterPitches(2, { ...slider, result: 'swingingStrike' })
        .addHitterPitches(1, { ...slider, result: 'inPlay', outcome: 'out' })
        .addHitterPitches(2, { ...slider, result: 'ball' })
        .addPitcherPitches(4, { type: 'SL', ...parseCount('0-2') })
        .addPitcherPitches(1, { type: 'SL', ...parseCount('2-2'), result: 'ball' })
        .addPitcherPitches(7, { type: 'SL' })
        .addPitcherPitches(3, { type: 'SL', result: 'ball' })
        .addBullpenPitches(3, { intendedZone: 13, zone: 13 })
        .addBullpenPitches(2, { intendedZone: 11, zone: 3 })
        .getRecommendations(parseCount('1-2'), league);
    const { terms, score } = getPair(recommendations, 'SL/13');

    // (3 + 5 × 0.2) / (5 + 5)
    expect(terms.hitter.value).toBeCloseTo(0.4, 12);
    // All counts: (11 + 5 × 0.6) / (15 + 5) = 0.7. Prior: 0.5 + 0.7 − 0.6 = 0.6. Bucket: (4 + 5 × 0.6) / (5 + 5).
    expect(terms.strike.value).toBeCloseTo(0.7, 12);
    // Outer zones: (3 + 5 × 0.64) / (5 + 5) = 0.62. Zone 13: (3 + 5 × 0.62) / (3 + 5).
    expect(terms.command.value).toBeCloseTo(0.7625, 12);
    // 0.4 × 0.4 + 0.35 × 0.7 + 0.25 × 0.7625
    expect(score).toBeCloseTo(0.595625, 12);
});

test.each([
    ['R', 'same'],
    ['L', 'opposite'],
] as const)('without samples, each term against a %s hitter is the league rate for the %s hand', (batterSide, platoon) => {
    const recommendations = new MatchupBuilder({ batterSide }).addBullpenPitches(3).getRecommendations(parseCount('1-0'));
    const { terms } = getPair(recommendations, 'CH/8');
    expect(terms.hitter.value).toBeCloseTo(LEAGUE_AVERAGES.whiffOrWeakRates.behind[platoon].CH[7]!, 12);
    expect(terms.strike.value).toBeCloseTo(LEAGUE_AVERAGES.strikeRates.behind.CH, 12);
    expect(terms.command.value).toBeCloseTo(0.12, 12);
    expect(getPair(recommendations, 'CH/12').terms.command.value).toBeCloseTo(0.64, 12);
});

test.each([
    ['inPlay', 'out', null, 1],
    ['inPlay', '1B', 'weak', 1],
    ['inPlay', 'out', 'hard', 0],
    ['inPlay', '1B', null, 0],
    ['foul', 'out', 'weak', 0],
] as const)('result %s with outcome %s and contact %s counts %d for the hitter term', (result, outcome, contactQuality, count) => {
    const builder = new MatchupBuilder().addBullpenPitches(3).addHitterPitches(1, { result, outcome, contactQuality });
    expect(getPair(builder.getRecommendations(), 'FB4/5').terms.hitter.sample).toMatchObject({ count, total: 1 });
});

test('a pitch whose location was not seen counts only for the strike rate', () => {
    const pitch = { zone: null, intendedZone: 5, result: 'swingingStrike' } as const;
    const recommendations = new MatchupBuilder().addPitcherPitches(4, pitch).addHitterPitches(4, pitch).getRecommendations();
    const { hitter, strike, command } = getPair(recommendations, 'FB4/5').terms;
    expect([hitter.sample.total, strike.sample.total, command.sample.total]).toEqual([0, 4, 0]);
});

describe.each([
    ['with history', new MatchupBuilder().addPitcherPitches(12), false],
    ['in the generic plan', new MatchupBuilder(), true],
])('the repeat penalty %s', (_title, builder, isGeneric) => {
    const count = parseCount('2-0');
    const baseline = builder.getRecommendations(count);
    const middleFastball = { type: 'FB4', zone: 5 } as const;

    test('takes exactly 0.2 from the last two pitches and nothing from any other pair', () => {
        const previousPitches = [{ type: 'CH', zone: 8 }, middleFastball, { type: 'SL', zone: 13 }] as const;
        const recommendations = builder.getRecommendations({ ...count, previousPitches });
        expect(recommendations.isGeneric).toBe(isGeneric);
        for (const pair of recommendations.pairs) {
            const key = formatCallKey(pair);
            expect(getPair(baseline, key).score - pair.score).toBeCloseTo(['FB4/5', 'SL/13'].includes(key) ? 0.2 : 0, 12);
        }
    });

    test('is taken once for two equal pitches, and removes the first call (acceptance check 8)', () => {
        const recommendations = builder.getRecommendations({ ...count, previousPitches: [middleFastball, middleFastball] });
        expect(listCallKeys(baseline)[0]).toBe('FB4/5');
        expect(baseline.calls[0].score - getPair(recommendations, 'FB4/5').score).toBeCloseTo(0.2, 12);
        expect(listCallKeys(recommendations)).not.toContain('FB4/5');
    });
});
