import { formatDay } from '../../domain/calendar';
import { getOutingLog, getRecord } from '../../domain/database';
import { formatPitchQuantity, formatQuantity } from '../../domain/labels';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { deleteGame } from '../../state/games/gameThunks';

/** Returns a function that confirms and deletes a game, and resolves to whether it was deleted. */
export function useDeleteGame(): (gameId: string) => Promise<boolean> {
    const dispatch = useAppDispatch();
    const { games, outings } = useDatabase();
    const confirm = useConfirm();
    const showToast = useToast();
    return async (gameId) => {
        const { opponent, date } = getRecord(games, gameId);
        const { pitches, plateAppearances } = getOutingLog(outings, gameId);
        const contents = `${formatPitchQuantity(pitches.length)} and ${formatQuantity(plateAppearances.length, 'plate appearance')}`;
        const isConfirmed = await confirm({
            title: `Delete the game vs ${opponent}?`,
            message: `${contents} from ${formatDay(date, 'long')} will be removed from analytics, scouting and rest days. This can’t be undone.`,
            confirmLabel: 'Delete game',
            isDestructive: true,
        });
        if (!isConfirmed) return false;
        dispatch(deleteGame(gameId));
        showToast({ message: 'Game deleted' });
        return true;
    };
}
