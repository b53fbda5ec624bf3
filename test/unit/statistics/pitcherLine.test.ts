import { createOutingTable } from '../../../src/domain/database';
import { getGameReplay } from '../../../src/domain/game';
import { removeHitter } from '../../../src/domain/playerRemoval';
import { computePerInning, computePitcherLine, formatInningsPitched, splitByInning } from '../../../src/domain/statistics';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildPitcher, createTestContext } from '../../builders/records';

function computeLine(builder: GameBuilder, pitcherId = builder.pitcher.id) {
    return computePitcherLine(builder.replay.steps, pitcherId);
}

test('the line counts hits, walks, strikeouts, hit batters and batters faced, but not the open appearance', () => {
    const builder = new GameBuilder()
        .recordPitches('ball', 'ball', 'ball', 'ball', 'hitByPitch', 'foul', 'foul', 'swingingStrike')
        .recordPlays('2B', 'ROE', 'HR')
        .recordPitch('ball');
    expect(computeLine(builder)).toEqual({
        pitchCount: 12,
        outCount: 1,
        completedCount: 6,
        hitCount: 2,
        walkCount: 1,
        strikeoutCount: 1,
        hitByPitchCount: 1,
    });
});

test('a double play and an out on the bases count toward innings pitched', () => {
    const builder = new GameBuilder().recordPlays('1B', 'doublePlay', '1B').recordPitch('ball');
    builder.runCommand({ kind: 'moveRunners', cause: 'caughtStealing', effect: { outsOnPlay: 1, runsOnPlay: 0, runnersAfter: 0 } });
    expect(computeLine(builder)).toMatchObject({ outCount: 3, completedCount: 3 });
});

test('a walk after a change at 2-0 goes to the starter, and each pitch to its thrower', () => {
    const reliever = buildPitcher();
    const builder = new GameBuilder().recordPitches('ball', 'ball').changePitcher(reliever).recordPitches('foul', 'ball', 'ball');
    builder.recordPlays('out');
    expect(computeLine(builder)).toMatchObject({ pitchCount: 2, walkCount: 1, completedCount: 1, outCount: 0 });
    expect(computeLine(builder, reliever.id)).toMatchObject({ pitchCount: 4, walkCount: 0, completedCount: 1, outCount: 1 });
});

test('pitches and outs against a deleted hitter stay in the total and in their inning', () => {
    const builder = new GameBuilder().recordPlays('out', 'out', 'out').recordPitches('ball', 'foul').recordPlays('out');
    for (const { id } of builder.lineup.slice(2, 4)) builder.applyChanges(removeHitter(builder.database, id, createTestContext()));
    expect(builder.log.pitches).toHaveLength(2);
    expect(computeLine(builder)).toMatchObject({ pitchCount: 6, outCount: 4 });
    expect(splitByInning(builder.replay.steps, builder.pitcher.id)).toMatchObject([
        { inning: 1, pitchCount: 3 },
        { inning: 2, pitchCount: 3 },
    ]);
});

test('a game with no events and no stored play effects gives the same line', () => {
    const builder = new GameBuilder()
        .recordPlays('out', '1B', 'out', 'out')
        .recordPitches('foul', 'foul', 'calledStrike')
        .endGame();
    const plateAppearances = builder.log.plateAppearances.map((item) => ({ ...item, outsOnPlay: null, runnersAfter: null }));
    const outings = createOutingTable({ [builder.gameId]: { ...builder.log, plateAppearances, events: [] } });
    expect(computePitcherLine(getGameReplay({ outings }, builder.game).steps, builder.pitcher.id)).toEqual(computeLine(builder));
});

test.each([
    [0, '0.0', null],
    [2, '0.2', 21],
    [3, '1.0', 14],
    [14, '4.2', 3],
])('%i outs print as %s and divide as thirds', (outCount, expectedText, expectedRate) => {
    expect(formatInningsPitched(outCount)).toBe(expectedText);
    expect(computePerInning(14, outCount)).toBe(expectedRate);
});
