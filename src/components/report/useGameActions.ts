import { useRouter } from 'expo-router';
import type { Game } from '../../domain/model';
import { useGoBack } from '../../hooks/useGoBack';
import type { MenuAction } from '../cardList';
import { useDeleteGame } from '../games/useDeleteGame';
import { useReopenGame } from '../games/useReopenGame';
import { useSendToPhone } from '../import/useSendToPhone';

/** Returns the entries of the report's menu. */
export function useGameActions({ id, status }: Game): MenuAction[] {
    const router = useRouter();
    const goBack = useGoBack();
    const deleteGame = useDeleteGame();
    const reopenGame = useReopenGame();
    const { sendGame } = useSendToPhone();
    const reopenAction: MenuAction = {
        id: 'reopen',
        label: 'Reopen game',
        description: 'Chart more pitches',
        icon: 'restore',
        onPress: () => reopenGame(id),
    };
    return [
        {
            id: 'log',
            label: 'Pitch log',
            description: 'Fix, add or remove any pitch',
            icon: 'format-list-numbered',
            onPress: () => router.push(`/game/${id}/log`),
        },
        {
            id: 'replay',
            label: 'Replay',
            description: 'Step through the game',
            icon: 'play-outline',
            onPress: () => router.push(`/game/${id}/replay`),
        },
        {
            id: 'velocities',
            label: 'Enter velocities',
            description: 'The whole game in one list',
            icon: 'speedometer',
            onPress: () => router.push(`/game/${id}/velocities`),
        },
        {
            id: 'send',
            label: 'Send to another phone',
            description: 'For a coach who uses Moundside',
            icon: 'cellphone-arrow-down',
            onPress: () => sendGame(id),
        },
        ...(status === 'final' ? [reopenAction] : []),
        {
            id: 'delete',
            label: 'Delete game',
            icon: 'delete-outline',
            isDestructive: true,
            onPress: async () => {
                if (!(await deleteGame(id))) return;
                // Live Tracking of an active game is below the report in the stack.
                if (status === 'active') router.dismissTo('/');
                else goBack();
            },
        },
    ];
}
