import { isGameEvent, OPEN_APPEARANCE_FIELDS, type ChartedAppearance, type GameReplay, type GameStep } from '../../domain/game';
import { isLogProblem, listLogGroups, type AppearanceSpan } from '../../domain/gameEditing';

export interface ReplayFrame {
    readonly step: GameStep;
    /** The appearance at bat. An event between two appearances belongs to the next one. */
    readonly span: AppearanceSpan;
    readonly showsField: boolean;
}

/** Returns the `seq` of the pitch of `frame`, or of the last pitch before its event. */
export function getFramePitchSeq({ step: { entry } }: ReplayFrame): number {
    return isGameEvent(entry) ? entry.afterPitchSeq : entry.seq;
}

/** Returns the appearance of `frame` as far as it has been played. */
export function getFrameAppearance(frame: ReplayFrame): ChartedAppearance {
    const { span } = frame;
    const pitches = span.pitches.filter(({ seq }) => seq <= getFramePitchSeq(frame));
    return pitches.length < span.pitches.length ? { pitches, appearance: { ...span.appearance, ...OPEN_APPEARANCE_FIELDS } } : span;
}

/** Lists every visible step from the first entry of the first plate appearance on. */
export function listReplayFrames(replay: GameReplay, includesFieldFrames: boolean): ReplayFrame[] {
    const groups = listLogGroups(replay);
    const lastSpan = groups.findLast(({ span }) => span)?.span;
    if (!lastSpan) return [];
    const playedGroups = groups.slice(groups.findIndex(({ span }) => span));
    return playedGroups.flatMap(({ items }, index) => {
        const span = playedGroups.slice(index).find((group) => group.span)?.span ?? lastSpan;
        return items.flatMap((step) => {
            if (isLogProblem(step)) return [];
            const hasFieldFrame = includesFieldFrames && step.closesAppearance && span.appearance.fieldLocation !== null;
            return (hasFieldFrame ? [false, true] : [false]).map((showsField) => ({ step, span, showsField }));
        });
    });
}
