import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../../src/components/common';
import { WristbandScreen } from '../../../src/components/wristband/WristbandScreen';
import { findRecord } from '../../../src/domain/database';
import { useDatabase } from '../../../src/hooks/useStore';

export default function WristbandRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const pitcher = findRecord(useDatabase().pitchers, id);
    return pitcher ? <WristbandScreen key={id} pitcher={pitcher} /> : <MissingRecordScreen recordLabel="pitcher" />;
}
