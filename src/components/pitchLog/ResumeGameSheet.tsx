import type { ReactNode } from 'react';
import { findSuspension } from '../../domain/gameEditing';
import type { Game } from '../../domain/model';
import { GameDaySheet } from './GameDaySheet';
import { useGameEditor } from './useGameEditor';

interface ResumeGameSheetProps {
    game: Game;
    onClose: () => void;
}

/** Sets the day of the next pitches of an active game, and of those already recorded since it was suspended. */
export function ResumeGameSheet({ game, onClose }: ResumeGameSheetProps): ReactNode {
    const editor = useGameEditor(game);
    const suspension = findSuspension(editor);
    const entryIndex = suspension?.entryIndex ?? editor.steps.length;
    return <GameDaySheet editor={editor} entryIndex={entryIndex} suggestedDay={suspension?.recordedDay} onClose={onClose} />;
}
