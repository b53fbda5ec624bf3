import { COUNTS, formatCount, type Count } from '../../../src/domain/count';
import { ZONES, type PitchType, type Zone } from '../../../src/domain/model';
import { formatCallKey, listCallKeys, MatchupBuilder, parseCount, TEST_ARSENALS } from '../../builders/MatchupBuilder';

const SIDES = ['R', 'L'] as const;

function isSuitableZone(zone: Zone, count: Count) {
    if (zone >= 10) return ['0-1', '0-2', '1-2', '2-2'].includes(formatCount(count));
    return zone !== 5 || ['2-0', '3-0', '3-1', '3-2'].includes(formatCount(count));
}

function addStrikeRecord(builder: MatchupBuilder, type: PitchType, strikeCount: number, count: Count = parseCount('0-0')) {
    return builder
        .addPitcherPitches(strikeCount, { type, ...count })
        .addPitcherPitches(20 - strikeCount, { type, ...count, result: 'ball' });
}

describe.each(TEST_ARSENALS.map((arsenal) => ({ arsenal })))(
    '5 whiffs in 6 enter the top three in every suitable case for $arsenal',
    ({ arsenal }) => {
        function listMissedCases(addHistory: (builder: MatchupBuilder, weakType: PitchType) => void) {
            const weaknesses = arsenal.flatMap((type) => ZONES.map((zone) => ({ type, zone })));
            return SIDES.flatMap((batterSide) =>
                weaknesses.flatMap((weakness) => {
                    const builder = new MatchupBuilder({ arsenal, batterSide }).addWeakness(weakness);
                    addHistory(builder, weakness.type);
                    return COUNTS.filter((count) => isSuitableZone(weakness.zone, count))
                        .flatMap((count) => [0, 7].map((runners) => ({ ...count, runners })))
                        .filter(
                            (situation) => !listCallKeys(builder.getRecommendations(situation)).includes(formatCallKey(weakness))
                        )
                        .map(
                            (situation) =>
                                `${formatCallKey(weakness)} ${batterSide} ${formatCount(situation)} runners=${situation.runners}`
                        );
                })
            );
        }

        test('when they are the whole record', () => {
            expect(listMissedCases(() => undefined)).toEqual([]);
        });

        test("when the weak type is the pitcher's worst for strikes", () => {
            const missedCases = listMissedCases((builder, weakType) => {
                builder.addHitterPitches(30, { zone: null }).addHitterPitches(10, { zone: null, result: 'swingingStrike' });
                for (const type of arsenal) addStrikeRecord(builder, type, type === weakType ? 10 : 14);
            });
            expect(missedCases).toEqual([]);
        });
    }
);

test.each<{ arsenal: PitchType[] }>([
    { arsenal: ['FB4', 'CB'] },
    { arsenal: ['CB', 'CH'] },
    { arsenal: ['FB2', 'SL', 'CB', 'CH'] },
])('a pitcher with $arsenal who lands 4 of 20 curveballs is not told to throw one first at 3-1', ({ arsenal }) => {
    for (const batterSide of SIDES) {
        for (const recordCount of COUNTS) {
            const builder = addStrikeRecord(new MatchupBuilder({ arsenal, batterSide }), 'CB', 4, recordCount);
            expect(builder.getRecommendations(parseCount('3-1')).calls[0].type).not.toBe('CB');
            builder.addHitterPitches(20, { type: 'CB', zone: 8, result: 'swingingStrike' });
            expect(builder.getRecommendations(parseCount('3-1')).calls[0].type).not.toBe('CB');
        }
    }
});

test.each(['FB4', 'SL', 'CB', 'CH'] as const)('the first pitch is a %s when the pitcher lands that type best', (bestType) => {
    const builder = new MatchupBuilder();
    for (const type of builder.matchup.pitcher.arsenal) addStrikeRecord(builder, type, type === bestType ? 16 : 11);
    expect(builder.getRecommendations().calls[0].type).toBe(bestType);
});

test.each([6, 8, 9] as const)('the first pitch goes to zone %d when the pitcher commands that zone best', (bestZone) => {
    const builder = new MatchupBuilder();
    for (const zone of [2, 6, 8, 9] as const)
        builder.addBullpenPitches(10, { intendedZone: zone, zone: zone === bestZone ? zone : 13 });
    expect(builder.getRecommendations().calls[0]).toMatchObject({
        zone: bestZone,
        reason: 'Pitcher can locate: 10 of 10 on target there',
    });
});
