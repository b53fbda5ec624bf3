import { removeExternalOuting, removeRuleSet, updatePitcherRules, upsertExternalOuting, upsertRuleSet } from '../../domain/rest';
import { createChangeThunk } from '../createChangeThunk';

export const saveExternalOuting = createChangeThunk('externalOutings/saved', upsertExternalOuting);
export const deleteExternalOuting = createChangeThunk('externalOutings/deleted', removeExternalOuting);
export const saveRuleSet = createChangeThunk('restRuleSets/saved', upsertRuleSet);
export const deleteRuleSet = createChangeThunk('restRuleSets/deleted', removeRuleSet);
export const assignRuleSet = createChangeThunk('restRuleSets/assigned', updatePitcherRules);
