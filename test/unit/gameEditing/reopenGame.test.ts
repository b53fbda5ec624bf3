import { addHours } from 'date-fns/addHours';
import { applyGameCommand, finalizeGame, getGameScore } from '../../../src/domain/game';
import { applyGameEdits, isResumePending, listLogProblems, reactivateGame } from '../../../src/domain/gameEditing';
import { getRestStatus } from '../../../src/domain/rest';
import { GameBuilder } from '../../builders/GameBuilder';
import { createTestContext, TEST_NOW, TEST_TODAY } from '../../builders/records';
import { listProblemMessages } from './editHelpers';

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

test('a game charted from video over several days is not treated as suspended, until it is resumed live', () => {
    const builder = new GameBuilder({ date: '2027-01-02' }).recordPitch('ball');
    expect(isResumePending(builder.replay, addHours(TEST_NOW, 48))).toBe(false);
    expect(isResumePending(reopenGame(builder.endGame(), TEST_TODAY).replay, addHours(TEST_NOW, 48))).toBe(true);
});

describe('two days after a game was left active', () => {
    const laterTime = addHours(TEST_NOW, 48);
    const createLaterContext = () => ({ ...createTestContext(), timestamp: laterTime.toISOString() });
    const details = { type: 'FB4', zone: 5, intendedZone: null, velocity: null, result: 'foul' } as const;

    test.each([
        ['Thrown Jan 9', 1],
        ['Thrown Jan 7', 0],
    ])('the question outlasts the next pitch until it is answered with "%s"', (label, expectedPitchCount) => {
        const builder = new GameBuilder().recordPitches('ball', 'foul');
        const input = { gameId: builder.gameId, command: { kind: 'pitch', ...details } } as const;
        builder.applyChanges(applyGameCommand(builder.database, input, createLaterContext()));
        expect(isResumePending(builder.replay, laterTime)).toBe(true);
        expect(listProblemMessages(builder)).toEqual([
            'Pitches from number 3 on were charted Sat, Jan 9, but count toward rest from Jan 7.',
        ]);
        const { edits } = listLogProblems(builder.replay)[0].fixes.find((fix) => fix.label === label)!;
        builder.applyChanges(applyGameEdits(builder.database, { gameId: builder.gameId, edits, label }, createLaterContext()));
        expect(isResumePending(builder.replay, laterTime)).toBe(false);
        expect(getRestStatus(builder.database, builder.pitcher.id, '2027-01-09').totals.gamePitchCount).toBe(expectedPitchCount);
    });

    test('a pitch inserted as a correction raises no question', () => {
        const builder = new GameBuilder().recordPitch('ball');
        const edits = [{ kind: 'insertPitch', paId: builder.log.plateAppearances[0].id, pitchIndex: 1, details }] as const;
        builder.applyChanges(
            applyGameEdits(builder.database, { gameId: builder.gameId, edits, label: 'Edit' }, createLaterContext())
        );
        expect(listProblemMessages(builder)).toEqual([]);
    });
});
