import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AvailabilityScreen } from '../src/components/rest/board/AvailabilityScreen';

export default function AvailabilityRoute(): ReactNode {
    const { pitcherId } = useLocalSearchParams<{ pitcherId?: string }>();
    return <AvailabilityScreen initialPitcherId={pitcherId ?? null} />;
}
