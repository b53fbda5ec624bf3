import { assignPitchVelocities, reactivateGame } from '../../domain/gameEditing';
import { createChangeThunk } from '../createChangeThunk';

export const setPitchVelocities = createChangeThunk('outings/velocitiesSet', assignPitchVelocities);
export const reopenGame = createChangeThunk('games/reopened', reactivateGame);
