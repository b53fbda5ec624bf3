import { advanceCount, clampCount, getCountOutcome, isSameCount, type Count } from '../count';
import { isEventOfKind, isGameEvent, type GameEntry, type GameStep } from '../game';
import type { Outcome, Pitch, PitchResult } from '../model';
import type { AppearanceSpan } from './appearanceSpans';

/** How a pitch or an automatic call ends its plate appearance by rule. */
export type ForcedEnding = 'BB' | 'K' | 'inPlay';

const ENDING_OUTCOMES: Record<ForcedEnding, readonly Outcome[]> = {
    BB: ['BB', 'HBP'],
    K: ['K'],
    inPlay: ['1B', '2B', '3B', 'HR', 'out', 'ROE'],
};

export function isOutcomeOfEnding(outcome: Outcome, ending: ForcedEnding): boolean {
    return ENDING_OUTCOMES[ending].includes(outcome);
}

/** Returns the result of a pitch or an automatic call, and null for any other entry. */
export function getCountedResult(entry: GameEntry): PitchResult | null {
    if (!isGameEvent(entry)) return entry.result;
    return entry.kind === 'automaticCall' ? entry.call : null;
}

export function getForcedEnding({ entry, before }: GameStep): ForcedEnding | null {
    const result = getCountedResult(entry);
    return result === 'inPlay' ? result : result && getCountOutcome(advanceCount(before, result));
}

/** Returns the count at which `span` starts, or null when that is the folded count. */
export function getOwnStartCount({ firstStep: { before }, precedingState }: AppearanceSpan): Count | null {
    return precedingState && isSameCount(precedingState, before) ? null : { balls: before.balls, strikes: before.strikes };
}

/** Returns the pitches of `span` whose count changes when it is recounted from `startCount`, with their new counts. */
export function listRecountedPitches({ steps, appearance }: AppearanceSpan, startCount: Count): Pitch[] {
    const recountedPitches: Pitch[] = [];
    let count = clampCount(startCount);
    for (const { entry, appearance: stepAppearance } of steps) {
        const result = stepAppearance === appearance ? getCountedResult(entry) : null;
        if (result) {
            if (!isGameEvent(entry) && !isSameCount(entry, count)) recountedPitches.push({ ...entry, ...count });
            count = clampCount(advanceCount(count, result));
        } else if (isEventOfKind(entry, 'stateCorrection')) {
            count = clampCount({ ...count, ...entry.correction });
        } else if (isEventOfKind(entry, 'removedPitches')) {
            count = clampCount(entry);
        }
    }
    return recountedPitches;
}
