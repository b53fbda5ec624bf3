import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../../src/components/common';
import { OutingGuard } from '../../../src/components/recovery/OutingGuard';
import { GameReportScreen } from '../../../src/components/report/GameReportScreen';
import { findRecord } from '../../../src/domain/database';
import { useDatabase } from '../../../src/hooks/useStore';

export default function GameReportRoute(): ReactNode {
    const { id, pitcherId } = useLocalSearchParams<{ id: string; pitcherId?: string }>();
    const game = findRecord(useDatabase().games, id);
    if (!game) return <MissingRecordScreen recordLabel="game" />;
    return (
        <OutingGuard outingId={game.id}>
            <GameReportScreen key={game.id} game={game} initialPitcherId={pitcherId} />
        </OutingGuard>
    );
}
