import type { Database } from '../../domain/database';
import type { ProgressListener } from '../../domain/task';
import type { DatabaseRepository, StoredState } from '../../storage/DatabaseRepository';
import { applyStoredState, saveDatabase } from '../persistence/persistenceThunks';
import { selectDatabase } from '../selectDatabase';
import type { AppThunk } from '../store';

type Replacement = (repository: DatabaseRepository, timestamp: string) => Promise<StoredState>;

/**
 * Unlike other changes, a replacement is stored before it is shown, so a failure leaves the old state in storage and in
 * memory. Resolves to whether it succeeded.
 */
function replaceAllData(replace: Replacement, { createsSnapshot }: { createsSnapshot: boolean }): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { repository, enqueueTask, clock }) => {
        try {
            await enqueueTask(async () => {
                const isLoaded = getState().persistence.loadStatus === 'ready';
                if (createsSnapshot && isLoaded) await repository.saveDatabase(selectDatabase(getState()));
                dispatch(applyStoredState(await replace(repository, clock.getNow().toISOString())));
            });
            return true;
        } catch {
            // A save rolls back a commit that threw but may have been applied, or else shows the unsaved marker.
            await dispatch(saveDatabase());
            return false;
        }
    };
}

export function restoreDatabase(database: Database, onProgress?: ProgressListener): AppThunk<Promise<boolean>> {
    return replaceAllData((repository, timestamp) => repository.replaceDatabase(database, timestamp, onProgress), {
        createsSnapshot: true,
    });
}

/** Returns to the data that the last restore replaced. A second call redoes the restore. */
export function undoRestore(): AppThunk<Promise<boolean>> {
    return replaceAllData((repository, timestamp) => repository.swapWithSnapshot(timestamp), { createsSnapshot: true });
}

/** `incomplete` means that the data is deleted, but an unreferenced key or a cached file could not be removed. */
export type DeletionResult = 'complete' | 'incomplete' | 'failed';

export function deleteAllData(): AppThunk<Promise<DeletionResult>> {
    return async (dispatch, _getState, { repository, enqueueTask, share }) => {
        if (!(await dispatch(replaceAllData(() => repository.clearDatabase(), { createsSnapshot: false })))) return 'failed';
        const areKeysRemoved = await enqueueTask(() => repository.removeUnreferencedKeys());
        try {
            await share.clearCachedFiles();
        } catch {
            return 'incomplete';
        }
        return areKeysRemoved ? 'complete' : 'incomplete';
    };
}
