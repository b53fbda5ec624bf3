import type { GameReplay, GameStep } from '../game';
import { formatOrdinal, formatQuantity } from '../labels';
import { getAppearanceSpans, type AppearanceSpan } from './appearanceSpans';
import { isEventOfKind } from './entryFilters';
import { createEventFix, KEEP_LABEL, type LogProblem, type ProblemFix } from './logProblem';

type Mismatch = Pick<LogProblem, 'message' | 'fixes'>;

/** Compares the inning and outs stored on the appearance of `span` with those that `precedingStep` leaves. */
function findMismatch({ appearance, firstIndex }: AppearanceSpan, precedingStep: GameStep, playedInning: number): Mismatch | null {
    const { inning, outsStart, runners } = appearance;
    const folded = precedingStep.after;
    const createRecountFix = (label: string): ProblemFix => ({ label, edits: [{ kind: 'recountInning', paId: appearance.id }] });
    const createOutFix = (outsOnPlay: number, runnersAfter: number): ProblemFix =>
        createEventFix(outsOnPlay === 1 ? 'Add an out on the bases' : `Add ${outsOnPlay} outs on the bases`, firstIndex, {
            kind: 'runnerChange',
            cause: 'thrownOut',
            outsOnPlay,
            runsOnPlay: 0,
            runnersAfter,
        });
    const keepFix = createEventFix(KEEP_LABEL, firstIndex, {
        kind: 'stateCorrection',
        correction: { inning, outs: outsStart, runners },
    });

    if (inning < folded.inning) {
        const fixes = [keepFix, createRecountFix(`Move to the ${formatOrdinal(folded.inning)}`)];
        return { message: `The ${formatOrdinal(inning)} already has three outs here.`, fixes };
    }
    if (inning === folded.inning) {
        return {
            message: `The next hitter is charted with ${formatQuantity(outsStart, 'out')}, but the plays add up to ${folded.outs}.`,
            fixes: [
                createRecountFix('Recount the inning'),
                outsStart > folded.outs ? createOutFix(outsStart - folded.outs, runners) : keepFix,
            ],
        };
    }
    // An inning with no charted appearance was skipped, not cut short.
    if (playedInning !== folded.inning) return null;
    return {
        message: `The ${formatOrdinal(folded.inning)} ends with ${formatQuantity(folded.outs, 'out')}.`,
        fixes: [
            createOutFix(3 - folded.outs, 0),
            createEventFix('It ended early', firstIndex, { kind: 'inningEnd' }),
            createRecountFix(`Still the ${formatOrdinal(folded.inning)}`),
        ],
    };
}

/** Finds an event that ended the inning while the appearance of `span` went on. */
function findInterruption({ steps, firstIndex }: AppearanceSpan): LogProblem | null {
    const offset = steps.findIndex(
        ({ entry, after }) => isEventOfKind(entry, 'runnerChange', 'inningEnd') && !after.openAppearance
    );
    const step = steps[offset];
    if (!step) return null;
    return {
        entryIndex: firstIndex + offset + 1,
        message: 'That ends the inning, but the at-bat goes on.',
        fixes: [{ label: 'Delete that play', edits: [{ kind: 'deleteEntry', entryId: step.entry.id }] }],
    };
}

export function listOutProblems({ steps }: GameReplay): LogProblem[] {
    const problems: LogProblem[] = [];
    let playedInning = 0;
    for (const span of getAppearanceSpans(steps).values()) {
        const { appearance, firstIndex } = span;
        const precedingStep = steps[firstIndex - 1];
        // A play with null `outsOnPlay` was stored without its outs, so any situation may follow it.
        const isComparable = precedingStep !== undefined && precedingStep.appearance?.outsOnPlay !== null;
        if (
            isComparable &&
            (precedingStep.after.inning !== appearance.inning || precedingStep.after.outs !== appearance.outsStart)
        ) {
            const mismatch = findMismatch(span, precedingStep, playedInning);
            if (mismatch) problems.push({ entryIndex: firstIndex, ...mismatch });
        }
        const interruption = findInterruption(span);
        if (interruption) problems.push(interruption);
        playedInning = appearance.inning;
    }
    return problems;
}
