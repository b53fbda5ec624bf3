import { generateDemoSeason } from '../../../dev/demo/demoSeason';
import { getLiveRecommendations, getMatchup, recommendPitches, FIRST_PITCH_SITUATION } from '../../../src/engine';
import { getHitterHistory, getPitcherHistory } from '../../../src/engine/history';
import { BullpenBuilder } from '../../builders/BullpenBuilder';
import { GameBuilder } from '../../builders/GameBuilder';
import { formatCallKey, getPair } from '../../builders/MatchupBuilder';
import { buildHitter, buildPitcher, TEST_TODAY } from '../../builders/records';

function getRecommendations({ database, game }: GameBuilder) {
    return getLiveRecommendations(database, game)!;
}

function listPenalizedKeys(builder: GameBuilder) {
    return getRecommendations(builder)
        .pairs.filter(({ penalty }) => penalty > 0)
        .map(formatCallKey);
}

test('the generic plan lasts until the third pitch, and returns with undo', () => {
    const builder = new GameBuilder({ lineup: [] });
    expect(getRecommendations(builder).isGeneric).toBe(true);
    expect(getRecommendations(builder.recordPitches('ball', 'foul')).isGeneric).toBe(true);
    expect(getRecommendations(builder.recordPitch('ball')).isGeneric).toBe(false);
    expect(getRecommendations(builder.undoEntry()).isGeneric).toBe(true);
});

test('there is no recommendation without a pitcher', () => {
    const { database, game } = new GameBuilder();
    expect(getLiveRecommendations({ ...database, pitchers: [] }, game)).toBeNull();
});

test('the penalty follows the last two pitches to this hitter across appearances and pitchers, but not across games', () => {
    const builder = new GameBuilder()
        .recordPitch('ball', { type: 'CB', zone: 12 })
        .recordPitch('foul', { type: 'SL', zone: 9 })
        .recordPitch('inPlay', { type: 'CH', zone: 8, play: 'out' });
    expect(listPenalizedKeys(builder)).toEqual([]);
    builder.recordPlays(...Array<'out'>(8).fill('out')).changePitcher(buildPitcher());
    expect(listPenalizedKeys(builder)).toEqual(['SL/9', 'CH/8']);
    const { database, pitcher, lineup } = builder.endGame();
    expect(listPenalizedKeys(new GameBuilder({ database, pitcher, lineup }))).toEqual([]);
});

test('earlier games and the live game each count once, and each pitch belongs to its thrower', () => {
    const firstGame = new GameBuilder().recordPitch('swingingStrike');
    const { database, pitcher, lineup } = firstGame.changePitcher(buildPitcher()).recordPitch('foul').endGame();
    const builder = new GameBuilder({ database, pitcher, lineup }).recordPitch('swingingStrike');
    const { hitter, strike } = getPair(getRecommendations(builder), 'FB4/5').terms;
    expect(hitter.sample).toMatchObject({ count: 2, total: 3 });
    expect(strike.overallSample).toEqual({ count: 2, total: 2 });

    builder
        .applyChanges({ remove: { games: [firstGame.gameId] }, outings: { [firstGame.gameId]: null } })
        .recordPitches('foul', 'foul');
    expect(getPair(getRecommendations(builder), 'FB4/5').terms.hitter.sample).toMatchObject({ count: 1, total: 3 });
});

test('bullpen pitches feed command and no other term', () => {
    const { database, pitcher } = new BullpenBuilder().recordPitches(8, { type: 'FB4', intendedZone: 6, zone: 6 }).endBullpen();
    const { terms } = getPair(getRecommendations(new GameBuilder({ database, pitcher })), 'FB4/6');
    expect(terms.command.sample).toEqual({ count: 8, total: 8 });
    expect([terms.hitter.sample.total, terms.strike.overallSample.total]).toEqual([0, 0]);
});

