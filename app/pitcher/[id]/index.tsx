import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AnalyticsScreen } from '../../../src/components/analytics/AnalyticsScreen';
import { MissingRecordScreen } from '../../../src/components/common';
import { findRecord } from '../../../src/domain/database';
import { useDatabase } from '../../../src/hooks/useStore';

export default function PitcherAnalyticsRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const pitcher = findRecord(useDatabase().pitchers, id);
    return pitcher ? <AnalyticsScreen key={pitcher.id} pitcher={pitcher} /> : <MissingRecordScreen recordLabel="pitcher" />;
}
