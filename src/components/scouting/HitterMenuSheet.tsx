import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { Hitter } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import { useGoBack } from '../../hooks/useGoBack';
import { ActionMenuSheet, type MenuAction } from '../cardList';
import { useSendToPhone } from '../import/useSendToPhone';
import { useDeleteHitter } from '../playerRemoval/useDeletePlayer';
import { useArchiveAction } from '../roster/useArchiveAction';

interface HitterMenuSheetProps {
    hitter: Hitter;
    onEdit: () => void;
    onMerge: () => void;
    onClose: () => void;
}

export function HitterMenuSheet({ hitter, onEdit, onMerge, onClose }: HitterMenuSheetProps): ReactNode {
    const router = useRouter();
    const goBack = useGoBack();
    const deleteHitter = useDeleteHitter();
    const { sendOpponent } = useSendToPhone();
    const archiveAction = useArchiveAction(hitter);

    async function requestDeletion(): Promise<void> {
        if (await deleteHitter(hitter.id)) goBack();
    }

    const teamActions: MenuAction[] = [
        {
            id: 'dugout-card',
            label: 'Dugout card',
            description: 'One page on his whole lineup',
            icon: 'card-text-outline',
            onPress: () => router.push({ pathname: '/dugout-card', params: { team: hitter.teamName } }),
        },
        {
            id: 'send',
            label: 'Send to another phone',
            description: 'Your scouting of his whole team',
            icon: 'cellphone-arrow-down',
            onPress: () => sendOpponent(hitter.teamName),
        },
    ];
    const actions: MenuAction[] = [
        { id: 'edit', label: 'Edit hitter', icon: 'pencil-outline', onPress: onEdit },
        {
            id: 'matchup',
            label: 'Matchup',
            description: 'A plan for one of your pitchers',
            icon: 'sword-cross',
            onPress: () => router.push({ pathname: '/matchup', params: { hitterId: hitter.id } }),
        },
        ...(hitter.teamName.trim() ? teamActions : []),
        { id: 'merge', label: 'Merge', description: 'Join two records of the same player', icon: 'call-merge', onPress: onMerge },
        archiveAction,
        { id: 'delete', label: 'Delete hitter', icon: 'delete-outline', isDestructive: true, onPress: requestDeletion },
    ];
    return <ActionMenuSheet title={formatPlayerName(hitter)} actions={actions} onClose={onClose} />;
}
