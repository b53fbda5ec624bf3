import { markHitterArchived, markPitcherArchived, upsertHitter, upsertPitcher } from '../../domain/roster';
import { createChangeThunk } from '../createChangeThunk';

export const savePitcher = createChangeThunk('pitchers/saved', upsertPitcher);
export const setPitcherArchived = createChangeThunk('pitchers/archiveChanged', markPitcherArchived);
export const saveHitter = createChangeThunk('hitters/saved', upsertHitter);
export const setHitterArchived = createChangeThunk('hitters/archiveChanged', markHitterArchived);
