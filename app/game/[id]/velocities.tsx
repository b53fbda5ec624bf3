import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../../src/components/common';
import { VelocityListScreen } from '../../../src/components/pitchLog/VelocityListScreen';
import { OutingGuard } from '../../../src/components/recovery/OutingGuard';
import { findRecord } from '../../../src/domain/database';
import { useDatabase } from '../../../src/hooks/useStore';

export default function VelocityListRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const game = findRecord(useDatabase().games, id);
    if (!game) return <MissingRecordScreen recordLabel="game" />;
    return (
        <OutingGuard outingId={id}>
            <VelocityListScreen key={id} game={game} />
        </OutingGuard>
    );
}
