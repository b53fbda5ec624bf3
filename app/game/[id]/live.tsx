import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../../src/components/common';
import { LiveScreen } from '../../../src/components/live/LiveScreen';
import { OutingGuard } from '../../../src/components/recovery/OutingGuard';
import { findRecord } from '../../../src/domain/database';
import { useDatabase } from '../../../src/hooks/useStore';

export default function LiveRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const database = useDatabase();
    const game = findRecord(database.games, id);
    if (!game) return <MissingRecordScreen recordLabel="game" />;
    if (game.status === 'final') return <Redirect href={`/game/${id}/report`} />;
    return (
        <OutingGuard outingId={id}>
            <LiveScreen database={database} game={game} />
        </OutingGuard>
    );
}
