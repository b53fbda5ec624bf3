import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { formatQuantity } from '../../domain/labels';
import type { Game } from '../../domain/model';
import { formatWinLossRecord, groupGamesByMonth, searchGames } from '../../domain/roster';
import { useDatabase } from '../../hooks/useStore';
import { CardList } from '../cardList';
import { EmptyState, SearchField } from '../common';
import { GameCard } from './GameCard';

export function GameList(): ReactNode {
    const router = useRouter();
    const { games } = useDatabase();
    const [query, setQuery] = useState('');
    const months = useMemo(() => groupGamesByMonth(games), [games]);
    const matchingMonths = useMemo(() => searchGames(months, query), [months, query]);
    if (games.length === 0) {
        return (
            <EmptyState
                icon="scoreboard-outline"
                title="No games yet"
                message="Every game you chart is kept here with its report."
                action={{ label: 'New game', onPress: () => router.push('/game/new') }}
            />
        );
    }
    return (
        <CardList
            groups={matchingMonths}
            renderCard={(game: Game) => <GameCard game={game} />}
            describeGroup={({ items }) =>
                [formatQuantity(items.length, 'game'), formatWinLossRecord(items)].filter(Boolean).join(' · ')
            }
            header={<SearchField label="Search games" onChange={setQuery} testID="game-search" />}
            emptyState={<EmptyState icon="magnify" title="No games match" message="Try an opponent, a level, a month or a year." />}
        />
    );
}
