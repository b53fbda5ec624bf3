import type { GameDraft, GameStep } from '../../../domain/game';
import { findFirstStintPitch, isEntryDeletable, type AppearanceSpan, type GameEdit } from '../../../domain/gameEditing';
import type { Pitch } from '../../../domain/model';

/** The sheet that is open over the log, with the records that it edits. */
export type LogSheet =
    | { readonly kind: 'pitch' | 'pitchActions' | 'movePitches' | 'resumeDay'; readonly pitch: Pitch }
    | { readonly kind: 'appearance' | 'hitter' | 'contact' | 'playEffect' | 'missedHitter'; readonly span: AppearanceSpan }
    | { readonly kind: 'insertPitch'; readonly span: AppearanceSpan; readonly pitchIndex: number }
    | { readonly kind: 'insertAppearance'; readonly span: AppearanceSpan; readonly hitterId: string }
    | { readonly kind: 'event'; readonly step: GameStep };

export interface LogSheetProps {
    editor: GameDraft;
    /** Closes the sheet and applies `edits` as one action. */
    onSave: (label: string, edits: readonly GameEdit[]) => void;
    /** Replaces the open sheet. */
    onOpenSheet: (sheet: LogSheet) => void;
    onClose: () => void;
}

/** Returns the sheet that edits the event of `step`, or undefined when nothing about it can change. */
export function findEventSheet(draft: GameDraft, step: GameStep): LogSheet | undefined {
    if (isEntryDeletable(step)) return { kind: 'event', step };
    const pitch = findFirstStintPitch(draft, step);
    return pitch && { kind: 'movePitches', pitch };
}
