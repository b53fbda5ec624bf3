import { applyGameCommand, createGame, finalizeGame, removeGame, undoLastEntry, updateGameNotes } from '../../domain/game';
import { createChangeThunk } from '../createChangeThunk';

export const startGame = createChangeThunk('games/started', createGame);
export const recordGameEntry = createChangeThunk('games/entryRecorded', applyGameCommand);
export const undoGameEntry = createChangeThunk('games/entryUndone', undoLastEntry);
export const endGame = createChangeThunk('games/ended', finalizeGame);
export const setGameNotes = createChangeThunk('games/notesSet', updateGameNotes);
export const deleteGame = createChangeThunk('games/deleted', removeGame);
