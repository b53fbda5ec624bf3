import * as fc from 'fast-check';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { generateDemoSeason } from '../../../dev/demo/demoSeason';
import { pickItem } from '../../../dev/demo/sampling';
import { applyChangeSet, type Database } from '../../../src/domain/database';
import { findUndoableStep, getCurrentHitterId, type GameState } from '../../../src/domain/game';
import { listLogProblems } from '../../../src/domain/gameEditing';
import { externalOutingSchema, practiceAttemptSchema, type Pitch } from '../../../src/domain/model';
import {
    describeHitterRecords,
    listMergeCandidates,
    mergeHitterRecords,
    removeHitter,
    removePitcher,
} from '../../../src/domain/playerRemoval';
import { createSeededRandom } from '../../../src/domain/random';
import { getRestStatus } from '../../../src/domain/rest';
import { listChartedWorkloads } from '../../../src/domain/rest/gameWorkload';
import { computePitcherLine } from '../../../src/domain/statistics';
import { generateWristbandCard } from '../../../src/domain/wristband';
import { GameBuilder } from '../../builders/GameBuilder';
import { createRandomCommand } from '../../builders/randomCommands';
import { chartRandomGame } from '../../builders/randomEdits';
import { buildHitter, createTestContext, createTestId, normalizeDatabase, TEST_NOW, TEST_TODAY } from '../../builders/records';
import { expectValidBackup } from '../gameEditing/editHelpers';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 60 };

const pickSituation = (state: GameState) =>
    pick(state, 'inning', 'outs', 'runners', 'balls', 'strikes', 'ourRuns', 'theirRuns', 'date');
const omitSeq = (pitches: readonly Pitch[]) => pitches.map((pitch) => omit(pitch, 'seq'));
const serializeDatabase = (database: Database) => JSON.stringify(normalizeDatabase(database));

function buildSequence(pitcherId: string | null, hitterId: string | null) {
    const calls = [{ type: 'FB4' as const, zone: 1 as const }];
    return { id: createTestId(), name: 'Up and in', pitcherId, hitterId, calls, createdAt: TEST_NOW.toISOString() };
}

/** Charts on, then undoes every entry that can be undone. */
async function expectSafeContinuation(builder: GameBuilder, seed: number) {
    expect(listLogProblems(builder.replay)).toEqual([]);
    await expectValidBackup(builder.database);
    builder.runCommand(createRandomCommand(builder.database, builder.replay, createSeededRandom(seed)));
    while (findUndoableStep(builder.replay.steps)) builder.undoEntry();
    await expectValidBackup(builder.database);
}

