import * as fc from 'fast-check';
import { getOutingLog, getRecord } from '../../../src/domain/database';
import { getGameReplay, replayGame } from '../../../src/domain/game';
import { gameEventSchema, pitchSchema, plateAppearanceSchema } from '../../../src/domain/model';
import { createSeededRandom } from '../../../src/domain/random';
import { recordGameEntry, undoGameEntry } from '../../../src/state/games/gameThunks';
import { saveDatabase } from '../../../src/state/persistence/persistenceThunks';
import { selectDatabase } from '../../../src/state/selectDatabase';
import { GameBuilder } from '../../builders/GameBuilder';
import { createRandomCommand } from '../../builders/randomCommands';
import { createGameWithSubstitutes } from '../../builders/randomEdits';
import { buildPitcher, normalizeDatabase } from '../../builders/records';
import { createSeededStorage, startStore } from '../../builders/stores';
import { createTestServices } from '../../fakes/testServices';

const lineupSizeArbitrary = fc.constantFrom(0, 3, 9, 12);

test('any command followed by undo restores the exact database, back to the first pitch', async () => {
    const property = fc.property(fc.integer(), lineupSizeArbitrary, (seed, lineupSize) => {
        const random = createSeededRandom(seed);
        const builder = createGameWithSubstitutes(lineupSize);
        const snapshots = [];
        for (let commandIndex = 0; commandIndex < 40; commandIndex += 1) {
            snapshots.push(builder.database);
            builder.runCommand(createRandomCommand(builder.database, builder.replay, random));
        }
        expect(pitchSchema.array().parse(builder.log.pitches)).toEqual(builder.log.pitches);
        expect(plateAppearanceSchema.array().parse(builder.log.plateAppearances)).toEqual(builder.log.plateAppearances);
        expect(gameEventSchema.array().parse(builder.log.events)).toEqual(builder.log.events);
        for (const snapshot of snapshots.reverse()) {
            expect(normalizeDatabase(builder.undoEntry().database)).toEqual(normalizeDatabase(snapshot));
        }
    });
    await fc.assert(property, { seed: 20270107, numRuns: 120 });
});

test('any command or undo followed by a restart gives the exact state', async () => {
    const property = fc.asyncProperty(fc.integer(), lineupSizeArbitrary, async (seed, lineupSize) => {
        const random = createSeededRandom(seed);
        const { database, gameId, game } = createGameWithSubstitutes(lineupSize);
        const services = createTestServices(await createSeededStorage(database));
        let store = await startStore(services);
        for (let commandIndex = 0; commandIndex < 25; commandIndex += 1) {
            const command = createRandomCommand(store.getState(), getGameReplay(store.getState(), game), random);
            services.clock.advanceTime(1000);
            store.dispatch(random() < 0.2 ? undoGameEntry(gameId) : recordGameEntry({ gameId, command }));
            await store.dispatch(saveDatabase());
            const expected = selectDatabase(store.getState());
            store = await startStore(services);
            const restored = selectDatabase(store.getState());
            expect(normalizeDatabase(restored)).toEqual(normalizeDatabase(expected));
            expect(replayGame(getRecord(restored.games, gameId), getOutingLog(restored.outings, gameId)).state).toEqual(
                getGameReplay(expected, game).state
            );
        }
    });
    await fc.assert(property, { seed: 20270107, numRuns: 25 });
});

test('undo reverses an inning-ending ground out, and the entry before it after a restart (regression case 5)', async () => {
    const builder = new GameBuilder().recordPlays('out', 'HR', 'out', '2B').recordPitches('ball', 'foul');
    const stateWithStarter = builder.state;
    const stateWithReliever = builder.changePitcher(buildPitcher()).state;
    expect(builder.recordPlays('out').state).toMatchObject({ inning: 2, outs: 0, runners: 0 });

    const services = createTestServices(await createSeededStorage(builder.database));
    const store = await startStore(services);
    store.dispatch(undoGameEntry(builder.gameId));
    expect(getGameReplay(store.getState(), builder.game).state).toEqual(stateWithReliever);
    await store.dispatch(saveDatabase());

    const restartedStore = await startStore(services);
    restartedStore.dispatch(undoGameEntry(builder.gameId));
    expect(getGameReplay(restartedStore.getState(), builder.game).state).toEqual(stateWithStarter);
    expect(stateWithStarter).toMatchObject({
        inning: 1,
        outs: 2,
        runners: 2,
        theirRuns: 1,
        balls: 1,
        strikes: 1,
        pitcherId: builder.pitcher.id,
    });
});

test('undo never removes the starting pitcher', () => {
    const builder = new GameBuilder().undoEntry();
    expect(builder.state.pitcherId).toBe(builder.pitcher.id);
});

test('undo keeps a hitter who was named after the pitch that created him', () => {
    const builder = new GameBuilder({ lineup: [] }).recordPitch('ball');
    builder.applyChanges({ upsert: { hitters: [{ ...builder.database.hitters[0], name: 'Ben Ortiz' }] } }).undoEntry();
    expect(builder.database.hitters.map(({ name }) => name)).toEqual(['Ben Ortiz']);
});
