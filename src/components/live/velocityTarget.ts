import { isGameEvent, type GameStep } from '../../domain/game';
import type { Pitch } from '../../domain/model';
import type { LiveGame } from './useLiveGame';
import type { PitchEntry } from './usePitchEntry';

type PitchStep = GameStep & { readonly entry: Pitch };

/** Returns the saved pitch that a velocity goes to: the last one, until a zone is chosen for the next. */
export function findVelocityStep({ steps }: LiveGame, { zone, velocity }: PitchEntry): PitchStep | undefined {
    return zone === undefined && velocity === null
        ? steps.findLast((step): step is PitchStep => !isGameEvent(step.entry))
        : undefined;
}
