import times from 'lodash/times';
import { advanceCount, clampCount } from '../count';
import { isEventOfKind, isGameEvent, type GameReplay, type GameStep } from '../game';
import { formatQuantity, OUTCOME_LABELS, type EntryResult } from '../labels';
import type { Outcome } from '../model';
import { findJoinableSpan } from './appearanceEdits';
import { findNextSpan, type AppearanceSpan } from './appearanceSpans';
import { isAnonymousEntry } from './entryFilters';
import { UNKNOWN_PITCH_DETAILS, type GameEdit } from './gameEdit';
import { createEventFix, KEEP_LABEL, type LogProblem, type ProblemFix } from './logProblem';
import { inferPlayKind } from './propagateSituations';
import { getCountedResult, getForcedEnding, isOutcomeOfEnding, listRecountedPitches, type ForcedEnding } from './recountAppearance';

const ENDING_LABELS: Record<ForcedEnding, string> = { BB: 'ball four', K: 'strike three', inPlay: 'a ball in play' };
const FINAL_RESULTS: Partial<Record<Outcome, { results: readonly EntryResult[]; label: string }>> = {
    K: { results: ['swingingStrike', 'calledStrike'], label: 'The last pitch was a miss' },
    BB: { results: ['ball'], label: 'The last pitch was a ball' },
    HBP: { results: ['hitByPitch'], label: 'The last pitch hit him' },
};

function createInsertion({ appearance }: AppearanceSpan, pitchIndex: number, result: EntryResult): GameEdit {
    return { kind: 'insertPitch', paId: appearance.id, pitchIndex, details: { ...UNKNOWN_PITCH_DETAILS, result } };
}

/** Lists the fix that gives the pitch of `step` the result that the outcome of its appearance needs, unless it has one. */
function listResultFixes(span: AppearanceSpan, { entry }: GameStep): ProblemFix[] {
    const { outcome } = span.appearance;
    const { results, label } = FINAL_RESULTS[outcome] ?? { results: ['inPlay'], label: 'The last pitch was in play' };
    if (isGameEvent(entry) || outcome === 'incomplete' || results.includes(entry.result)) return [];
    const play = outcome === 'K' || outcome === 'BB' ? undefined : (inferPlayKind(span) ?? outcome);
    return [{ label, edits: [{ kind: 'changePitch', pitchId: entry.id, details: { result: results[0], play } }] }];
}

function findEarlyEnding({ steps, firstIndex }: AppearanceSpan, countedSteps: readonly GameStep[]): LogProblem | null {
    for (const [countedIndex, step] of countedSteps.slice(0, -1).entries()) {
        const ending = getForcedEnding(step);
        const offset = steps.indexOf(step) + 1;
        // A correction directly after the entry records that the at-bat really went on.
        if (!ending || isEventOfKind(steps[offset]?.entry, 'stateCorrection')) continue;
        const entryId = step.entry.id;
        const entryIndex = firstIndex + offset;
        const deletions = countedSteps
            .slice(countedIndex + 1)
            .map(({ entry }): GameEdit => ({ kind: 'deleteEntry', entryId: entry.id }));
        const laterText = deletions.length === 1 ? 'the next pitch' : `the next ${deletions.length} pitches`;
        const endingEdit: GameEdit = { kind: 'endAppearanceAt', entryId, play: ending === 'inPlay' ? 'out' : ending };
        const fixes: ProblemFix[] = [];
        if (ending !== 'BB' && !isGameEvent(step.entry)) {
            fixes.push({ label: 'It was a foul', edits: [{ kind: 'changePitch', pitchId: entryId, details: { result: 'foul' } }] });
        }
        if (ending !== 'inPlay') fixes.push({ label: `Give ${laterText} to the next hitter`, edits: [endingEdit] });
        fixes.push(
            { label: `Delete ${laterText}`, edits: deletions },
            createEventFix(KEEP_LABEL, entryIndex, { kind: 'stateCorrection', correction: clampCount(step.after) })
        );
        return { entryIndex, message: `That is ${ENDING_LABELS[ending]}, but the at-bat goes on.`, fixes };
    }
    return null;
}

