import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { LiveScreen } from '../../../src/components/live/LiveScreen';
import { GameRoute } from '../../../src/components/routing/GameRoute';

export default function LiveRoute(): ReactNode {
    return (
        <GameRoute
            renderScreen={(game) =>
                game.status === 'final' ? <Redirect href={`/game/${game.id}/report`} /> : <LiveScreen game={game} />
            }
        />
    );
}
