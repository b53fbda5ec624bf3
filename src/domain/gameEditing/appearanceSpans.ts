import { isGameEvent, type ChartedAppearance, type GameReplay, type GameState, type GameStep } from '../game';
import { memoizeByIdentity } from '../memoize';
import type { PlateAppearance } from '../model';

/** The range of steps from the first entry of a plate appearance to its last. */
export interface AppearanceSpan extends ChartedAppearance {
    readonly firstIndex: number;
    readonly lastIndex: number;
    readonly firstStep: GameStep;
    readonly lastStep: GameStep;
    /** Includes the events that occurred between the appearance's own entries. */
    readonly steps: readonly GameStep[];
    /** The state that the earlier entries add up to, before stored values override it. Undefined at the first entry. */
    readonly precedingState: GameState | undefined;
}

/** Returns the spans by plate appearance id, in game order. */
export const getAppearanceSpans = memoizeByIdentity((steps: GameReplay['steps']): ReadonlyMap<string, AppearanceSpan> => {
    const bounds = new Map<PlateAppearance, Pick<AppearanceSpan, 'firstIndex' | 'firstStep' | 'lastIndex' | 'lastStep'>>();
    for (const [index, step] of steps.entries()) {
        if (!step.appearance) continue;
        const { firstIndex, firstStep } = bounds.get(step.appearance) ?? { firstIndex: index, firstStep: step };
        bounds.set(step.appearance, { firstIndex, firstStep, lastIndex: index, lastStep: step });
    }
    return new Map(
        [...bounds].map(([appearance, bound]) => {
            const spanSteps = steps.slice(bound.firstIndex, bound.lastIndex + 1);
            const pitches = spanSteps.flatMap(({ entry }) => (!isGameEvent(entry) && entry.paId === appearance.id ? [entry] : []));
            const precedingState = steps[bound.firstIndex - 1]?.after;
            return [appearance.id, { ...bound, appearance, pitches, steps: spanSteps, precedingState }];
        })
    );
});

export function getAppearanceSpan({ steps }: GameReplay, paId: string | null): AppearanceSpan {
    const span = getAppearanceSpans(steps).get(paId ?? '');
    if (!span) throw new Error(`No entry has paId "${paId}".`);
    return span;
}

export function findNextSpan({ steps }: GameReplay, { lastIndex }: AppearanceSpan): AppearanceSpan | undefined {
    return [...getAppearanceSpans(steps).values()].find(({ firstIndex }) => firstIndex > lastIndex);
}

export function getStepPosition({ steps }: GameReplay, entryId: string): { step: GameStep; index: number } {
    const index = steps.findIndex(({ entry }) => entry.id === entryId);
    const step = steps[index];
    if (!step) throw new Error(`No entry has id "${entryId}".`);
    return { step, index };
}
