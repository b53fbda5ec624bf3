import type { ChangeSet } from '../../domain/database';
import { revertImport, type AppliedImport } from '../../importers/plan/undoImport';
import { createChangeAction } from '../changeActions';
import { createChangeThunk } from '../createChangeThunk';
import { saveDatabase } from '../persistence/persistenceThunks';
import { selectDatabase } from '../selectDatabase';
import type { AppThunk } from '../store';

const importApplied = createChangeAction('imports/applied');

/** Applies the changes of an import plan. Resolves after the attempt to store them. */
export function applyImport(changes: ChangeSet): AppThunk<Promise<AppliedImport>> {
    return async (dispatch, getState) => {
        const previousDatabase = selectDatabase(getState());
        dispatch(importApplied(changes));
        await dispatch(saveDatabase());
        return { previousDatabase, changes };
    };
}

export const undoImport = createChangeThunk('imports/undone', revertImport);
