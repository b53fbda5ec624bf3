import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewBullpenForm } from '../../src/components/bullpen/NewBullpenForm';
import { Screen } from '../../src/components/common';
import { NoPitchersState } from '../../src/components/roster/NoPitchersState';
import { findRecord } from '../../src/domain/database';
import { findOnlyActivePitcher, listActivePitchers } from '../../src/domain/players';
import { useDatabase } from '../../src/hooks/useStore';

export default function NewBullpenRoute(): ReactNode {
    const { pitcherId, planId = '' } = useLocalSearchParams<{ pitcherId?: string; planId?: string }>();
    const { pitchers } = useDatabase();
    const pitcher = findRecord(pitchers, pitcherId) ?? findOnlyActivePitcher(pitchers);
    if (pitcher || listActivePitchers(pitchers).length > 0)
        return <NewBullpenForm initialPitcherId={pitcher?.id ?? ''} initialPlanKey={planId} />;
    return (
        <Screen title="New Bullpen">
            <NoPitchersState icon="bullseye-arrow" message="A bullpen needs a pitcher and the pitches he throws." />
        </Screen>
    );
}
