import { EMPTY_DATABASE } from '../../../src/domain/database';
import { createBackupFile, readBackupFile } from '../../../src/state/backup/backupFileThunks';
import { deleteAllData, restoreDatabase, undoRestore } from '../../../src/state/backup/replacementThunks';
import { changeSettings } from '../../../src/state/settings/settingsThunks';
import { countOutingsSinceBackup, describeContents, parseBackup, serializeBackup } from '../../../src/storage/backup';
import { MANIFEST_KEY } from '../../../src/storage/storageKeys';
import { GameBuilder } from '../../builders/GameBuilder';
import { normalizeDatabase, TEST_NOW } from '../../builders/records';
import {
    buildActiveGame,
    buildSeason,
    isWrite,
    recordPitch,
    restartApp,
    startApp,
    startSeededApp,
} from '../../builders/storageHarness';
import { createPickedFile } from '../../fakes/testServices';

const { database, gameId } = buildActiveGame();
const otherSeason = buildSeason(2, 1);

test('export, delete all and import give identical data and an identical file', async () => {
    const app = await startSeededApp(database);
    app.dispatch(changeSettings({ theme: 'dark', defaultPitchLimit: 60 }));
    const file = app.dispatch(createBackupFile(TEST_NOW));
    app.dispatch(changeSettings({ lastBackupAt: TEST_NOW.toISOString() }));
    const exportedContents = app.getContents();

    await app.dispatch(deleteAllData());
    await app.dispatch(restoreDatabase((await parseBackup(file.content)).database));
    const restartedApp = await restartApp(app);
    expect(file.fileName).toBe('Moundside_Backup_2027-01-07.json');
    expect(restartedApp.getContents()).toEqual(exportedContents);
    expect(JSON.parse(restartedApp.dispatch(createBackupFile(TEST_NOW)).content)).toEqual(JSON.parse(file.content));
});

test('a restore can be undone after a restart, and redone with what was entered since', async () => {
    const firstApp = await startSeededApp(otherSeason);
    await firstApp.dispatch(restoreDatabase(database));
    firstApp.dispatch(recordPitch(gameId));
    await firstApp.flushWrites();

    const app = await restartApp(firstApp);
    await app.dispatch(undoRestore());
    expect((await restartApp(app)).getContents()).toEqual(normalizeDatabase(otherSeason));
    expect(app.getStatus().snapshot?.cause).toBe('undo');
    await app.dispatch(undoRestore());
    expect((await restartApp(app)).getContents()).toEqual(firstApp.getContents());
});

test('the snapshot holds changes that were unsaved when the restore began, and later pitches leave it alone', async () => {
    const app = await startSeededApp(database);
    app.storage.shouldFail = isWrite;
    app.dispatch(recordPitch(gameId, 'foul'));
    await app.flushWrites();
    const replacedContents = app.getContents();
    app.storage.shouldFail = () => false;
    await app.dispatch(restoreDatabase(database));
    app.dispatch(recordPitch(gameId));
    await app.dispatch(undoRestore());
    expect(app.getContents()).toEqual(replacedContents);
});

test('only the latest snapshot is kept', async () => {
    const app = await startSeededApp(database);
    await app.dispatch(restoreDatabase(otherSeason));
    await app.dispatch(restoreDatabase(otherSeason));
    expect([...app.storage.items.values()].join()).not.toContain(gameId);
});

test('deleting all data also removes the snapshot and the cached exports', async () => {
    const app = await startSeededApp(database);
    await app.services.share.shareFile(app.dispatch(createBackupFile(TEST_NOW)));
    await app.dispatch(restoreDatabase(otherSeason));
    expect(await app.dispatch(deleteAllData())).toBe('complete');
    expect([...app.storage.items.keys()]).toEqual([MANIFEST_KEY]);
    expect(app.services.share.files).toEqual([]);
    expect(app.getStatus().snapshot).toBeNull();
    expect(app.getContents()).toEqual(normalizeDatabase(EMPTY_DATABASE));
});

test('a deletion that cannot remove its keys says so, and the next start removes them', async () => {
    const app = await startSeededApp(database);
    app.storage.shouldFail = ({ method }) => method === 'removeItem';
    expect(await app.dispatch(deleteAllData())).toBe('incomplete');
    expect([...(await restartApp(app)).storage.items.keys()]).toEqual([MANIFEST_KEY]);
});

test('checking and storing a backup report increasing progress', async () => {
    const checkFractions: number[] = [];
    const writeFractions: number[] = [];
    const text = serializeBackup(buildSeason(1, 20), TEST_NOW.toISOString());
    const backup = await parseBackup(text, (fraction) => void checkFractions.push(fraction));
    await (await startApp()).dispatch(restoreDatabase(backup.database, (fraction) => void writeFractions.push(fraction)));
    for (const fractions of [checkFractions, writeFractions]) {
        expect(fractions.length).toBeGreaterThan(3);
        expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
        expect(fractions.at(-1)).toBeGreaterThan(0.8);
    }
});

test('a file over 150 MB is refused before it is read', async () => {
    const readBytes = jest.fn();
    await expect(readBackupFile({ fileName: 'video.mp4', sizeBytes: 150_000_001, readBytes })).rejects.toThrow('too large: 151 MB');
    expect(readBytes).not.toHaveBeenCalled();
});

test('a file in another encoding is refused, so that no name is garbled', async () => {
    const text = serializeBackup(new GameBuilder({ opponent: 'Peña' }).database, TEST_NOW.toISOString());
    const file = createPickedFile(Buffer.from(text, 'latin1'));
    await expect(readBackupFile(file)).rejects.toThrow('UTF-8');
});

test('the summary names only what the data holds', () => {
    expect(describeContents(new GameBuilder().recordPitch('ball').database)).toBe('1 pitcher, 9 hitters, 1 game and 1 pitch');
    expect(describeContents(EMPTY_DATABASE)).toBeNull();
});

test('only outings with a pitch entered after the last backup count toward the reminder', () => {
    const season = buildSeason(1, 3);
    const countSince = (lastBackupAt: string | null) =>
        countOutingsSinceBackup({ ...season, settings: { ...season.settings, lastBackupAt } });
    expect([null, '2027-01-04T00:00:00-06:00', '2027-01-08T00:00:00Z'].map(countSince)).toEqual([6, 2, 0]);
});
