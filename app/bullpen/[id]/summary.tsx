import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BullpenSummaryScreen } from '../../../src/components/bullpen/summary/BullpenSummaryScreen';
import { MissingRecordScreen } from '../../../src/components/common';
import { OutingGuard } from '../../../src/components/recovery/OutingGuard';
import { findRecord } from '../../../src/domain/database';
import { useDatabase } from '../../../src/hooks/useStore';

export default function BullpenSummaryRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    if (!findRecord(useDatabase().bullpenSessions, id)) return <MissingRecordScreen recordLabel="bullpen" />;
    return (
        <OutingGuard outingId={id}>
            <BullpenSummaryScreen sessionId={id} />
        </OutingGuard>
    );
}
