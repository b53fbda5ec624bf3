import { createAttempt, removeScenario, upsertPitchScenario, upsertScenario } from '../../domain/practice';
import { createChangeThunk } from '../createChangeThunk';

export const saveScenario = createChangeThunk('practiceScenarios/saved', upsertScenario);
export const savePitchScenario = createChangeThunk('practiceScenarios/savedFromPitch', upsertPitchScenario);
export const deleteScenario = createChangeThunk('practiceScenarios/deleted', removeScenario);
export const recordAttempt = createChangeThunk('practiceAttempts/recorded', createAttempt);
