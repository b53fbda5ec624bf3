import { removeNote, upsertNote } from '../../domain/scouting';
import { createChangeThunk } from '../createChangeThunk';

export const saveNote = createChangeThunk('scoutingNotes/saved', upsertNote);
export const deleteNote = createChangeThunk('scoutingNotes/deleted', removeNote);
