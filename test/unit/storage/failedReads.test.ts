import type { MemoryStorage } from '../../../dev/memoryStorage';
import { EMPTY_DATABASE } from '../../../src/domain/database';
import { createRawDataFile } from '../../../src/state/backup/backupFileThunks';
import { restoreDatabase, undoRestore } from '../../../src/state/backup/replacementThunks';
import { loadDatabase } from '../../../src/state/persistence/persistenceThunks';
import { changeSettings } from '../../../src/state/settings/settingsThunks';
import { MANIFEST_KEY } from '../../../src/storage/storageKeys';
import { buildDatabase, buildPitcher, normalizeDatabase } from '../../builders/records';
import {
    buildSeason,
    findKey,
    isWrite,
    recordOperations,
    restartApp,
    startApp,
    startSeededApp,
} from '../../builders/storageHarness';
import { createSeededStorage } from '../../builders/stores';

const season = buildSeason();
const otherSeason = buildSeason(2, 1);

function createValueDamage(name: string, value: string | null) {
    return (storage: MemoryStorage) =>
        value === null ? storage.items.delete(findKey(storage, name)) : storage.items.set(findKey(storage, name), value);
}

describe.each([
    ['a truncated manifest', createValueDamage('manifest', '{"schemaVersion":1,"val'), 'unreadable'],
    ['a manifest of the wrong shape', createValueDamage('manifest', '{"schemaVersion":1,"values":[]}'), 'unreadable'],
    ['a missing manifest', createValueDamage('manifest', null), 'unreadable'],
    ['a newer manifest', createValueDamage('manifest', '{"schemaVersion":2}'), 'newerVersion'],
    ['a missing collection', createValueDamage('games', null), 'unreadable'],
    ['a collection that is not an array', createValueDamage('pitchers', '{}'), 'unreadable'],
    ['a collection with a record of the wrong shape', createValueDamage('pitchers', '[{"id":"a","name":7}]'), 'unreadable'],
])('%s', (_title, damageStorage, loadStatus) => {
    async function startDamagedApp() {
        const storage = await createSeededStorage(season);
        damageStorage(storage);
        const damagedItems = new Map(storage.items);
        return { app: await startApp(storage), damagedItems };
    }

    test(`is reported as ${loadStatus}, is not overwritten, and is exported verbatim`, async () => {
        const { app, damagedItems } = await startDamagedApp();
        app.dispatch(changeSettings({ theme: 'dark' }));
        await app.flushWrites();
        expect(app.getStatus().loadStatus).toBe(loadStatus);
        expect(app.storage.items).toEqual(damagedItems);
        expect(JSON.parse((await app.dispatch(createRawDataFile())).content).items).toEqual(Object.fromEntries(damagedItems));
    });

    test('is preserved through starting empty, a later restore and a restart', async () => {
        const { app, damagedItems } = await startDamagedApp();
        expect(await app.dispatch(restoreDatabase(EMPTY_DATABASE))).toBe(true);
        expect(await app.dispatch(undoRestore())).toBe(false);
        expect(await app.dispatch(restoreDatabase(season))).toBe(true);

        const restartedApp = await restartApp(app);
        const { [MANIFEST_KEY]: manifestJson = null, ...valueItems } = Object.fromEntries(damagedItems);
        const { items } = restartedApp.storage;
        expect(restartedApp.getContents()).toEqual(normalizeDatabase(season));
        expect(restartedApp.getStatus().hasUnreadableSnapshot).toBe(true);
        expect(Object.fromEntries(items)).toMatchObject(valueItems);
        expect(JSON.parse(items.get(findKey({ items }, 'snapshot'))!)).toMatchObject({ manifestJson });
    });
});

test.each(['manifest', 'hitters'])('when the read of the %s throws, nothing is written and a retry loads it all', async (name) => {
    const storage = await createSeededStorage(season);
    storage.shouldFail = ({ key }) => key === findKey(storage, name);
    const operations = recordOperations(storage);
    const app = await startApp(storage);
    app.dispatch(changeSettings({ theme: 'dark' }));
    await app.flushWrites();
    expect(app.getStatus().loadStatus).toBe('unreadable');
    expect(operations.filter(isWrite)).toEqual([]);

    storage.shouldFail = () => false;
    expect(await app.dispatch(loadDatabase())).toBe(true);
    expect(app.getContents()).toEqual(normalizeDatabase(season));
});

test('a restore made during a temporary read failure can be undone once reads work', async () => {
    const storage = await createSeededStorage(season);
    const failingKey = findKey(storage, 'games');
    storage.shouldFail = ({ key }) => key === failingKey;
    await (await startApp(storage)).dispatch(restoreDatabase(otherSeason));

    const app = await restartApp({ storage });
    expect(await app.dispatch(undoRestore())).toBe(true);
    expect(app.getStatus().hasUnreadableSnapshot).toBe(false);
    expect((await restartApp(app)).getContents()).toEqual(normalizeDatabase(season));
});

test('a restore is refused while the manifest that it would replace cannot be read', async () => {
    const storage = await createSeededStorage(season);
    const storedItems = new Map(storage.items);
    storage.shouldFail = ({ method }) => method === 'getItem';
    expect(await (await startApp(storage)).dispatch(restoreDatabase(otherSeason))).toBe(false);
    expect(storage.items).toEqual(storedItems);
});

test('a stored value that is only out of range does not lock the user out', async () => {
    const pitchers = [{ ...buildPitcher(), pitchLimit: 200 }];
    expect((await startSeededApp(buildDatabase({ pitchers }))).getDatabase().pitchers).toEqual(pitchers);
});

test('a second load keeps unsaved changes', async () => {
    const app = await startSeededApp(season);
    app.storage.shouldFail = isWrite;
    app.dispatch(changeSettings({ theme: 'dark' }));
    await app.dispatch(loadDatabase());
    expect(app.getDatabase().settings.theme).toBe('dark');
});
