import { isDeepStrictEqual } from 'node:util';
import { MemoryStorage } from '../../../dev/memoryStorage';
import { deleteAllData, restoreDatabase, undoRestore } from '../../../src/state/backup/replacementThunks';
import { databaseReplaced } from '../../../src/state/changeActions';
import { deleteGame, endGame, startGame, undoGameEntry } from '../../../src/state/games/gameThunks';
import { deleteHitter, deletePitcher } from '../../../src/state/playerRemoval/playerRemovalThunks';
import { buildLineup, TEST_TODAY } from '../../builders/records';
import {
    buildActiveGame,
    buildSeason,
    isWrite,
    recordPitch,
    restartApp,
    startApp,
    startSeededApp,
    type App,
} from '../../builders/storageHarness';

const { database, gameId, pitcher } = buildActiveGame();
const otherSeason = buildSeason(2);
const newHitters = buildLineup();
const newGame = { date: TEST_TODAY, opponent: 'Elks', level: '', startingPitcherId: pitcher.id, newHitters };

type Action = (app: App) => unknown;

const CHANGES: Record<string, Action> = {
    'a pitch to an unnamed hitter': (app) => app.dispatch(recordPitch(gameId)),
    'an undo that removes a hitter': (app) => app.dispatch(undoGameEntry(gameId)),
    'ending a game': (app) => app.dispatch(endGame({ gameId, score: { ourRuns: 2, theirRuns: 1 } })),
    'starting a game': (app) => app.dispatch(startGame({ ...newGame, hitterIds: newHitters.map(({ id }) => id) })),
    'deleting a game': (app) => app.dispatch(deleteGame(gameId)),
    'deleting a pitcher': (app) => app.dispatch(deletePitcher(database.pitchers[0]!.id)),
    'deleting a hitter': (app) => app.dispatch(deleteHitter(database.hitters[0]!.id)),
};

const REPLACEMENTS: Record<string, Action> = {
    'a restore': (app) => app.dispatch(restoreDatabase(otherSeason)),
    'undoing a restore': (app) => app.dispatch(undoRestore()),
    'deleting all data': async (app) => (await app.dispatch(deleteAllData())) !== 'failed',
};

let initialApp: App;

/** The initial state has a restore snapshot, and a hitter who is stored in the active game's value. */
beforeAll(async () => {
    initialApp = await startSeededApp(buildSeason(3, 1));
    await initialApp.dispatch(restoreDatabase(database));
    initialApp.dispatch(recordPitch(gameId, 'hitByPitch'));
    await initialApp.flushWrites();
});

function getVisibleState(app: App) {
    return JSON.parse(JSON.stringify({ contents: app.getContents(), status: app.getStatus() }));
}

/** Runs `action`, restarts from the storage as it was after each write, and returns "o" (old state) or "n" (new) for each. */
async function traceRestarts(app: App, action: Action) {
    const oldState = getVisibleState(app);
    const images: MemoryStorage[] = [];
    app.storage.shouldFailAfterWrite = () => {
        images.push(new MemoryStorage(app.storage.items));
        return false;
    };
    await action(app);
    await app.flushWrites();
    const newState = getVisibleState(app);
    let trace = '';
    for (const image of images) {
        const state = getVisibleState(await startApp(image));
        trace += isDeepStrictEqual(state, oldState) ? 'o' : isDeepStrictEqual(state, newState) ? 'n' : '?';
    }
    return { trace, images };
}

test.each(Object.entries({ ...CHANGES, ...REPLACEMENTS }))(
    'stopping %s after any write leaves the old state or the new one, and no stray key',
    async (_title, action) => {
        const app = await restartApp(initialApp);
        const { trace, images } = await traceRestarts(app, action);
        expect(trace).toMatch(/^o*n+$/);
        for (const [index, image] of images.entries()) {
            const { storage } = trace[index] === 'o' ? initialApp : app;
            expect(new Set(image.items.keys())).toEqual(new Set(storage.items.keys()));
        }
    }
);

test('stopping the first save of a fresh install after any write leaves it empty or complete', async () => {
    const { trace } = await traceRestarts(await startApp(), (app) => app.dispatch(databaseReplaced(database)));
    expect(trace).toMatch(/^o+n$/);
});

describe.each(['shouldFail', 'shouldFailAfterWrite'] as const)('with one fault from %s', (faultHook) => {
    /** Runs `action` once for each of its writes, with that write failing. */
    async function* runWithEachWriteFailing(action: Action) {
        for (let failingIndex = 0; ; failingIndex += 1) {
            const app = await restartApp(initialApp);
            let writeCount = 0;
            app.storage[faultHook] = (operation) => isWrite(operation) && writeCount++ === failingIndex;
            const result = await action(app);
            await app.flushWrites();
            if (writeCount <= failingIndex) return;
            yield { app, result };
        }
    }

    test.each(Object.entries(CHANGES))('%s is stored by the retry', async (_title, action) => {
        expect.hasAssertions();
        for await (const { app } of runWithEachWriteFailing(action)) {
            expect(isDeepStrictEqual(getVisibleState(await restartApp(app)), getVisibleState(app))).toBe(true);
        }
    });

    test.each(Object.entries(REPLACEMENTS))('%s changes the data only when it reports success', async (_title, action) => {
        const results = new Set();
        for await (const { app, result } of runWithEachWriteFailing(action)) {
            results.add(result);
            expect(isDeepStrictEqual(getVisibleState(app), getVisibleState(initialApp))).toBe(!result);
            expect(isDeepStrictEqual(getVisibleState(await restartApp(app)), getVisibleState(app))).toBe(true);
        }
        expect(results).toEqual(new Set([false, true]));
    });
});
