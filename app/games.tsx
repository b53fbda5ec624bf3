import type { ReactNode } from 'react';
import { Screen } from '../src/components/common';
import { GameList } from '../src/components/games/GameList';

export default function GamesRoute(): ReactNode {
    return (
        <Screen title="All Games" scrolls={false}>
            <GameList />
        </Screen>
    );
}
