import omit from 'lodash/omit';
import { createBackupFile } from '../../../src/state/backup/backupFileThunks';
import { restoreDatabase, undoRestore } from '../../../src/state/backup/replacementThunks';
import { deleteGame, recordGameEntry, undoGameEntry } from '../../../src/state/games/gameThunks';
import { reloadDamagedOutings } from '../../../src/state/persistence/persistenceThunks';
import { deletePitcher } from '../../../src/state/playerRemoval/playerRemovalThunks';
import { setHitterArchived } from '../../../src/state/roster/rosterThunks';
import { parseBackup } from '../../../src/storage/backup';
import { normalizeDatabase, TEST_NOW } from '../../builders/records';
import { buildActiveGame, findKey, recordPitch, restartApp, startApp, startSeededApp } from '../../builders/storageHarness';
import { createSeededStorage } from '../../builders/stores';

const { database, gameId: activeGameId } = buildActiveGame();
const contents = normalizeDatabase(database);
const damagedGameId = database.games[0]!.id;

async function startAppWithDamagedGame(value = '{"pitches":[{"id"') {
    const storage = await createSeededStorage(database);
    const key = findKey(storage, damagedGameId);
    storage.items.set(key, value);
    return { app: await startApp(storage), key, value };
}

test.each([
    '',
    '{"pitches":[{"id"',
    'null',
    '[]',
    '{"pitches":[]}',
    '{"pitches":[null],"plateAppearances":[],"events":[]}',
    '{"pitches":[],"plateAppearances":[{}],"events":[]}',
])('an outing stored as %j does not block the others and is not overwritten', async (storedValue) => {
    const { app, key } = await startAppWithDamagedGame(storedValue);
    expect(app.getContents()).toEqual({ ...contents, outings: omit(contents.outings, damagedGameId) });
    app.dispatch(recordPitch(activeGameId));
    app.dispatch(deleteGame(database.games[1]!.id));
    expect(await app.flushWrites()).toBe(true);

    const restartedApp = await restartApp(app);
    expect(restartedApp.getContents()).toEqual(app.getContents());
    expect(restartedApp.getStatus().damagedOutingIds).toEqual([damagedGameId]);
    expect(restartedApp.storage.items.get(key)).toBe(storedValue);
});

test('a change to a damaged game, or the deletion of a player, is rejected', async () => {
    const { app, key, value } = await startAppWithDamagedGame();
    const initialDatabase = app.getDatabase();
    app.dispatch(recordGameEntry({ gameId: damagedGameId, command: { kind: 'endInning' } }));
    app.dispatch(deletePitcher(database.pitchers[0]!.id));
    await app.flushWrites();
    expect(app.getDatabase()).toBe(initialDatabase);
    expect(app.getStatus().rejectedChangeCount).toBe(2);
    expect(app.storage.items.get(key)).toBe(value);
});

test('undo in another game still removes the unnamed hitter whom the pitch created', async () => {
    const { app } = await startAppWithDamagedGame();
    app.dispatch(recordPitch(activeGameId));
    app.dispatch(undoGameEntry(activeGameId));
    expect(app.getDatabase().hitters).toEqual(database.hitters);
});

test('deleting a damaged game removes its stored value', async () => {
    const { app, key } = await startAppWithDamagedGame();
    app.dispatch(deleteGame(damagedGameId));
    await app.flushWrites();
    expect(app.getStatus().damagedOutingIds).toEqual([]);
    expect(app.storage.items.has(key)).toBe(false);
    expect((await restartApp(app)).getStatus().damagedOutingIds).toEqual([]);
});

test('a backup made meanwhile is valid and holds every other outing', async () => {
    const { app } = await startAppWithDamagedGame();
    const backup = await parseBackup(app.dispatch(createBackupFile(TEST_NOW)).content);
    expect(normalizeDatabase(backup.database).outings).toMatchObject(app.getContents().outings);
});

test('a restore repairs a damaged outing, and its undo brings the stored text back', async () => {
    const { app, key, value } = await startAppWithDamagedGame();
    await app.dispatch(restoreDatabase(database));
    expect((await restartApp(app)).getContents()).toEqual(contents);
    await app.dispatch(undoRestore());
    expect(app.getStatus().damagedOutingIds).toEqual([damagedGameId]);
    expect(app.storage.items.get(key)).toBe(value);
});

test('a retry recovers an outing after a temporary read failure, with the hitters stored in it', async () => {
    const firstApp = await startSeededApp(database);
    firstApp.dispatch(recordPitch(activeGameId));
    await firstApp.flushWrites();
    const { storage } = firstApp;
    storage.shouldFail = ({ key }) => key.includes(activeGameId);
    const app = await startApp(storage);
    for (const isArchived of [true, false]) app.dispatch(setHitterArchived({ id: database.hitters[0]!.id, isArchived }));
    expect(await app.dispatch(reloadDamagedOutings())).toEqual([activeGameId]);

    storage.shouldFail = () => false;
    expect(await app.dispatch(reloadDamagedOutings())).toEqual([]);
    await app.flushWrites();
    expect(app.getContents()).toEqual(firstApp.getContents());
    expect((await restartApp(app)).getContents()).toEqual(firstApp.getContents());
});
