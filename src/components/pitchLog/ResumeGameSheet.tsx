import type { ReactNode } from 'react';
import { getGameReplay } from '../../domain/game';
import type { Game } from '../../domain/model';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { recordGameEntry } from '../../state/games/gameThunks';
import { GameDaySheet } from './GameDaySheet';

interface ResumeGameSheetProps {
    game: Game;
    onClose: () => void;
}

/** Sets the day to which the next pitches of an active game are charged. */
export function ResumeGameSheet({ game, onClose }: ResumeGameSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const { state } = getGameReplay(useDatabase(), game);
    return (
        <GameDaySheet
            title="When is play resuming?"
            firstDay={game.date}
            currentDay={state.date}
            onSelect={(date) => dispatch(recordGameEntry({ gameId: game.id, command: { kind: 'resume', date } }))}
            onClose={onClose}
        />
    );
}
