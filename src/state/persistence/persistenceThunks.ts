import pickBy from 'lodash/pickBy';
import type { StoredState } from '../../storage/DatabaseRepository';
import { NewerVersionError } from '../../storage/manifest';
import { createChangeAction, databaseReplaced } from '../changeActions';
import { selectDatabase } from '../selectDatabase';
import type { AppThunk } from '../store';
import { loadFailed, loadSucceeded, outingsRecovered, saveFailed, saveRecovered } from './persistenceSlice';

const outingsLoaded = createChangeAction('persistence/outingsLoaded');

export function applyStoredState({ database, status }: StoredState): AppThunk {
    return (dispatch) => {
        dispatch(databaseReplaced(database));
        dispatch(loadSucceeded(status));
    };
}

/** Resolves to whether the data is loaded. Does nothing after a success, so a remount cannot discard unsaved changes. */
export function loadDatabase(): AppThunk<Promise<boolean>> {
    return (dispatch, getState, { repository, enqueueTask }) =>
        enqueueTask(async () => {
            if (getState().persistence.loadStatus === 'ready') return true;
            try {
                dispatch(applyStoredState(await repository.loadDatabase()));
                void enqueueTask(() => repository.removeUnreferencedKeys());
                return true;
            } catch (error) {
                dispatch(loadFailed(error instanceof NewerVersionError ? 'newerVersion' : 'unreadable'));
                return false;
            }
        });
}

/** Stores whatever is not stored when its turn comes, so queued saves coalesce. Resolves to whether that succeeded. */
export function saveDatabase(): AppThunk<Promise<boolean>> {
    return (dispatch, getState, { repository, enqueueTask }) =>
        enqueueTask(async () => {
            if (getState().persistence.loadStatus !== 'ready') return false;
            try {
                await repository.saveDatabase(selectDatabase(getState()));
            } catch {
                if (!getState().persistence.hasUnsavedChanges) dispatch(saveFailed());
                return false;
            }
            if (getState().persistence.hasUnsavedChanges) dispatch(saveRecovered());
            return true;
        });
}

/** Reads the damaged outings again. Resolves to the ids of those that are still unreadable. */
export function reloadDamagedOutings(): AppThunk<Promise<readonly string[]>> {
    return (dispatch, getState, { repository, enqueueTask }) =>
        enqueueTask(async () => {
            const getDamagedOutingIds = (): readonly string[] => getState().persistence.damagedOutingIds;
            const { logs, newHittersByName } = await repository.loadOutings(getDamagedOutingIds());
            // An outing that was deleted during the read is no longer listed.
            const outings = pickBy(logs, (_log, outingId) => getDamagedOutingIds().includes(outingId));
            dispatch(outingsRecovered(Object.keys(outings)));
            dispatch(outingsLoaded({ outings, upsert: { hitters: [...newHittersByName.values()].flat() } }));
            return getDamagedOutingIds();
        });
}