test('history is tallied once per game, and the cached result equals a fresh one', () => {
    const database = generateDemoSeason({ today: TEST_TODAY, gameCount: 4 });
    const builder = new GameBuilder({ database, pitcher: database.pitchers[0], lineup: database.hitters.slice(0, 9) });
    const listTallies = () => [
        getPitcherHistory(builder.database, builder.pitcher.id, builder.gameId),
        getHitterHistory(builder.database, builder.lineup[0]!.id, builder.gameId),
    ];
    const initialTallies = listTallies();
    builder.recordPitches('ball', 'foul', 'ball').undoEntry();
    listTallies().forEach((tally, index) => expect(tally).toBe(initialTallies[index]));
    expect(getRecommendations(builder)).toEqual(getLiveRecommendations(JSON.parse(JSON.stringify(builder.database)), builder.game));
});

describe('batting sides', () => {
    test('command is physical: inside to a right-hander is away to a left-hander (regression case 1)', () => {
        const bullpen = new BullpenBuilder({ batterSide: 'L' })
            .recordPitches(4, { type: 'FB4', intendedZone: 9, zone: 9 })
            .endBullpen();
        const lineup = [buildHitter({ bats: 'R' }), buildHitter({ bats: 'L' })];
        const builder = new GameBuilder({ database: bullpen.database, pitcher: bullpen.pitcher, lineup });
        const listCommandTotals = () =>
            ['FB4/7', 'FB4/9'].map((key) => getPair(getRecommendations(builder), key).terms.command.sample.total);
        builder.recordPitch('foul', { intendedZone: 7, zone: 7 });
        expect(listCommandTotals()).toEqual([5, 0]);
        builder.recordPlays('out');
        expect(listCommandTotals()).toEqual([0, 5]);
    });

    test('a mirrored outing gives the same recommendations, from either viewpoint (regression case 1)', () => {
        const chartOuting = (side: 'L' | 'R', viewpoint: 'pitcher' | 'catcher') =>
            new GameBuilder({ pitcher: buildPitcher({ throws: side }), lineup: [buildHitter({ bats: side })] })
                .applyChanges({ settings: { viewpoint } })
                .recordPitch('swingingStrike', { type: 'SL', zone: 13, intendedZone: 13 })
                .recordPitch('ball', { zone: 10, intendedZone: 1 })
                .recordPitch('foul', { zone: 4, intendedZone: 4 });
        expect(getRecommendations(chartOuting('L', 'catcher'))).toEqual(getRecommendations(chartOuting('R', 'pitcher')));
    });

    test.each(['R', 'L', 'S'] as const)(
        'a call thrown to a %s hitter is tallied in the zone that was called (regression case 2)',
        (bats) => {
            const builder = new GameBuilder({ lineup: [buildHitter({ bats })] }).recordPitches('foul', 'foul', 'foul');
            const [call] = getRecommendations(builder).calls;
            builder.recordPitch('foul', { type: call.type, zone: call.zone, intendedZone: call.zone });
            expect(getPair(getRecommendations(builder), formatCallKey(call))).toMatchObject({
                penalty: 0.2,
                terms: { hitter: { sample: { total: 1 } }, command: { sample: { count: 1, total: 1 } } },
            });
        }
    );

    test("a switch hitter's record is split by the side from which he batted (regression case 3)", () => {
        const hitter = buildHitter({ bats: 'S' });
        const builder = new GameBuilder({ lineup: [hitter] });
        for (let index = 0; index < 3; index += 1) builder.recordPitch('swingingStrike', { type: 'CH', zone: 9 });
        const countWhiffs = (throws: 'L' | 'R') => {
            const matchup = getMatchup(builder.database, buildPitcher({ throws }), hitter);
            return getPair(recommendPitches(matchup, FIRST_PITCH_SITUATION), 'CH/9').terms.hitter.sample.count;
        };
        expect([countWhiffs('R'), countWhiffs('L')]).toEqual([3, 0]);
    });
});
