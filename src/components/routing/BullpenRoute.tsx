import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { findRecord } from '../../domain/database';
import type { BullpenSession } from '../../domain/model';
import { useDatabase } from '../../hooks/useStore';
import { MissingRecordScreen } from '../common';
import { OutingGuard } from '../recovery/OutingGuard';

interface BullpenRouteProps {
    renderScreen: (session: BullpenSession) => ReactNode;
}

/** Like `GameRoute`, but the screen keeps its state when `id` changes, so that open bullpens can alternate. */
export function BullpenRoute({ renderScreen }: BullpenRouteProps): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const session = findRecord(useDatabase().bullpenSessions, id);
    if (!session) return <MissingRecordScreen recordLabel="bullpen" />;
    return <OutingGuard outingId={id}>{renderScreen(session)}</OutingGuard>;
}
