import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { findRecord } from '../../domain/database';
import type { Game } from '../../domain/model';
import { useDatabase } from '../../hooks/useStore';
import { MissingRecordScreen } from '../common';
import { OutingGuard } from '../recovery/OutingGuard';

interface GameRouteProps {
    renderScreen: (game: Game) => ReactNode;
}

/** Renders a screen of the game that the route's `id` names, unless that game is missing or unreadable. */
export function GameRoute({ renderScreen }: GameRouteProps): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const game = findRecord(useDatabase().games, id);
    if (!game) return <MissingRecordScreen recordLabel="game" />;
    return (
        <OutingGuard key={id} outingId={id}>
            {renderScreen(game)}
        </OutingGuard>
    );
}
