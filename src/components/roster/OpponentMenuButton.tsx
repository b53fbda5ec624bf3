import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionMenuButton, type MenuAction } from '../cardList';

interface OpponentMenuButtonProps {
    teamName: string;
}

export function OpponentMenuButton({ teamName }: OpponentMenuButtonProps): ReactNode {
    const router = useRouter();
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
    ];
    return <ActionMenuButton title={teamName} actions={actions} />;
}
