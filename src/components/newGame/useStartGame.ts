import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { findActiveGame, getGameScore } from '../../domain/game';
import type { Game } from '../../domain/model';
import type { GameSetup } from '../../domain/roster';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { startGameFromSetup } from '../../state/roster/rosterThunks';

/**
 * Returns a function that starts a game and replaces the route with Live Tracking. It asks first when another game is active.
 * Until then, leaving the screen asks for confirmation while `isDirty`.
 */
export function useStartGame(isDirty: boolean): (setup: GameSetup) => Promise<void> {
    const router = useRouter();
    const dispatch = useAppDispatch();
    const database = useDatabase();
    const confirm = useConfirm();
    const releaseGuard = useDiscardGuard(isDirty);
    // A second press during the transition would finish the game that the first one started.
    const hasStarted = useRef(false);

    function openLiveTracking(gameId: string): void {
        releaseGuard();
        router.replace(`/game/${gameId}/live`);
    }

    function confirmFinishing(activeGame: Game): Promise<boolean> {
        const { ourRuns, theirRuns } = getGameScore(database, activeGame);
        return confirm({
            title: `Finish the game vs ${activeGame.opponent}?`,
            message: `Only one game can be in progress. That one ends ${ourRuns}-${theirRuns} with every pitch kept, and you can change the score in its report.`,
            confirmLabel: 'Finish it and start',
            alternative: { label: 'Go back to that game', onPress: () => openLiveTracking(activeGame.id) },
        });
    }

    return async (setup) => {
        if (hasStarted.current) return;
        const activeGame = findActiveGame(database.games);
        if (activeGame && !(await confirmFinishing(activeGame))) return;
        hasStarted.current = true;
        openLiveTracking(dispatch(startGameFromSetup(setup)));
    };
}
