import { addHours } from 'date-fns/addHours';
import { finalizeGame, getGameScore } from '../../../src/domain/game';
import { isResumePending, reactivateGame } from '../../../src/domain/gameEditing';
import { getRestStatus } from '../../../src/domain/rest';
import { GameBuilder } from '../../builders/GameBuilder';
import { createTestContext, TEST_NOW, TEST_TODAY } from '../../builders/records';

function reopenGame(builder: GameBuilder, resumeDate: string | null = null) {
    return builder.applyChanges(reactivateGame(builder.database, { gameId: builder.gameId, resumeDate }, createTestContext()));
}

describe.each([false, true])('with a score correction in the log: %s', (hasCorrection) => {
    test.each([
        [5, 2],
        [3, 7],
        [0, 0],
    ])('a game that ended %i-%i reopens at that score, every time', (ourRuns, theirRuns) => {
        const builder = new GameBuilder().recordPlays('HR');
        if (hasCorrection) builder.runCommand({ kind: 'correctState', correction: { ourRuns: 4, theirRuns: 1 } });
        builder.recordPlays('HR').recordPitch('ball');
        builder.applyChanges(finalizeGame(builder.database, { gameId: builder.gameId, score: { ourRuns, theirRuns } }));
        expect(reopenGame(builder).state).toMatchObject({ ourRuns, theirRuns, balls: 1 });
        reopenGame(builder.recordPlays('HR').endGame());
        expect(getGameScore(builder.database, builder.game)).toEqual({ ourRuns, theirRuns: theirRuns + 1 });
    });
});

test('reopening finishes the other active game at its current score', () => {
    const builder = new GameBuilder().endGame();
    const otherBuilder = new GameBuilder({ database: builder.database }).recordPlays('HR');
    builder.database = otherBuilder.database;
    expect(reopenGame(builder).database.games).toMatchObject([{ status: 'active' }, { status: 'final', theirRuns: 1 }]);
});

test('a suspended game charges each pitch to the day on which it was thrown', () => {
    const builder = new GameBuilder({ date: '2027-01-02' }).recordPitches('ball', 'foul', 'foul').endGame();
    reopenGame(builder, TEST_TODAY).recordPitches('foul', 'ball');
    const countPitches = (day: string) => getRestStatus(builder.database, builder.pitcher.id, day).totals.gamePitchCount;
    expect([countPitches('2027-01-02'), countPitches(TEST_TODAY)]).toEqual([3, 2]);
});

test('the day is asked for a game left overnight, but not for one that is being charted after the fact', () => {
    expect(isResumePending(new GameBuilder().replay, addHours(TEST_NOW, 8))).toBe(false);
    expect(isResumePending(new GameBuilder().replay, addHours(TEST_NOW, 20))).toBe(true);
    expect(isResumePending(new GameBuilder({ date: '2027-01-02' }).replay, addHours(TEST_NOW, 1))).toBe(false);
});
