import { MemoryStorage } from '../../dev/memoryStorage';
import type { Database } from '../../src/domain/database';
import { databaseReplaced } from '../../src/state/changeActions';
import { loadDatabase, saveDatabase } from '../../src/state/persistence/persistenceThunks';
import { selectDatabase } from '../../src/state/selectDatabase';
import { createAppStore } from '../../src/state/store';
import { createTestServices } from '../fakes/testServices';

/** Creates the real store and loads `services.storage` into it, as an app start does. */
export async function startStore(services = createTestServices()) {
    const store = createAppStore(services);
    await store.dispatch(loadDatabase());
    return store;
}

export async function createSeededStorage(database: Database) {
    const services = createTestServices();
    const store = await startStore(services);
    store.dispatch(databaseReplaced(database));
    await store.dispatch(saveDatabase());
    return services.storage;
}

/** Returns what a restart would load from the current contents of `storage`. */
export async function readStoredDatabase(storage: Pick<MemoryStorage, 'items'>) {
    const store = await startStore(createTestServices(new MemoryStorage(storage.items)));
    return selectDatabase(store.getState());
}
