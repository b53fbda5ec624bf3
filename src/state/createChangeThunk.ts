import type { ChangeSet, Database, RecordContext } from '../domain/database';
import type { Services } from '../services/types';
import { createChangeAction } from './changeActions';
import { selectDatabase } from './selectDatabase';
import type { AppThunk } from './store';

export function createRecordContext({ ids, clock }: Pick<Services, 'ids' | 'clock'>): RecordContext {
    return { createId: () => ids.createId(), timestamp: clock.getNow().toISOString() };
}

/**
 * Binds a pure domain function to the store. The thunk computes the changes from the current database, dispatches them as
 * one action of `type`, and returns them.
 */
export function createChangeThunk<Input, Changes extends ChangeSet>(
    type: string,
    computeChanges: (database: Database, input: Input, context: RecordContext) => Changes
): (input: Input) => AppThunk<Changes> {
    const createAction = createChangeAction(type);
    return (input) => (dispatch, getState, services) => {
        const changes = computeChanges(selectDatabase(getState()), input, createRecordContext(services));
        dispatch(createAction(changes));
        return changes;
    };
}
