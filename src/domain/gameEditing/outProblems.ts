import { isEventOfKind, type GameReplay, type GameState, type GameStep } from '../game';
import { formatOrdinal, formatQuantity } from '../labels';
import { getAppearanceSpans, type AppearanceSpan } from './appearanceSpans';
import { isAnonymousEntry } from './entryFilters';
import { createEventFix, KEEP_LABEL, type LogProblem, type ProblemFix } from './logProblem';

interface StoredSituation extends Pick<GameState, 'inning' | 'outs' | 'runners'> {
    /** Absent for an appearance that was deleted with a player, whose situation cannot be recounted. */
    readonly paId?: string;
}

function describeMismatch(
    { paId, ...stored }: StoredSituation,
    folded: GameState,
    entryIndex: number
): Omit<LogProblem, 'entryIndex'> {
    const foldedInning = formatOrdinal(folded.inning);
    const listRecountFixes = (label: string): ProblemFix[] => (paId ? [{ label, edits: [{ kind: 'recountInning', paId }] }] : []);
    const createOutFix = (outsOnPlay: number, runnersAfter: number): ProblemFix =>
        createEventFix(outsOnPlay === 1 ? 'Add an out on the bases' : `Add ${outsOnPlay} outs on the bases`, entryIndex, {
            kind: 'runnerChange',
            cause: 'thrownOut',
            outsOnPlay,
            runsOnPlay: 0,
            runnersAfter,
        });
    const keepFix = createEventFix(KEEP_LABEL, entryIndex, { kind: 'stateCorrection', correction: stored });

    if (stored.inning < folded.inning) {
        return {
            message: `The ${formatOrdinal(stored.inning)} already has three outs here.`,
            fixes: [keepFix, ...listRecountFixes(`Move to the ${foldedInning}`)],
        };
    }
    if (stored.inning === folded.inning) {
        const missingCount = stored.outs - folded.outs;
        return {
            message: `The next hitter is charted with ${formatQuantity(stored.outs, 'out')}, but the plays add up to ${folded.outs}.`,
            fixes: [
                ...listRecountFixes('Recount the inning'),
                missingCount > 0 ? createOutFix(missingCount, stored.runners) : keepFix,
            ],
        };
    }
    return {
        message: `The ${foldedInning} ends with ${formatQuantity(folded.outs, 'out')}.`,
        fixes: [
            createOutFix(3 - folded.outs, 0),
            createEventFix('It ended early', entryIndex, { kind: 'inningEnd' }),
            ...listRecountFixes(`Still the ${foldedInning}`),
        ],
    };
}

/** Finds an event that ended the inning while the appearance of `span` went on. */
function listInterruptions({ steps, firstIndex }: AppearanceSpan): LogProblem[] {
    const offset = steps.findIndex(
        ({ entry, after }) => isEventOfKind(entry, 'runnerChange', 'inningEnd') && !after.openAppearance
    );
    const entryId = steps[offset]?.entry.id;
    if (!entryId) return [];
    const fix: ProblemFix = { label: 'Delete that play', edits: [{ kind: 'deleteEntry', entryId }] };
    return [{ entryIndex: firstIndex + offset + 1, message: 'That ends the inning, but the at-bat goes on.', fixes: [fix] }];
}

/** Returns the situation that overrides the fold at `step`, if it starts a plate appearance. */
function getStoredSituation(step: GameStep, spans: ReadonlyMap<string, AppearanceSpan>): StoredSituation | undefined {
    const { entry, appearance } = step;
    if (isEventOfKind(entry, 'removedPitches') && entry.startsAppearance) return entry.situation ?? undefined;
    if (!appearance || spans.get(appearance.id)?.firstStep !== step) return undefined;
    return { paId: appearance.id, inning: appearance.inning, outs: appearance.outsStart, runners: appearance.runners };
}

/** False after an appearance that was stored without its outs, and between two anonymous appearances, which no edit changes. */
function isVerifiable({ paId }: StoredSituation, { entry, appearance }: GameStep): boolean {
    if (appearance?.outsOnPlay === null || isEventOfKind(entry, 'removedPitches')) return false;
    return paId !== undefined || !isAnonymousEntry(entry);
}

export function listOutProblems({ steps }: GameReplay): LogProblem[] {
    const spans = getAppearanceSpans(steps);
    const problems = [...spans.values()].flatMap(listInterruptions);
    let playedInning = 0;
    for (const [entryIndex, step] of steps.entries()) {
        const stored = getStoredSituation(step, spans);
        if (!stored) continue;
        const precedingStep = steps[entryIndex - 1];
        const folded = precedingStep?.after;
        if (folded && (folded.inning !== stored.inning || folded.outs !== stored.outs)) {
            const skipsInning = stored.inning > folded.inning && playedInning !== folded.inning;
            if (isVerifiable(stored, precedingStep) && !skipsInning)
                problems.push({ entryIndex, ...describeMismatch(stored, folded, entryIndex) });
        }
        playedInning = stored.inning;
    }
    return problems;
}
