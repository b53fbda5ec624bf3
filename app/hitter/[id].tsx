import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../src/components/common';
import { ScoutingReportScreen } from '../../src/components/scouting/ScoutingReportScreen';
import { findRecord } from '../../src/domain/database';
import { useDatabase } from '../../src/hooks/useStore';

export default function HitterRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const hitter = findRecord(useDatabase().hitters, id);
    return hitter ? <ScoutingReportScreen key={hitter.id} hitter={hitter} /> : <MissingRecordScreen recordLabel="hitter" />;
}
