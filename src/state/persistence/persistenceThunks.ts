import { databaseReplaced } from '../changeActions';
import { selectDatabase } from '../selectDatabase';
import type { AppThunk } from '../store';
import { loadFailed, loadSucceeded, saveFailed, saveRecovered } from './persistenceSlice';

export function loadDatabase(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { repository }) => {
        try {
            dispatch(databaseReplaced(await repository.load()));
            dispatch(loadSucceeded());
        } catch {
            dispatch(loadFailed());
        }
    };
}

/** Stores whatever is not stored yet. Resolves to whether that succeeded; never rejects. */
export function saveDatabase(): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { repository }) => {
        try {
            await repository.save(() => selectDatabase(getState()));
        } catch {
            if (!getState().persistence.hasUnsavedChanges) dispatch(saveFailed());
            return false;
        }
        if (getState().persistence.hasUnsavedChanges) dispatch(saveRecovered());
        return true;
    };
}
