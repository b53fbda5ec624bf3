import type { ChangeSet, Database, RecordContext } from '../../domain/database';
import { mergeHitterRecords, removeHitter, removePitcher } from '../../domain/playerRemoval';
import { createChangeThunk } from '../createChangeThunk';
import { selectDatabase } from '../selectDatabase';
import type { AppThunk } from '../store';

/** The thunk returns whether the changes were applied: the store rejects a player's removal while a game is unreadable. */
function createRemovalThunk<Input>(
    type: string,
    computeChanges: (database: Database, input: Input, context: RecordContext) => ChangeSet
): (input: Input) => AppThunk<boolean> {
    const commitChanges = createChangeThunk(type, computeChanges);
    return (input) => (dispatch, getState) => {
        const previousDatabase = selectDatabase(getState());
        dispatch(commitChanges(input));
        return selectDatabase(getState()) !== previousDatabase;
    };
}

export const deletePitcher = createRemovalThunk('pitchers/deleted', removePitcher);
export const deleteHitter = createRemovalThunk('hitters/deleted', removeHitter);
export const mergeHitters = createRemovalThunk('hitters/merged', mergeHitterRecords);
