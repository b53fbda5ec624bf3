import { COUNTS } from '../../../src/domain/count';
import { PITCH_TYPES } from '../../../src/domain/model';
import { isChaseZone } from '../../../src/domain/zones';
import { listCallKeys, MatchupBuilder, parseCount, TEST_ARSENALS } from '../../builders/MatchupBuilder';

describe('the generic plan', () => {
    test.each([
        [0, 0, true],
        [2, 0, true],
        [1, 1, true],
        [2, 1, false],
        [3, 0, false],
        [0, 3, false],
    ])('with %d pitches by the pitcher and %d to the hitter, isGeneric is %s', (pitcherCount, hitterCount, isGeneric) => {
        const builder = new MatchupBuilder().addPitcherPitches(pitcherCount).addHitterPitches(hitterCount);
        expect(builder.getRecommendations().isGeneric).toBe(isGeneric);
    });

    test('ignores the batting side and the logged pitches', () => {
        const builder = new MatchupBuilder({ batterSide: 'L' }).addHitterPitches(2, {
            type: 'CB',
            zone: 8,
            result: 'swingingStrike',
        });
        for (const count of COUNTS)
            expect(builder.getRecommendations(count).calls).toEqual(new MatchupBuilder().getRecommendations(count).calls);
    });

    test.each([...TEST_ARSENALS, ...PITCH_TYPES.map((type) => [type])].map((arsenal) => ({ arsenal })))(
        'calls strikes early and a chase zone with two strikes for $arsenal',
        ({ arsenal }) => {
            for (const count of COUNTS) {
                const chaseFlags = new MatchupBuilder({ arsenal })
                    .getRecommendations(count)
                    .calls.map(({ zone }) => isChaseZone(zone));
                const expectedIndex = count.strikes === 2 && count.balls < 3 ? 0 : -1;
                expect({ count, chaseIndex: chaseFlags.indexOf(true) }).toEqual({ count, chaseIndex: expectedIndex });
            }
        }
    );
});

describe('at 3-0', () => {
    const count = parseCount('3-0');

    test('the first call is a fastball by default, even against a weakness', () => {
        const recommendations = new MatchupBuilder()
            .addWeakness({ type: 'CB', zone: 8 })
            .addPitcherPitches(3, { type: 'CB' })
            .getRecommendations(count);
        expect(listCallKeys(recommendations).slice(0, 2)).toEqual(['FB4/5', 'CB/8']);
        expect(recommendations.firstCallRule).toBe('bestStrikeType');
    });

    test('the first call is the type that the pitcher throws for strikes most often', () => {
        const builder = new MatchupBuilder()
            .addPitcherPitches(10)
            .addPitcherPitches(10, { result: 'ball' })
            .addPitcherPitches(16, { type: 'CH' })
            .addPitcherPitches(4, { type: 'CH', result: 'ball' });
        expect(builder.getRecommendations(count).calls[0].type).toBe('CH');
    });

    test('a lead of one strike in a small sample does not displace the fastball', () => {
        const builder = new MatchupBuilder()
            .addPitcherPitches(60)
            .addPitcherPitches(40, { result: 'ball' })
            .addPitcherPitches(8, { type: 'CH' })
            .addPitcherPitches(4, { type: 'CH', result: 'ball' });
        expect(builder.getRecommendations(count).calls[0].type).toBe('FB4');
    });
});

test("at 0-1 a chase zone needs the hitter's own record", () => {
    const builder = new MatchupBuilder().addPitcherPitches(10);
    expect(builder.getRecommendations(parseCount('0-1')).calls.filter(({ zone }) => isChaseZone(zone))).toEqual([]);
    builder.addWeakness({ type: 'SL', zone: 13 });
    expect(listCallKeys(builder.getRecommendations(parseCount('0-1')))[0]).toBe('SL/13');
});

test.each(['0-0', '1-0', '1-1', '2-0', '2-1', '3-0', '3-1', '3-2'])(
    'at %s a weakness in a chase zone is not called',
    (countText) => {
        const builder = new MatchupBuilder().addWeakness({ type: 'SL', zone: 13 });
        expect(listCallKeys(builder.getRecommendations(parseCount(countText)))).not.toContain('SL/13');
    }
);

test('a runner on third moves a pitch that could bounce from first to second', () => {
    const builder = new MatchupBuilder().addWeakness({ type: 'CB', zone: 13 });
    expect(listCallKeys(builder.getRecommendations({ ...parseCount('0-2'), runners: 3 }))[0]).toBe('CB/13');
    const recommendations = builder.getRecommendations({ ...parseCount('0-2'), runners: 4 });
    expect(listCallKeys(recommendations)[1]).toBe('CB/13');
    expect(recommendations.firstCallRule).toBe('noBounce');
});

test.each(['R', 'L'] as const)('league averages alone never call a slow pitch high to a %s hitter', (batterSide) => {
    const builder = new MatchupBuilder({ batterSide }).addBullpenPitches(3);
    const candidates = COUNTS.flatMap((count) => builder.getRecommendations(count).candidates);
    expect(candidates.filter(({ type, zone }) => type !== 'FB4' && [1, 2, 3, 10, 11].includes(zone))).toEqual([]);
});

test('the order and repeats of the arsenal do not change the calls', () => {
    const first = new MatchupBuilder({ arsenal: ['FB4', 'SL', 'CH'] });
    const second = new MatchupBuilder({ arsenal: ['CH', 'OTHER', 'SL', 'CH', 'FB4'] });
    for (const count of COUNTS) expect(second.getRecommendations(count).calls).toEqual(first.getRecommendations(count).calls);
});
