import {
    advanceAllRunners,
    advanceRunner,
    balancePlayEffect,
    countRunners,
    isPlayPossible,
    PLAY_LABELS,
    resolvePlay,
    retireRunner,
    type PlayKind,
} from '../../../src/domain/game';
import { GameBuilder } from '../../builders/GameBuilder';

const BASE_OUT_STATES = [0, 1, 2].flatMap((outs) => [0, 1, 2, 3, 4, 5, 6, 7].map((runners) => ({ outs, runners })));
const COMPLETED_PLAY_KINDS = (Object.keys(PLAY_LABELS) as PlayKind[]).filter((kind) => kind !== 'incomplete');

function createGameAt(correction: { outs?: number; runners?: number }) {
    return new GameBuilder().runCommand({ kind: 'correctState', correction });
}

test.each(COMPLETED_PLAY_KINDS)('%s conserves runners, outs and runs in every base-out state (regression case 8)', (play) => {
    const possibleStates = BASE_OUT_STATES.filter((state) => isPlayPossible(play, state));
    expect(possibleStates.length).toBeGreaterThan(0);
    for (const before of possibleStates) {
        const { outsOnPlay, runsOnPlay, runnersAfter } = resolvePlay(play, before);
        expect(countRunners(runnersAfter) + outsOnPlay + runsOnPlay).toBe(countRunners(before.runners) + 1);
        const outs = before.outs + outsOnPlay;
        expect(outs).toBeLessThanOrEqual(3);
        expect(createGameAt(before).runCommand({ kind: 'endAppearance', play }).state).toMatchObject({
            theirRuns: runsOnPlay,
            ...(outs === 3 ? { inning: 2, outs: 0, runners: 0 } : { inning: 1, outs, runners: runnersAfter }),
        });
    }
});

test.each<[PlayKind, number, number, number, number]>([
    ['BB', 0, 0b110, 0b111, 0],
    ['BB', 0, 0b111, 0b111, 1],
    ['1B', 0, 0b110, 0b101, 1],
    ['2B', 0, 0b001, 0b110, 0],
    ['3B', 0, 0b011, 0b100, 2],
    ['HR', 2, 0b111, 0b000, 4],
    ['interference', 0, 0b100, 0b101, 0],
    ['fieldersChoice', 0, 0b010, 0b001, 0],
    ['doublePlay', 0, 0b101, 0b000, 1],
    ['doublePlay', 1, 0b101, 0b100, 0],
    ['sacrificeBunt', 0, 0b011, 0b110, 0],
    ['sacrificeFly', 1, 0b101, 0b001, 1],
])('%s with %i out and runners %i leaves runners %i and scores %i', (play, outs, runners, runnersAfter, runsOnPlay) => {
    expect(resolvePlay(play, { outs, runners })).toMatchObject({ runnersAfter, runsOnPlay });
});

test('an impossible play is rejected', () => {
    expect(() => new GameBuilder().recordPlays('doublePlay')).toThrow('Play "doublePlay" is impossible with outs=0 and runners=0.');
});

test('a hit batter at 1-2 adds one pitch and moves only forced runners (regression case 7)', () => {
    const builder = createGameAt({ runners: 0b101 }).recordPitches('ball', 'foul', 'foul', 'hitByPitch');
    expect(builder.log.pitches.map(({ result }) => result)).toEqual(['ball', 'foul', 'foul', 'ball']);
    expect(builder.log.plateAppearances[0].outcome).toBe('HBP');
    expect(builder.state).toMatchObject({ balls: 0, strikes: 0, runners: 0b111, theirRuns: 0, order: { lineupIndex: 1 } });
});

test('a sacrifice fly with a second runner thrown out is two outs on one play (regression case 10)', () => {
    const builder = createGameAt({ runners: 0b110 }).recordPlays('sacrificeFlyDoublePlay');
    expect(builder.log.plateAppearances).toMatchObject([{ outcome: 'out', outsOnPlay: 2, runsOnPlay: 1, runnersAfter: 0 }]);
    expect(builder.state).toMatchObject({ outs: 2, theirRuns: 1 });
});

test('a dropped third strike stays a strikeout and takes back the third out', () => {
    const builder = createGameAt({ outs: 2, runners: 1 }).recordPitches('foul', 'foul', 'swingingStrike');
    expect(builder.state.inning).toBe(2);
    builder.runCommand({ kind: 'correctPlay', effect: resolvePlay('droppedThirdStrike', { outs: 2, runners: 1 }) });
    expect(builder.state).toMatchObject({ inning: 1, outs: 2, runners: 0b011 });
    expect(builder.log.plateAppearances).toMatchObject([{ outcome: 'K', outsOnPlay: 0 }]);
    expect(isPlayPossible('droppedThirdStrike', { outs: 1, runners: 1 })).toBe(false);
});

test('runner plays move only the runners involved', () => {
    expect(advanceRunner(0b101, 1)).toEqual({ runnersAfter: 0b110, outsOnPlay: 0, runsOnPlay: 0 });
    expect(advanceRunner(0b011, 1)).toEqual({ runnersAfter: 0b110, outsOnPlay: 0, runsOnPlay: 0 });
    expect(advanceRunner(0b101, 3)).toEqual({ runnersAfter: 0b001, outsOnPlay: 0, runsOnPlay: 1 });
    expect(advanceAllRunners(0b101)).toEqual({ runnersAfter: 0b010, outsOnPlay: 0, runsOnPlay: 1 });
    expect(retireRunner(0b011, 2)).toEqual({ runnersAfter: 0b001, outsOnPlay: 1, runsOnPlay: 0 });
    expect(balancePlayEffect(3, { outsOnPlay: 1, runnersAfter: 0b010 }).runsOnPlay).toBe(1);
});
