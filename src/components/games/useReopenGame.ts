import { useRouter } from 'expo-router';
import { formatDay } from '../../domain/calendar';
import { getRecord } from '../../domain/database';
import { findActiveGame, getGameReplay, getGameScore } from '../../domain/game';
import type { CalendarDay } from '../../domain/model';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { reopenGame } from '../../state/games/gameEditThunks';

/** Returns a function that confirms, reopens a finished game and replaces the current screen with Live Tracking. */
export function useReopenGame(): (gameId: string) => Promise<void> {
    const database = useDatabase();
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const router = useRouter();
    const today = useToday();

    function describeActiveGame(): string {
        const activeGame = findActiveGame(database.games);
        if (!activeGame) return '';
        const { ourRuns, theirRuns } = getGameScore(database, activeGame);
        return `\n\nOnly one game can be live, so your game vs ${activeGame.opponent} will end at ${ourRuns}-${theirRuns}.`;
    }

    return async (gameId) => {
        const openGame = (resumeDate: CalendarDay | null): void => {
            dispatch(reopenGame({ gameId, resumeDate }));
            router.dismissTo(`/game/${gameId}/live`);
        };
        const { date } = getGameReplay(database, getRecord(database.games, gameId)).state;
        const isPastGame = date < today;
        const message = isPastGame
            ? `This game was played ${formatDay(date, 'withWeekday')}. Rest days count from the day each new pitch is thrown.`
            : 'Charting picks up where it stopped, at the same score.';
        const isConfirmed = await confirm({
            title: 'Reopen this game?',
            message: message + describeActiveGame(),
            confirmLabel: isPastGame ? `Add pitches from ${formatDay(date, 'short')}` : 'Reopen game',
            alternative: isPastGame ? { label: 'Resume play today', onPress: () => openGame(today) } : undefined,
        });
        if (isConfirmed) openGame(isPastGame ? date : null);
    };
}