/** Describes what the outcome of `span` lacks, with the fix that adds pitches of unknown type and location. */
function describeMissingPitches(span: AppearanceSpan, { entry, before }: GameStep): { message: string; fix: ProblemFix } {
    const { appearance, pitches } = span;
    const result = getCountedResult(entry) ?? 'foul';
    if (appearance.outcome !== 'K' && appearance.outcome !== 'BB') {
        const isHitBatter = appearance.outcome === 'HBP';
        const edits = [createInsertion(span, pitches.length, isHitBatter ? 'hitByPitch' : 'inPlay')];
        return {
            message: `${OUTCOME_LABELS[appearance.outcome]}, but ${isHitBatter ? 'no pitch hit him' : 'no ball was put in play'}.`,
            fix: { label: 'Add the missed pitch', edits },
        };
    }
    const isWalk = appearance.outcome === 'BB';
    const { balls, strikes } = advanceCount(before, result);
    const noun = isWalk ? 'ball' : 'strike';
    const missingCount = isWalk ? 4 - balls : 3 - strikes;
    // A last pitch that can end the at-bat stays last.
    const staysLast = !isGameEvent(entry) && result !== 'foul' && isWalk === (result === 'ball');
    const edits = times(missingCount, () =>
        createInsertion(span, pitches.length - Number(staysLast), isWalk ? 'ball' : 'calledStrike')
    );
    return {
        message: `${OUTCOME_LABELS[appearance.outcome]} with ${formatQuantity(isWalk ? balls : strikes, noun)}.`,
        fix: { label: missingCount === 1 ? `Add a missed ${noun}` : `Add ${missingCount} missed ${noun}s`, edits },
    };
}

/** The fixes for an appearance that ended too soon: the hitter is still up, or the next hitter's pitches were his. */
function listContinuationFixes(replay: GameReplay, span: AppearanceSpan): ProblemFix[] {
    const paId = span.appearance.id;
    if (!findNextSpan(replay, span))
        return [{ label: 'Not over yet', edits: [{ kind: 'changeOutcome', paId, play: 'incomplete' }] }];
    return findJoinableSpan(replay, span)
        ? [{ label: 'The next at-bat was still his', edits: [{ kind: 'joinNextAppearance', paId }] }]
        : [];
}

function findUnsupportedOutcome(replay: GameReplay, span: AppearanceSpan, finalStep: GameStep): LogProblem | null {
    const { appearance, firstStep, lastStep } = span;
    const paId = appearance.id;
    const entryIndex = span.lastIndex + 1;
    if (lastStep !== finalStep || (appearance.outcome === 'HBP' && getCountedResult(finalStep.entry) === 'ball')) return null;
    const otherFixes = [
        ...listContinuationFixes(replay, span),
        createEventFix(KEEP_LABEL, entryIndex, { kind: 'appearanceEnd', paId }),
    ];
    if (appearance.outcome === 'incomplete') {
        const nextSpan = findNextSpan(replay, span);
        const isAbandoned =
            nextSpan?.precedingState?.openAppearance === appearance && nextSpan.appearance.inning === appearance.inning;
        return isAbandoned ? { entryIndex, message: 'This at-bat has no ending.', fixes: otherFixes } : null;
    }
    const { message, fix } = describeMissingPitches(span, finalStep);
    const isMiscounted = listRecountedPitches(span, firstStep.before).length > 0;
    const recountFix: ProblemFix = { label: 'Recount the at-bat', edits: [{ kind: 'recountAppearance', paId }] };
    const isCountOutcome = appearance.outcome === 'K' || appearance.outcome === 'BB';
    const pitchFixes = isCountOutcome ? [isMiscounted ? recountFix : fix] : [...listResultFixes(span, finalStep), fix];
    return { entryIndex, message, fixes: [...pitchFixes, ...otherFixes] };
}

/** Returns the first contradiction between the pitches of `span` and its outcome. */
export function findCountProblem(replay: GameReplay, span: AppearanceSpan): LogProblem | null {
    const { appearance } = span;
    const entryIndex = span.lastIndex + 1;
    const countedSteps = span.steps.filter((step) => step.appearance === appearance && getCountedResult(step.entry));
    const finalStep = countedSteps.at(-1);
    const earlyEnding = findEarlyEnding(span, countedSteps);
    const hasAnonymousEnding = appearance.outcome === 'incomplete' && isAnonymousEntry(replay.steps[entryIndex]?.entry);
    if (earlyEnding || !finalStep || hasAnonymousEnding) return earlyEnding;

    const ending = getForcedEnding(finalStep);
    if (!ending) return findUnsupportedOutcome(replay, span, finalStep);
    if (isOutcomeOfEnding(appearance.outcome, ending)) return null;
    const fixes = (ending === 'inPlay' ? (['out', '1B'] as const) : [ending]).map((play): ProblemFix => ({
        label: `Change to ${OUTCOME_LABELS[play].toLowerCase()}`,
        edits: [{ kind: 'endAppearanceAt', entryId: finalStep.entry.id, play }],
    }));
    const message = `The at-bat ends on ${ENDING_LABELS[ending]}, but it is charted as “${OUTCOME_LABELS[appearance.outcome]}”.`;
    return { entryIndex, message, fixes: [...listResultFixes(span, finalStep), ...fixes] };
}
