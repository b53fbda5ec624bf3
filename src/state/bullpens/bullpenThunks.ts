import {
    appendBullpenPitch,
    createBullpen,
    mirrorBullpen,
    removeBullpen,
    removeLastBullpenPitch,
    removePlan,
    truncatePlanStep,
    updateBullpen,
    upsertPlan,
} from '../../domain/bullpen';
import { createChangeThunk } from '../createChangeThunk';

export const startBullpen = createChangeThunk('bullpens/started', createBullpen);
export const recordBullpenPitch = createChangeThunk('bullpens/pitchRecorded', appendBullpenPitch);
export const undoBullpenPitch = createChangeThunk('bullpens/pitchUndone', removeLastBullpenPitch);
export const toggleBullpenSide = createChangeThunk('bullpens/sideToggled', mirrorBullpen);
export const skipPlanStep = createChangeThunk('bullpens/stepSkipped', truncatePlanStep);
export const editBullpen = createChangeThunk('bullpens/edited', updateBullpen);
export const deleteBullpen = createChangeThunk('bullpens/deleted', removeBullpen);
export const saveBullpenPlan = createChangeThunk('bullpenPlans/saved', upsertPlan);
export const deleteBullpenPlan = createChangeThunk('bullpenPlans/deleted', removePlan);
