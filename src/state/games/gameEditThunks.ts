import { getOutingLog, type OutingLog } from '../../domain/database';
import {
    applyGameEdits,
    assignPitchVelocities,
    reactivateGame,
    revertGameEdit,
    type EditRecord,
    type GameEditInput,
} from '../../domain/gameEditing';
import { createChangeThunk } from '../createChangeThunk';
import type { AppThunk } from '../store';
import { editRecordAdded, editRecordRemoved } from './editHistorySlice';

export const setPitchVelocities = createChangeThunk('outings/velocitiesSet', assignPitchVelocities);
export const reopenGame = createChangeThunk('games/reopened', reactivateGame);

const commitEdits = createChangeThunk('games/edited', applyGameEdits);
const commitRevert = createChangeThunk('games/editUndone', revertGameEdit);

/** Does nothing unless `baseLog`, on which the edits were chosen, is still the game's log. A repeated press is thus ignored. */
export function editGame(input: GameEditInput, baseLog: OutingLog): AppThunk {
    return (dispatch, getState) => {
        if (getOutingLog(getState().outings, input.gameId) !== baseLog) return;
        dispatch(editRecordAdded(dispatch(commitEdits(input)).record));
    };
}

/** `record` must be the last record of the edit history. */
export function undoGameEdit(record: EditRecord): AppThunk {
    return (dispatch) => {
        dispatch(commitRevert(record));
        dispatch(editRecordRemoved());
    };
}
