import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { getGameReplay } from '../../domain/game';
import { countLogProblems } from '../../domain/gameEditing';
import type { IconActionProps } from '../common';
import type { OpenSheet } from './sheets/liveSheet';
import type { LiveGame } from './useLiveGame';

export function useHeaderActions({ database, game }: LiveGame, openSheet: OpenSheet): IconActionProps[] {
    const router = useRouter();
    const problemCount = useMemo(() => countLogProblems(getGameReplay(database, game)), [database, game]);
    return useMemo(
        () => [
            {
                icon: problemCount > 0 ? 'alert' : 'playlist-edit',
                label: problemCount > 0 ? `Pitch log, ${problemCount} to fix` : 'Pitch log',
                onPress: () => router.push(`/game/${game.id}/log`),
                testID: 'pitch-log-button',
            },
            { icon: 'flag-checkered', label: 'End game', onPress: () => openSheet('endGame'), testID: 'end-game-button' },
            { icon: 'dots-vertical', label: 'Game menu', onPress: () => openSheet('menu'), testID: 'game-menu-button' },
        ],
        [game.id, openSheet, problemCount, router]
    );
}
