import { describeOutcome, describeStep, findUndoableStep } from '../../domain/game';
import { formatOrdinal, formatQuantity } from '../../domain/labels';
import type { LiveGame } from './useLiveGame';

export interface LiveStatus {
    readonly headline?: string;
    readonly detail: string;
}

/** Formats "1 ball, 2 strikes" for screen readers, which read "1-2" as a range or a date. */
export function describeCount({ balls, strikes }: LiveGame['state']): string {
    return `${formatQuantity(balls, 'ball')}, ${formatQuantity(strikes, 'strike')}`;
}

/** Describes the last entry, and announces the next hitter when it ended an appearance or an inning. */
export function getLiveStatus({ database, steps, state, hitterName }: LiveGame): LiveStatus {
    const step = findUndoableStep(steps);
    if (!step) return { detail: 'Tap the pitch, where it went, then the result.' };
    const hasInningEnded = step.after.inning === step.before.inning + 1 && !state.openAppearance;
    if (!step.closesAppearance && !hasInningEnded) return { detail: describeStep(database, step) };
    const headline = step.appearance ? describeOutcome(step.appearance) : describeStep(database, step);
    return { headline, detail: `${hasInningEnded ? `Up in the ${formatOrdinal(state.inning)}` : 'Next hitter'}: ${hitterName}` };
}
