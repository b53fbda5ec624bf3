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

export function editGame(input: GameEditInput): AppThunk {
    return (dispatch) => void dispatch(editRecordAdded(dispatch(commitEdits(input)).record));
}

/** `record` must be the last record of the edit history. */
export function undoGameEdit(record: EditRecord): AppThunk {
    return (dispatch) => {
        dispatch(commitRevert(record));
        dispatch(editRecordRemoved());
    };
}
