import { generateDemoSeason } from '../../dev/demo/demoSeason';
import { MemoryStorage, type StorageOperation } from '../../dev/memoryStorage';
import type { Database } from '../../src/domain/database';
import { recordGameEntry } from '../../src/state/games/gameThunks';
import { saveDatabase } from '../../src/state/persistence/persistenceThunks';
import { selectDatabase } from '../../src/state/selectDatabase';
import { GameBuilder } from './GameBuilder';
import { normalizeDatabase, TEST_TODAY } from './records';
import { createSeededStorage, startStore } from './stores';
import { createTestServices } from '../fakes/testServices';

export function buildSeason(seed = 1, gameCount = 2) {
    return generateDemoSeason({ today: TEST_TODAY, seed, gameCount, pitcherCount: 3, opponentCount: 1 });
}

/** A season, and an active game with no lineup whose next hitter is unnamed. */
export function buildActiveGame(database = buildSeason()) {
    return new GameBuilder({ database, lineup: [] }).recordPlays('1B');
}

export function recordPitch(gameId: string, result: 'ball' | 'foul' | 'hitByPitch' = 'ball') {
    return recordGameEntry({ gameId, command: { kind: 'pitch', type: 'FB4', zone: 13, result } });
}

/** Starts the real store over `storage` and waits until it is idle. */
export async function startApp(storage = new MemoryStorage()) {
    const services = createTestServices(storage);
    const store = await startStore(services);
    const flushWrites = () => store.dispatch(saveDatabase());
    await flushWrites();
    return {
        services,
        storage,
        flushWrites,
        dispatch: store.dispatch,
        getDatabase: () => selectDatabase(store.getState()),
        getContents: () => normalizeDatabase(selectDatabase(store.getState())),
        getStatus: () => store.getState().persistence,
    };
}

export type App = Awaited<ReturnType<typeof startApp>>;

export async function startSeededApp(database: Database) {
    return startApp(await createSeededStorage(database));
}

/** Starts another app over a copy of the storage, as it is at this moment. */
export function restartApp({ storage }: Pick<App, 'storage'>) {
    return startApp(new MemoryStorage(storage.items));
}

export function isWrite({ method }: StorageOperation) {
    return method === 'setItem' || method === 'removeItem';
}

/** Returns the array to which every later operation on `storage` is appended. */
export function recordOperations(storage: MemoryStorage) {
    const operations: StorageOperation[] = [];
    const { shouldFail } = storage;
    storage.shouldFail = (operation) => {
        operations.push(operation);
        return shouldFail(operation);
    };
    return operations;
}

export function findKey(storage: Pick<MemoryStorage, 'items'>, namePart: string) {
    const key = [...storage.items.keys()].find((candidate) => candidate.includes(`/${namePart}`));
    if (!key) throw new Error(`No stored key contains "${namePart}".`);
    return key;
}
