import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../src/components/common';
import { ScenarioScreen } from '../../src/components/practice/ScenarioScreen';
import { findRecord } from '../../src/domain/database';
import { findScenario } from '../../src/domain/practice';
import { useDatabase } from '../../src/hooks/useStore';

export default function ScenarioRoute(): ReactNode {
    const { id, pitcherId } = useLocalSearchParams<{ id: string; pitcherId?: string }>();
    const database = useDatabase();
    const scenario = findScenario(database, id);
    if (!scenario) return <MissingRecordScreen recordLabel="situation" />;
    return (
        <ScenarioScreen key={`${id} ${pitcherId}`} scenario={scenario} pitcher={findRecord(database.pitchers, pitcherId) ?? null} />
    );
}
