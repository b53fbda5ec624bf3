import * as fc from 'fast-check';
import { listLogProblems } from '../../../src/domain/gameEditing';
import type { EntryResult } from '../../../src/domain/labels';
import { removeHitter } from '../../../src/domain/playerRemoval';
import { createSeededRandom } from '../../../src/domain/random';
import { computePitcherLine } from '../../../src/domain/statistics';
import { GameBuilder } from '../../builders/GameBuilder';
import { chartRandomGame, createRandomEdits } from '../../builders/randomEdits';
import { createTestContext } from '../../builders/records';
import { applyEdits, applyFix, listCounts, listProblemMessages } from './editHelpers';

function changeResult(builder: GameBuilder, pitchIndex: number, result: EntryResult) {
    applyEdits(builder, { kind: 'changePitch', pitchId: builder.log.pitches[pitchIndex].id, details: { result } });
    return builder;
}

describe('ball four with more pitches after it', () => {
    const createGame = () =>
        changeResult(new GameBuilder().recordPitches('ball', 'ball', 'ball', 'foul', 'foul').recordPlays('2B'), 3, 'ball');

    test('is marked after ball four, and no pitch moves to another hitter', () => {
        const builder = createGame();
        expect(listLogProblems(builder.replay)).toMatchObject([
            { entryIndex: 5, message: 'That is ball four, but the at-bat goes on.' },
        ]);
        expect(builder.log.plateAppearances).toMatchObject([{ hitterId: builder.lineup[0].id, outcome: '2B' }]);
    });

    test('is fixed by giving the later pitches to the next hitter', () => {
        const builder = createGame();
        applyFix(builder, 'Give the next 2 pitches to the next hitter');
        expect(builder.log.plateAppearances).toMatchObject([
            { hitterId: builder.lineup[0].id, outcome: 'BB' },
            { hitterId: builder.lineup[1].id, outcome: '2B', runners: 1, runnersAfter: 6 },
        ]);
        expect(listCounts(builder).slice(4)).toEqual(['0-0', '0-1']);
        expect(listProblemMessages(builder)).toEqual([]);
    });

    test.each([
        ['Delete the next 2 pitches', 4, 'BB'],
        ['Keep as charted', 6, '2B'],
    ])('is fixed by "%s"', (label, pitchCount, outcome) => {
        const builder = createGame();
        applyFix(builder, label);
        expect(builder.log).toMatchObject({ pitches: { length: pitchCount }, plateAppearances: [{ outcome }] });
        expect(listProblemMessages(builder)).toEqual([]);
    });
});

describe('a strikeout with two strikes', () => {
    const createGame = () =>
        changeResult(new GameBuilder().recordPitches('foul', 'foul', 'swingingStrike', 'ball').recordPlays('1B'), 0, 'ball');

    test('is fixed by adding the missed strike before the last pitch', () => {
        const builder = createGame();
        expect(listProblemMessages(builder)).toEqual(['Strikeout with 2 strikes.']);
        applyFix(builder, 'Add a missed strike');
        expect(builder.log.pitches.slice(2, 4)).toMatchObject([
            { type: 'OTHER', zone: null, result: 'calledStrike' },
            { result: 'swingingStrike', strikes: 2 },
        ]);
        expect(listProblemMessages(builder)).toEqual([]);
    });

    test('is fixed by joining the next appearance to it', () => {
        const builder = createGame();
        applyFix(builder, 'The next at-bat was still his');
        expect(builder.log.plateAppearances).toMatchObject([{ hitterId: builder.lineup[0].id, outcome: '1B' }]);
        expect(listCounts(builder)).toEqual(['0-0', '1-0', '1-1', '1-2', '2-2']);
        expect(builder.state).toMatchObject({ outs: 0, runners: 1, order: { lineupIndex: 1 } });
    });
});

describe('outs that no longer add up in a finished inning', () => {
    function changeFirstInning(appearanceIndex: number, play: 'out' | '1B') {
        const builder = new GameBuilder().recordPlays('out', '1B', 'out', 'out', 'out');
        applyEdits(builder, { kind: 'changeOutcome', paId: builder.log.plateAppearances[appearanceIndex].id, play });
        return builder;
    }

    test('a lost out is marked, and no appearance changes inning', () => {
        const builder = changeFirstInning(0, '1B');
        expect(listProblemMessages(builder)).toEqual(['The next hitter is charted with 1 out, but the plays add up to 0.']);
        applyFix(builder, 'Recount the inning');
        expect(listProblemMessages(builder)).toEqual(['The 1st ends with 2 outs.']);
        applyFix(builder, 'Add an out on the bases');
        expect(listProblemMessages(builder)).toEqual([]);
        expect(builder.log.plateAppearances.map(({ inning }) => inning)).toEqual([1, 1, 1, 1, 2]);
        expect(computePitcherLine(builder.replay.steps, builder.pitcher.id).outCount).toBe(4);
    });

    test('a lost out is also marked before the appearance of a deleted hitter', () => {
        const builder = new GameBuilder().recordPlays('out', 'out', 'out', 'out');
        builder.applyChanges(removeHitter(builder.database, builder.lineup[1].id, createTestContext()));
        applyEdits(builder, { kind: 'changeOutcome', paId: builder.log.plateAppearances[0].id, play: '1B' });
        applyFix(builder, 'Add an out on the bases');
        expect(listProblemMessages(builder)).toEqual([]);
    });

    test('a fourth out is marked', () => {
        const builder = changeFirstInning(1, 'out');
        applyFix(builder, 'Recount the inning');
        expect(listProblemMessages(builder)).toEqual(['The 1st already has three outs here.']);
        expect(builder.log.plateAppearances.map(({ inning }) => inning)).toEqual([1, 1, 1, 1, 2]);
    });

    test('correcting the other wrong outcome clears the mark', () => {
        const builder = changeFirstInning(0, '1B');
        applyEdits(builder, { kind: 'changeOutcome', paId: builder.log.plateAppearances[1].id, play: 'out' });
        applyFix(builder, 'Recount the inning');
        expect(listProblemMessages(builder)).toEqual([]);
    });
});

test('a game charted through any sequence of live commands has no problem', async () => {
    const property = fc.property(fc.integer(), (seed) => {
        expect(listProblemMessages(chartRandomGame(createSeededRandom(seed), 100))).toEqual([]);
    });
    await fc.assert(property, { seed: 20270107, numRuns: 60 });
});

test('after any edits, taking the first fix of each problem leads to a log without problems', async () => {
    const property = fc.property(fc.integer(), (seed) => {
        const random = createSeededRandom(seed);
        const builder = chartRandomGame(random, 60);
        for (let editIndex = 0; editIndex < 8; editIndex += 1) {
            applyEdits(builder, ...createRandomEdits(builder.database, builder.replay, random));
        }
        for (let fixCount = 0; fixCount < 40 && listLogProblems(builder.replay).length > 0; fixCount += 1) {
            applyEdits(builder, ...listLogProblems(builder.replay)[0].fixes[0].edits);
        }
        expect(listProblemMessages(builder)).toEqual([]);
    });
    await fc.assert(property, { seed: 20270107, numRuns: 60 });
});
