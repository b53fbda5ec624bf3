import { removeSequence, upsertSequence } from '../../domain/sequences';
import { createChangeThunk } from '../createChangeThunk';

export const saveSequence = createChangeThunk('pitchSequences/saved', upsertSequence);
export const deleteSequence = createChangeThunk('pitchSequences/deleted', removeSequence);
