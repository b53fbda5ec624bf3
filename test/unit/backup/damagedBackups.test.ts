import * as fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import set from 'lodash/set';
import { getGameReplay } from '../../../src/domain/game';
import { getRestStatus } from '../../../src/domain/rest';
import { listHitterAppearances } from '../../../src/domain/statistics';
import { readBackupFile } from '../../../src/state/backup/backupFileThunks';
import { restoreDatabase } from '../../../src/state/backup/replacementThunks';
import { BackupError, parseBackup, serializeBackup } from '../../../src/storage/backup';
import { GameBuilder } from '../../builders/GameBuilder';
import { normalizeDatabase, TEST_TODAY } from '../../builders/records';
import { restartApp, startSeededApp } from '../../builders/storageHarness';
import backupFile from '../../fixtures/version1/backup.json';

const RUN_OPTIONS = { seed: 20270107, numRuns: 250 };
const backupBytes = Buffer.from(JSON.stringify(backupFile));
const initialApp = startSeededApp(new GameBuilder().recordPitch('ball').database);

function listPaths(value: unknown): string[][] {
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

/** Imports `bytes`. Either a `BackupError` leaves everything unchanged, or the result is a usable state. */
async function checkImport(bytes: Uint8Array): Promise<'rejected' | 'restored'> {
    const { storage, getContents } = await initialApp;
    const app = await restartApp({ storage });
    app.services.filePicker.setFile('backup.json', bytes);
    try {
        await app.dispatch(restoreDatabase((await readBackupFile(app.services.filePicker.file!)).database));
    } catch (error) {
        if (!(error instanceof BackupError)) throw error;
        expect(error.message).not.toMatch(/undefined|NaN|\[object/);
        expect(app.storage.items).toEqual(storage.items);
        expect(app.getContents()).toEqual(getContents());
        return 'rejected';
    }
    const database = (await restartApp(app)).getDatabase();
    for (const game of database.games) getGameReplay(database, game);
    for (const { id } of database.pitchers) getRestStatus(database, id, TEST_TODAY);
    for (const { id } of database.hitters) listHitterAppearances(database, id);
    const nextBackup = await parseBackup(serializeBackup(database, database.settings.lastBackupAt!));
    expect(normalizeDatabase(nextBackup.database)).toEqual(normalizeDatabase(database));
    return 'restored';
}

test('a backup cut off at any point is rejected and changes nothing', async () => {
    const property = fc.asyncProperty(fc.nat(backupBytes.length - 1), async (length) => {
        expect(await checkImport(backupBytes.subarray(0, length))).toBe('rejected');
    });
    await fc.assert(property, { ...RUN_OPTIONS, numRuns: 50 });
});

const anyPath = fc.constantFrom(...listPaths(backupFile));
const anyValue = fc.oneof(
    fc.constantFrom(undefined, null, -1, 0, 1, 2.5, 1e21, '', 'constructor', [], {}),
    fc.jsonValue({ maxDepth: 2 }),
    anyPath.map((path) => cloneDeep(get(backupFile, path)))
);

test.each([
    [
        'a changed byte',
        fc
            .tuple(fc.nat(backupBytes.length - 1), fc.nat(255))
            .map(([index, byte]) => Uint8Array.from(backupBytes).with(index, byte)),
    ],
    [
        'a removed or replaced value',
        fc
            .tuple(anyPath, anyValue)
            .map(([path, value]) => Uint8Array.from(Buffer.from(JSON.stringify(set(cloneDeep(backupFile), path, value))))),
    ],
])('a backup with %s is rejected without a change, or restores a valid state', async (_title, damagedBytes) => {
    const results = new Set<string>();
    await fc.assert(
        fc.asyncProperty(damagedBytes, async (bytes) => void results.add(await checkImport(bytes))),
        RUN_OPTIONS
    );
    expect(results).toEqual(new Set(['rejected', 'restored']));
});
