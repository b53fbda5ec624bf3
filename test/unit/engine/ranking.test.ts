import { formatCount } from '../../../src/domain/count';
import { formatCallKey, listCallKeys, MatchupBuilder } from '../../builders/MatchupBuilder';
import { checkEngineCases } from './engineCases';

test('there are always three distinct calls from the arsenal, chosen among at least six candidates of every type', async () => {
    await checkEngineCases(300, (recommendations, { arsenal }) => {
        const expectedTypes = arsenal.length > 1 ? arsenal.filter((type) => type !== 'OTHER') : arsenal;
        expect(new Set(listCallKeys(recommendations)).size).toBe(3);
        expect(recommendations.candidates.length).toBeGreaterThanOrEqual(6);
        expect(new Set(recommendations.candidates.map(({ type }) => type))).toEqual(new Set(expectedTypes));
        expect(recommendations.pairs.every(({ score }) => score >= -0.2 && score <= 1)).toBe(true);
    });
});

test('the calls are the highest-scoring candidates in order, apart from a first or last call that a rule selects', async () => {
    await checkEngineCases(300, ({ calls, candidates, firstCallRule, isLastCallReserved }) => {
        const fixedKeys = firstCallRule ? [formatCallKey(calls[0])] : [];
        const rankedKeys = [...candidates].sort((first, second) => second.score - first.score).map(formatCallKey);
        const rankedCallCount = isLastCallReserved ? 2 : 3;
        const expectedKeys = [...new Set([...fixedKeys, ...rankedKeys])].slice(0, rankedCallCount);
        expect(calls.slice(0, rankedCallCount).map(formatCallKey)).toEqual(expectedKeys);
        expect(calls.slice(rankedCallCount).every(({ terms }) => terms.hitter.isWeakness)).toBe(true);
    });
});

test('no record puts a call in a zone that the situation excludes', async () => {
    await checkEngineCases(600, ({ calls }, { count, runners }) => {
        const excludedZones = [
            ...(['0-1', '0-2', '1-2', '2-2'].includes(formatCount(count)) ? [] : [10, 11, 12, 13]),
            ...(count.balls === 3 || formatCount(count) === '2-0' ? [] : [5]),
        ];
        expect(calls.filter(({ zone }) => excludedZones.includes(zone))).toEqual([]);
        expect(runners >= 4 && calls[0].zone >= 12).toBe(false);
    });
});

test('an edge zone at 2-0 leads only once it has beaten the hitter three times', () => {
    const recommendAfterWhiffs = (whiffCount: number) =>
        new MatchupBuilder({ arsenal: ['FB4'] })
            .addPitcherPitches(3)
            .addHitterPitches(whiffCount, { type: 'FB4', zone: 6, result: 'swingingStrike' })
            .getRecommendations({ balls: 2, strikes: 0 });
    expect(recommendAfterWhiffs(2)).toMatchObject({ firstCallRule: 'leagueValue', calls: [{}, { zone: 6 }, {}] });
    expect(recommendAfterWhiffs(3)).toMatchObject({ firstCallRule: null, calls: [{ zone: 6 }, {}, {}] });
});
