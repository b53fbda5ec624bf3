import * as fc from 'fast-check';
import { isEditRevertible, revertGameEdit } from '../../../src/domain/gameEditing';
import { removeHitter } from '../../../src/domain/playerRemoval';
import { createSeededRandom } from '../../../src/domain/random';
import { GameBuilder } from '../../builders/GameBuilder';
import { createRandomCommand } from '../../builders/randomCommands';
import { chartRandomGame, createRandomEdits } from '../../builders/randomEdits';
import { createTestContext, normalizeDatabase } from '../../builders/records';
import { applyEdits, listCounts } from './editHelpers';

test('undo keeps the pitches recorded since the edit, and recounts them', () => {
    const builder = new GameBuilder().recordPitches('ball', 'ball');
    const record = applyEdits(builder, { kind: 'deleteEntry', entryId: builder.log.pitches[0].id });
    builder.recordPitch('foul').recordPlays('2B').recordPitch('ball');
    builder.applyChanges(revertGameEdit(builder.database, record));
    expect(listCounts(builder)).toEqual(['0-0', '1-0', '2-0', '2-1', '0-0']);
    expect(builder.state).toMatchObject({ runners: 2, balls: 1 });
});

test('undo of an outcome carries its out through the appearances recorded since', () => {
    const builder = new GameBuilder().recordPlays('out');
    const record = applyEdits(builder, { kind: 'changeOutcome', paId: builder.log.plateAppearances[0].id, play: '1B' });
    builder.recordPlays('HR').recordPitch('ball');
    builder.applyChanges(revertGameEdit(builder.database, record));
    expect(builder.state).toMatchObject({ outs: 1, theirRuns: 1, balls: 1 });
});

test('undo is refused when later pitches depend on the edit', () => {
    const builder = new GameBuilder().recordPitches('foul', 'foul', 'calledStrike');
    const record = applyEdits(builder, { kind: 'changePitch', pitchId: builder.log.pitches[2].id, details: { result: 'ball' } });
    builder.recordPlays('1B');
    expect(isEditRevertible(builder.database, record)).toBe(false);
    expect(revertGameEdit(builder.database, record)).toEqual({});
});

test('undo is refused when it would restore a reference to a deleted hitter', () => {
    const builder = new GameBuilder({ lineup: [] }).recordPlays('out', 'out');
    const [first, second] = builder.log.plateAppearances;
    const record = applyEdits(builder, { kind: 'changeBatter', paId: first.id, hitterId: second.hitterId });
    builder.applyChanges(removeHitter(builder.database, first.hitterId, createTestContext()));
    expect(isEditRevertible(builder.database, record)).toBe(false);
});

test('any edits followed by as many undos restore the exact database', async () => {
    const property = fc.property(fc.integer(), (seed) => {
        const random = createSeededRandom(seed);
        const builder = chartRandomGame(random, 50);
        const history = Array.from({ length: 6 }, () => ({
            snapshot: builder.database,
            record: applyEdits(builder, ...createRandomEdits(builder.database, builder.replay, random)),
        }));
        for (const { snapshot, record } of history.reverse()) {
            builder.applyChanges(revertGameEdit(builder.database, record));
            expect(normalizeDatabase(builder.database)).toEqual(normalizeDatabase(snapshot));
        }
    });
    await fc.assert(property, { seed: 20270107, numRuns: 40 });
});

test('undo never discards a pitch that was recorded after the edit', async () => {
    const property = fc.property(fc.integer(), (seed) => {
        const random = createSeededRandom(seed);
        const builder = chartRandomGame(random, 12);
        const record = applyEdits(builder, ...createRandomEdits(builder.database, builder.replay, random));
        for (let commandIndex = 0; commandIndex < 6; commandIndex += 1) {
            builder.runCommand(createRandomCommand(builder.database, builder.replay, random));
        }
        const newPitches = builder.log.pitches.slice(record.editedLog.pitches.length);
        const { pitches } = isEditRevertible(builder.database, record) ? record.previousLog : record.editedLog;
        builder.applyChanges(revertGameEdit(builder.database, record));
        expect(builder.log.pitches.map(({ id }) => id)).toEqual([...pitches, ...newPitches].map(({ id }) => id));
        expect(builder.replay.steps.filter(({ entry, appearance }) => 'paId' in entry && !appearance)).toEqual([]);
    });
    await fc.assert(property, { seed: 20270107, numRuns: 200 });
});
