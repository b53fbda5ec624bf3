import type { ReactNode } from 'react';
import { findSuspension } from '../../domain/gameEditing';
import type { Game } from '../../domain/model';
import { useToday } from '../../hooks/useToday';
import { AppButton, AppText, Sheet } from '../common';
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
    const today = useToday();
    if (game.date === today && editor.state.date === today) {
        return (
            <Sheet
                title="Stopping for today?"
                footer={<AppButton label="Got it" onPress={onClose} />}
                onClose={onClose}
                testID="game-day-sheet"
            >
                <AppText>
                    Leave the game open. When play goes on, tap “Resuming today?” so that new pitches count toward rest from that
                    day.
                </AppText>
                <AppText tone="muted">
                    If another game comes first, end this one and reopen it later from its report. It keeps its count, runners and
                    score.
                </AppText>
            </Sheet>
        );
    }
    return <GameDaySheet editor={editor} entryIndex={entryIndex} suggestedDay={suspension?.recordedDay} onClose={onClose} />;
}
