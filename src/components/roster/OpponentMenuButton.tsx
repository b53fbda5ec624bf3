import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionMenuButton, type MenuAction } from '../cardList';
import { useSendToPhone } from '../import/useSendToPhone';

interface OpponentMenuButtonProps {
    teamName: string;
    onAddHitter: () => void;
    onRename: () => void;
}

export function OpponentMenuButton({ teamName, onAddHitter, onRename }: OpponentMenuButtonProps): ReactNode {
    const router = useRouter();
    const { sendOpponent } = useSendToPhone();
    const actions: MenuAction[] = [
        {
            id: 'new-game',
            label: 'New game against them',
            icon: 'baseball',
            onPress: () => router.push({ pathname: '/game/new', params: { opponent: teamName } }),
        },
        {
            id: 'dugout-card',
            label: 'Dugout card',
            description: 'One page on how to pitch each hitter',
            icon: 'card-text-outline',
            onPress: () => router.push({ pathname: '/dugout-card', params: { team: teamName } }),
        },
        {
            id: 'send',
            label: 'Send scouting to another phone',
            icon: 'cellphone-arrow-down',
            onPress: () => sendOpponent(teamName),
        },
        { id: 'add-hitter', label: 'Add hitters', icon: 'account-plus-outline', onPress: onAddHitter },
        { id: 'rename', label: 'Rename team', icon: 'pencil-outline', onPress: onRename },
    ];
    return <ActionMenuButton title={teamName} actions={actions} />;
}
