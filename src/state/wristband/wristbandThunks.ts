import { generateWristbandCard, removeWristbandCard } from '../../domain/wristband';
import { createChangeThunk } from '../createChangeThunk';

export const createWristbandCard = createChangeThunk('wristbandCards/created', generateWristbandCard);
export const deleteWristbandCard = createChangeThunk('wristbandCards/deleted', removeWristbandCard);