test('deleting a hitter removes the pitches to him and changes nothing else in the game', async () => {
    const property = fc.asyncProperty(fc.integer(), fc.integer({ min: 0, max: 90 }), async (seed, commandCount) => {
        const random = createSeededRandom(seed);
        const builder = chartRandomGame(random, commandCount);
        const { database, game, log, state } = builder;
        const hitterId = pickItem(
            [...database.hitters.map(({ id }) => id), ...log.plateAppearances.map((item) => item.hitterId)],
            random
        );
        builder.applyChanges(removeHitter(database, hitterId, createTestContext()));

        const keptAppearances = log.plateAppearances.filter((appearance) => appearance.hitterId !== hitterId);
        expect(serializeDatabase(builder.database)).not.toContain(hitterId);
        expect(builder.log.plateAppearances).toEqual(keptAppearances);
        expect(omitSeq(builder.log.pitches)).toEqual(
            omitSeq(log.pitches.filter(({ paId }) => keptAppearances.some(({ id }) => id === paId)))
        );
        expect(pickSituation(builder.state)).toEqual(pickSituation(state));
        expect(builder.state).toMatchObject({ pitcherId: state.pitcherId, order: omit(state.order, 'lineup') });
        expect(state.order.lineup.map((_, index) => builder.state.order.lineup[index] ?? null)).toEqual(
            state.order.lineup.map((id) => (id === hitterId ? null : id))
        );
        for (const { id } of database.pitchers) {
            expect(listChartedWorkloads(builder.database, builder.game, id)).toEqual(listChartedWorkloads(database, game, id));
        }
        await expectSafeContinuation(builder, seed);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
});

test("deleting a pitcher removes his pitches and keeps the game and every other pitcher's line", async () => {
    const property = fc.asyncProperty(fc.integer(), fc.integer({ min: 0, max: 90 }), async (seed, commandCount) => {
        const random = createSeededRandom(seed);
        const builder = chartRandomGame(random, commandCount);
        const { database, game, log, state, replay } = builder;
        const pitcherId = pickItem(database.pitchers, random).id;
        builder.applyChanges(removePitcher(database, pitcherId, createTestContext()));

        expect(serializeDatabase(builder.database)).not.toContain(pitcherId);
        expect(omitSeq(builder.log.pitches)).toEqual(omitSeq(log.pitches.filter((pitch) => pitch.pitcherId !== pitcherId)));
        expect(pickSituation(builder.state)).toEqual(pickSituation(state));
        expect(builder.state.order).toEqual(state.order);
        expect(builder.state.pitcherId).toBe(state.pitcherId === pitcherId ? null : state.pitcherId);
        for (const { id } of builder.database.pitchers) {
            expect(computePitcherLine(builder.replay.steps, id)).toEqual(computePitcherLine(replay.steps, id));
            expect(listChartedWorkloads(builder.database, builder.game, id)).toEqual(listChartedWorkloads(database, game, id));
        }
        await expectSafeContinuation(builder, seed);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
});

test('merging two hitters moves every reference and changes no pitch, score or slot', async () => {
    const property = fc.asyncProperty(fc.integer(), fc.integer({ min: 0, max: 90 }), async (seed, commandCount) => {
        const random = createSeededRandom(seed);
        const builder = chartRandomGame(random, commandCount);
        const { database, log, state, replay } = builder;
        const duplicateId = pickItem(database.hitters, random).id;
        const keptId = pickItem(
            database.hitters.filter(({ id }) => id !== duplicateId),
            random
        ).id;
        const replaceId = (id: string | null) => (id === duplicateId ? keptId : id);
        builder.applyChanges(mergeHitterRecords(database, { keptId, duplicateId }, createTestContext()));

        expect(serializeDatabase(builder.database)).not.toContain(duplicateId);
        expect(builder.log.pitches).toEqual(log.pitches);
        expect(builder.log.plateAppearances).toEqual(
            log.plateAppearances.map((item) => ({ ...item, hitterId: replaceId(item.hitterId) }))
        );
        expect(pickSituation(builder.state)).toEqual(pickSituation(state));
        const areBothInGame = replay.steps.some(({ after }) =>
            [keptId, duplicateId].every((id) => after.order.lineup.includes(id))
        );
        if (!areBothInGame) expect(builder.state.order).toEqual({ ...state.order, lineup: state.order.lineup.map(replaceId) });
        await expectSafeContinuation(builder, seed);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
});

test('merging "Batter 4" into the leadoff hitter of a growing order brings up the second hitter', () => {
    const builder = new GameBuilder({ lineup: [] }).recordPlays('out', 'out', 'out', 'out');
    const [leadoff, second, , fourth] = builder.database.hitters;
    builder.applyChanges(mergeHitterRecords(builder.database, { keptId: leadoff.id, duplicateId: fourth.id }, createTestContext()));
    expect(getCurrentHitterId(builder.state.order)).toBe(second.id);
});

test('deleting every hitter leaves a resting pitcher resting', () => {
    const builder = new GameBuilder();
    for (let hitterIndex = 0; hitterIndex < 14; hitterIndex += 1) builder.recordPitches('ball', 'foul').recordPlays('out');
    const expectedStatus = getRestStatus(builder.endGame().database, builder.pitcher.id, '2027-01-08');
    for (const { id } of builder.lineup) builder.applyChanges(removeHitter(builder.database, id, createTestContext()));
    expect(builder.log.pitches).toEqual([]);
    expect(expectedStatus.level).toBe('resting');
    expect(getRestStatus(builder.database, builder.pitcher.id, '2027-01-08')).toEqual(expectedStatus);
});

test('the at-bat of a deleted hitter continues at its count with an unnamed hitter', () => {
    const builder = new GameBuilder().recordPlays('1B').recordPitches('foul', 'foul');
    builder.applyChanges(removeHitter(builder.database, builder.lineup[1].id, createTestContext())).recordPitch('calledStrike');
    expect(builder.database.hitters.at(-1)?.name).toBe('Batter 2');
    expect(builder.state).toMatchObject({ outs: 1, runners: 1 });
    expect(getCurrentHitterId(builder.state.order)).toBe(builder.lineup[2].id);
});

test('no collection keeps a reference to a deleted player, and a shared sequence stays with the other player', () => {
    const season = generateDemoSeason({ today: TEST_TODAY, gameCount: 3 });
    const pitcherId = season.bullpenSessions[0].pitcherId;
    const { hitterId } = season.scoutingNotes[0];
    const record = { pitcherId, createdAt: TEST_NOW.toISOString() };
    let database = applyChangeSet(season, {
        upsert: {
            pitchSequences: [buildSequence(pitcherId, null), buildSequence(pitcherId, hitterId)],
            externalOutings: [externalOutingSchema.parse({ ...record, id: 'club', date: TEST_TODAY, pitchCount: 80 })],
            practiceAttempts: [
                practiceAttemptSchema.parse({
                    ...record,
                    id: 'attempt',
                    scenarioId: 'scenario',
                    chosenType: 'SL',
                    chosenZone: 9,
                    score: 70,
                }),
            ],
        },
    });
    const cardOptions = { pitcherId, cardNumber: 1234, windowSize: 'adult', codesPerCall: 2 } as const;
    database = applyChangeSet(database, generateWristbandCard(database, cardOptions, createTestContext()));

    database = applyChangeSet(database, removePitcher(database, pitcherId, createTestContext()));
    expect(serializeDatabase(database)).not.toContain(pitcherId);
    expect(database).toMatchObject({ pitchSequences: [{ pitcherId: null, hitterId }], practiceAttempts: [{ score: 70 }] });
    database = applyChangeSet(database, removeHitter(database, hitterId, createTestContext()));
    expect(serializeDatabase(database)).not.toContain(hitterId);
    expect(database.pitchSequences).toEqual([]);
});

test('the confirmation names what is deleted with a hitter', () => {
    const builder = new GameBuilder().recordPitch('ball').recordPlays('out');
    expect(describeHitterRecords(builder.database, builder.lineup[0].id)).toBe('2 pitches and 1 plate appearance');
    expect(describeHitterRecords(builder.database, builder.lineup[1].id)).toBeNull();
});

test('merge candidates start with the same number or name, then teammates', () => {
    const source = buildHitter({ name: '#12', jerseyNumber: '12' });
    const unrelatedHitter = buildHitter({ name: 'Al Cole', jerseyNumber: '12', teamName: 'Rams' });
    const teammate = buildHitter({ name: 'Ben Ortiz' });
    const match = buildHitter({ name: 'Sam Lee', jerseyNumber: '12' });
    expect(listMergeCandidates([source, unrelatedHitter, teammate, match], source)).toMatchObject([
        { hitter: match, isLikelyMatch: true },
        { hitter: teammate, isLikelyMatch: false },
        { hitter: unrelatedHitter, isLikelyMatch: false },
    ]);
});
