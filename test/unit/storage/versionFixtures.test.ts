import { MemoryStorage } from '../../../dev/memoryStorage';
import { parseBackup, serializeBackup } from '../../../src/storage/backup';
import { SCHEMA_VERSION } from '../../../src/storage/manifest';
import { MANIFEST_KEY } from '../../../src/storage/storageKeys';
import { normalizeDatabase } from '../../builders/records';
import { buildSeason, startApp, startSeededApp } from '../../builders/storageHarness';
import version1Backup from '../../fixtures/version1/backup.json';
import version1Storage from '../../fixtures/version1/storage.json';

/** Each pair holds the same data, with every collection and event kind of its version. A released fixture never changes. */
const FIXTURES = [{ version: 1, storedItems: version1Storage, backup: version1Backup }];

test('stored data and backups carry the current version, which has a fixture', async () => {
    const app = await startSeededApp(buildSeason());
    expect(JSON.parse(app.storage.items.get(MANIFEST_KEY)!).schemaVersion).toBe(SCHEMA_VERSION);
    expect(JSON.parse(serializeBackup(app.getDatabase(), version1Backup.exportedAt)).schemaVersion).toBe(SCHEMA_VERSION);
    expect(FIXTURES.at(-1)?.version).toBe(SCHEMA_VERSION);
});

describe.each(FIXTURES)('version $version', ({ storedItems, backup }) => {
    const startFixtureApp = () => startApp(new MemoryStorage(Object.entries(storedItems)));

    test('stored data loads with every field, and is not rewritten', async () => {
        const app = await startFixtureApp();
        expect(JSON.parse(serializeBackup(app.getDatabase(), backup.exportedAt))).toMatchObject(backup);
        expect(Object.fromEntries(app.storage.items)).toEqual(storedItems);
    });

    test('its backup restores the same data', async () => {
        const { database } = await parseBackup(JSON.stringify(backup));
        expect(normalizeDatabase(database)).toEqual((await startFixtureApp()).getContents());
    });
});
