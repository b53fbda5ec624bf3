import groupBy from 'lodash/groupBy';
import { isEventOfKind, type GameReplay, type GameStep } from '../game';
import { getAppearanceSpans, type AppearanceSpan } from './appearanceSpans';
import { listLogProblems } from './listLogProblems';
import type { LogProblem } from './logProblem';

/** One plate appearance with the events during it, or a run of events between appearances. */
export interface LogGroup {
    readonly key: string;
    readonly inning: number;
    readonly span: AppearanceSpan | undefined;
    /** Each problem follows the step at which it occurs. */
    readonly items: (GameStep | LogProblem)[];
}

export function isLogProblem(item: GameStep | LogProblem): item is LogProblem {
    return 'fixes' in item;
}

/** False for an event that changes nothing itself: its effect is stored on a plate appearance, or it repeats the date. */
function isStepVisible({ entry, before }: GameStep): boolean {
    if (isEventOfKind(entry, 'gameResumed')) return entry.date !== before.date;
    return !isEventOfKind(entry, 'playCorrection', 'batterSideChange');
}

function getStepInning({ entry, before, after }: GameStep): number {
    return isEventOfKind(entry, 'removedPitches', 'stateCorrection') ? after.inning : before.inning;
}

/** Groups the visible steps of a game by inning and hitter, in game order. */
export function listLogGroups(replay: GameReplay): LogGroup[] {
    const spans = getAppearanceSpans(replay.steps);
    const problemsByEntryIndex = groupBy(listLogProblems(replay), 'entryIndex');
    const groups: LogGroup[] = [];
    for (const [index, step] of replay.steps.entries()) {
        if (isStepVisible(step)) {
            const span = spans.get(step.before.openAppearance?.id ?? '');
            const inning = span?.appearance.inning ?? getStepInning(step);
            const lastGroup = groups.at(-1);
            if (lastGroup?.span === span && lastGroup?.inning === inning) lastGroup.items.push(step);
            else groups.push({ key: step.entry.id, inning, span, items: [step] });
        }
        groups.at(-1)?.items.push(...(problemsByEntryIndex[index + 1] ?? []));
    }
    return groups;
}
