import { ANDROID_MAX_VALUE_BYTES } from '../../../dev/memoryStorage';
import { createOutingTable, EMPTY_OUTING_LOG } from '../../../src/domain/database';
import { deleteAllData, restoreDatabase } from '../../../src/state/backup/replacementThunks';
import { deleteGame } from '../../../src/state/games/gameThunks';
import { changeSettings } from '../../../src/state/settings/settingsThunks';
import { serializeParts } from '../../../src/storage/valueParts';
import { buildDatabase, buildHitter, TEST_NOW } from '../../builders/records';
import {
    buildActiveGame,
    buildSeason,
    isWrite,
    recordOperations,
    recordPitch,
    restartApp,
    startApp,
    startSeededApp,
} from '../../builders/storageHarness';

describe('a failed write', () => {
    test('keeps the state in memory, marks it unsaved and is retried by the next action', async () => {
        const { database, gameId } = buildActiveGame();
        const app = await startSeededApp(database);
        app.storage.shouldFail = isWrite;
        app.dispatch(recordPitch(gameId));
        expect(await app.flushWrites()).toBe(false);
        expect(app.getStatus().hasUnsavedChanges).toBe(true);
        expect(app.getContents().outings[gameId]?.pitches).toHaveLength(2);

        app.storage.shouldFail = () => false;
        app.dispatch(changeSettings({ theme: 'dark' }));
        await new Promise((resolve) => setTimeout(resolve, 0));
        expect(app.getStatus().hasUnsavedChanges).toBe(false);
        expect((await restartApp(app)).getContents()).toEqual(app.getContents());
    });

    test('on a full disk releases the space that it took', async () => {
        const app = await startSeededApp(buildSeason());
        const storedItems = new Map(app.storage.items);
        app.storage.capacityBytes = app.storage.usedBytes * 1.5;
        expect(await app.dispatch(restoreDatabase(buildSeason(2)))).toBe(false);
        expect(app.storage.items).toEqual(storedItems);
        expect(app.getStatus().hasUnsavedChanges).toBe(false);
    });

    test('on a full disk does not prevent deleting all data', async () => {
        const { database, gameId } = buildActiveGame();
        const app = await startSeededApp(database);
        app.storage.capacityBytes = app.storage.usedBytes;
        app.dispatch(deleteGame(gameId));
        expect(await app.flushWrites()).toBe(false);
        expect(await app.dispatch(deleteAllData())).toBe('complete');
        expect(app.getStatus().hasUnsavedChanges).toBe(false);
    });
});

describe('recording a pitch', () => {
    /** Records a pitch that creates a hitter, one that ends his appearance, and one that creates the next hitter. */
    async function listPitchOperations(gameCount: number) {
        const { database, gameId } = buildActiveGame(buildSeason(1, gameCount));
        const app = await startSeededApp(database);
        const operations = recordOperations(app.storage);
        for (const result of ['ball', 'hitByPitch', 'foul'] as const) {
            app.dispatch(recordPitch(gameId, result));
            await app.flushWrites();
        }
        expect((await restartApp(app)).getDatabase().hitters).toHaveLength(database.hitters.length + 2);
        return operations.map(({ method, value }) => [method, value?.length]);
    }

    test('is one write whose size does not depend on the history, also for an unnamed hitter', async () => {
        const operations = await listPitchOperations(1);
        expect(operations.map(([method]) => method)).toEqual(['setItem', 'setItem', 'setItem']);
        expect(await listPitchOperations(25)).toEqual(operations);
    });
});

describe("the platforms' size limits", () => {
    test('a collection larger than Android can read in one value is split and read back', async () => {
        const hitter = buildHitter();
        const note = {
            hitterId: hitter.id,
            text: '投⚾🙂'.repeat(250),
            createdAt: TEST_NOW.toISOString(),
            updatedAt: TEST_NOW.toISOString(),
        };
        const scoutingNotes = Array.from({ length: 1500 }, (_, index) => ({ id: `note-${index}`, ...note }));
        const app = await startSeededApp(buildDatabase({ hitters: [hitter], scoutingNotes }));
        expect(app.storage.usedBytes).toBeGreaterThan(ANDROID_MAX_VALUE_BYTES);
        expect(app.getDatabase().scoutingNotes).toEqual(scoutingNotes);
    });

    test.each(['', 'a'])('no split separates a surrogate pair (prefix "%s")', (prefix) => {
        const text = prefix + '🙂'.repeat(400_000);
        const decodedParts = serializeParts(text).map((part) => Buffer.from(part).toString());
        expect(decodedParts).toHaveLength(2);
        expect(JSON.parse(decodedParts.join('')) === text).toBe(true);
    });

    test('every value is long enough for iOS to give it an atomically replaced file', async () => {
        const { storage } = await startSeededApp(buildDatabase({ hitters: [buildHitter()] }));
        expect(Math.min(...[...storage.items.values()].map((value) => value.length))).toBeGreaterThan(1024);
    });

    test('a manifest that Android could not read back is never committed', async () => {
        const app = await startApp();
        const logs = Array.from({ length: 24_000 }, (_, index) => [String(index).padStart(64, 'x'), EMPTY_OUTING_LOG] as const);
        expect(await app.dispatch(restoreDatabase(buildDatabase({ outings: createOutingTable(Object.fromEntries(logs)) })))).toBe(
            false
        );
        expect((await restartApp(app)).getStatus().loadStatus).toBe('ready');
    });
});
