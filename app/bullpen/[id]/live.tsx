import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LiveBullpenScreen } from '../../../src/components/bullpen/live/LiveBullpenScreen';
import { MissingRecordScreen } from '../../../src/components/common';
import { OutingGuard } from '../../../src/components/recovery/OutingGuard';
import { findRecord } from '../../../src/domain/database';
import { useDatabase } from '../../../src/hooks/useStore';

export default function LiveBullpenRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const session = findRecord(useDatabase().bullpenSessions, id);
    if (!session) return <MissingRecordScreen recordLabel="bullpen" />;
    if (session.status === 'final') return <Redirect href={`/bullpen/${id}/summary`} />;
    return (
        <OutingGuard outingId={id}>
            <LiveBullpenScreen session={session} />
        </OutingGuard>
    );
}
