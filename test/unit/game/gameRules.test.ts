import { getCountBucket } from '../../../src/domain/count';
import { getAllOutingLogs } from '../../../src/domain/database';
import { countGamePitches, findActiveGame, getCurrentHitterId, removeGame, retireRunner } from '../../../src/domain/game';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildPitcher } from '../../builders/records';

const COUNTS = [0, 1, 2, 3].flatMap((balls) => [0, 1, 2].map((strikes) => ({ balls, strikes })));

test('every count has its bucket', () => {
    expect(COUNTS.map(getCountBucket).join(' ')).toBe(
        'firstPitch ahead twoStrikes behind even twoStrikes behind behind twoStrikes threeBalls threeBalls full'
    );
});

test('a foul adds no third strike, and each pitch stores the count before it', () => {
    const builder = new GameBuilder().recordPitches('calledStrike', 'foul', 'foul', 'foul');
    expect(builder.state).toMatchObject({ balls: 0, strikes: 2 });
    expect(builder.log.pitches.map(({ seq, strikes }) => `${seq}:${strikes}`)).toEqual(['1:0', '2:1', '3:2', '4:2']);
});

test('invalid pitches are rejected, and OTHER is always allowed', () => {
    const builder = new GameBuilder();
    expect(() => builder.recordPitch('inPlay')).toThrow('PitchCommand.play is required');
    expect(() => builder.recordPitch('ball', { type: 'KN' })).toThrow('"KN" is not in arsenal');
    expect(() => builder.recordPitch('ball', { velocity: 111 })).toThrow('30 to 110');
    expect(builder.recordPitch('ball', { type: 'OTHER', zone: null }).log.pitches).toHaveLength(1);
});

test('after a third out on the bases the same hitter leads off at 0-0 (regression case 9)', () => {
    const builder = new GameBuilder().recordPlays('out', 'out', '1B').recordPitches('ball', 'foul', 'foul');
    builder.runCommand({ kind: 'moveRunners', cause: 'caughtStealing', effect: retireRunner(1, 1) });
    expect(builder.state).toMatchObject({ inning: 2, outs: 0, balls: 0, strikes: 0, recordedOutCount: 3 });
    expect(getCurrentHitterId(builder.state.order)).toBe(builder.lineup[3].id);
    expect(builder.recordPlays('HR').log.plateAppearances.slice(3)).toMatchObject([
        { hitterId: builder.lineup[3].id, inning: 1, outcome: 'incomplete' },
        { hitterId: builder.lineup[3].id, inning: 2, outcome: 'HR' },
    ]);
    expect(builder.log.pitches).toHaveLength(7);
});

test('each pitch belongs to its thrower after a change in mid-count (regression case 11)', () => {
    const reliever = buildPitcher();
    const builder = new GameBuilder().recordPitch('ball').changePitcher(reliever);
    expect(countGamePitches(builder.replay.steps, reliever.id)).toBe(0);
    builder.recordPitches(...Array(23).fill('foul'));
    expect([builder.pitcher, reliever].map(({ id }) => countGamePitches(builder.replay.steps, id))).toEqual([1, 23]);
});

test.each(COUNTS)('a change at $balls-$strikes charges the walk by the scoring rule and a hit to the reliever', (count) => {
    const reliever = buildPitcher();
    const createGame = () =>
        new GameBuilder().recordPitch('foul').runCommand({ kind: 'correctState', correction: count }).changePitcher(reliever);
    const walkGame = createGame().recordPitches(...Array(4 - count.balls).fill('ball'));
    const isChargedToStarter = ['2-0', '2-1', '3-0', '3-1', '3-2'].includes(`${count.balls}-${count.strikes}`);
    expect(walkGame.log.plateAppearances).toMatchObject([
        { outcome: 'BB', pitcherId: isChargedToStarter ? walkGame.pitcher.id : reliever.id },
    ]);
    expect(createGame().recordPlays('1B').log.plateAppearances).toMatchObject([{ pitcherId: reliever.id }]);
});

test('intentional walks, automatic calls and a 1-1 start add no pitch', () => {
    const builder = new GameBuilder()
        .runCommand({ kind: 'setStartingCount', count: { balls: 1, strikes: 1 } })
        .runCommand({ kind: 'endAppearance', play: 'BB' })
        .runCommand({ kind: 'automaticCall', call: 'calledStrike' })
        .runCommand({ kind: 'automaticCall', call: 'calledStrike' })
        .runCommand({ kind: 'automaticCall', call: 'ball' });
    expect(builder.log.pitches).toEqual([]);
    expect(builder.log.plateAppearances.map(({ outcome }) => outcome)).toEqual(['BB', 'K', 'incomplete']);
    expect(builder.state).toMatchObject({ balls: 2, strikes: 1, outs: 1, runners: 1 });
});

test('an inning can end at any time without adding outs, and the inning stops at 15', () => {
    const builder = new GameBuilder().recordPlays('HR', '1B').runCommand({ kind: 'endInning' });
    expect(builder.state).toMatchObject({ inning: 2, runners: 0, theirRuns: 1, recordedOutCount: 0 });
    expect(
        builder.runCommand({ kind: 'correctState', correction: { inning: 15 } }).runCommand({ kind: 'endInning' }).state.inning
    ).toBe(15);
});

test('pitches after a resumption belong to the new date', () => {
    const builder = new GameBuilder().recordPitch('ball').runCommand({ kind: 'resume', date: '2027-01-09' }).recordPitch('ball');
    expect(builder.replay.steps.filter(({ appearance }) => appearance).map(({ before }) => before.date)).toEqual([
        '2027-01-07',
        '2027-01-09',
    ]);
});

test('a new game finishes the active one at its current score', () => {
    const first = new GameBuilder().recordPlays('1B', 'HR');
    const second = new GameBuilder({ database: first.database });
    expect(findActiveGame(second.database.games)?.id).toBe(second.gameId);
    expect(second.database.games[0]).toMatchObject({ status: 'final', ourRuns: 0, theirRuns: 2 });
});

test('deleting a game removes its log', () => {
    const builder = new GameBuilder().recordPlays('1B');
    const { database } = builder.applyChanges(removeGame(builder.database, builder.gameId));
    expect([database.games, getAllOutingLogs(database.outings)]).toEqual([[], {}]);
});
