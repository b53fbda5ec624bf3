import { mergeHitterRecords, removeHitter, removePitcher } from '../../domain/playerRemoval';
import { createChangeThunk } from '../createChangeThunk';

export const deletePitcher = createChangeThunk('pitchers/deleted', removePitcher);
export const deleteHitter = createChangeThunk('hitters/deleted', removeHitter);
export const mergeHitters = createChangeThunk('hitters/merged', mergeHitterRecords);
