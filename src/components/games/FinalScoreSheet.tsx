import { useState, type ReactNode } from 'react';
import { getGameScore } from '../../domain/game';
import type { Game } from '../../domain/model';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { endGame } from '../../state/games/gameThunks';
import { AppButton, Sheet } from '../common';
import { ScoreSteppers } from './ScoreSteppers';

interface FinalScoreSheetProps {
    game: Game;
    onClose: () => void;
}

/** Ends an active game at a confirmed score, or edits the score of a final one. */
export function FinalScoreSheet({ game, onClose }: FinalScoreSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const [score, setScore] = useState(getGameScore(useDatabase(), game));
    const isActive = game.status === 'active';

    function saveScore(): void {
        onClose();
        dispatch(endGame({ gameId: game.id, score }));
    }

    return (
        <Sheet
            title="Final score"
            subtitle={isActive ? 'You can change it later, or reopen the game.' : undefined}
            onClose={onClose}
            footer={<AppButton label={isActive ? 'End game' : 'Save score'} onPress={saveScore} testID="confirm-button" />}
        >
            <ScoreSteppers opponent={game.opponent} score={score} onChange={(changes) => setScore({ ...score, ...changes })} />
        </Sheet>
    );
}
