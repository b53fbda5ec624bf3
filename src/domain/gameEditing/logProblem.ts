import type { GameEventPayload } from '../model';
import type { GameEdit } from './gameEdit';

export interface ProblemFix {
    readonly label: string;
    readonly edits: readonly GameEdit[];
}

/** A result in the log that the rules do not allow. */
export interface LogProblem {
    /** The problem lies between the entries at `entryIndex - 1` and `entryIndex`. */
    readonly entryIndex: number;
    readonly message: string;
    /** The likeliest first. */
    readonly fixes: readonly ProblemFix[];
}

export const KEEP_LABEL = 'Keep as charted';

export function createEventFix(label: string, entryIndex: number, payload: GameEventPayload): ProblemFix {
    return { label, edits: [{ kind: 'insertEvent', entryIndex, payload }] };
}
