import {
    buildNewGameInput,
    markHitterArchived,
    markPitcherArchived,
    renameOpponent,
    upsertHitter,
    upsertPitcher,
    type GameSetup,
} from '../../domain/roster';
import { createChangeThunk, createRecordContext } from '../createChangeThunk';
import { startGame } from '../games/gameThunks';
import { selectDatabase } from '../selectDatabase';
import type { AppThunk } from '../store';

export const savePitcher = createChangeThunk('pitchers/saved', upsertPitcher);
export const setPitcherArchived = createChangeThunk('pitchers/archiveChanged', markPitcherArchived);
export const saveHitter = createChangeThunk('hitters/saved', upsertHitter);
export const setHitterArchived = createChangeThunk('hitters/archiveChanged', markHitterArchived);
export const saveOpponentName = createChangeThunk('hitters/teamRenamed', renameOpponent);

/** Stores the game and its inline hitters in one change, and returns the game id. */
export function startGameFromSetup(setup: GameSetup): AppThunk<string> {
    return (dispatch, getState, services) =>
        dispatch(startGame(buildNewGameInput(selectDatabase(getState()), setup, createRecordContext(services)))).gameId;
}
