import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { MatchupScreen } from '../src/components/matchup/MatchupScreen';

export default function MatchupRoute(): ReactNode {
    const router = useRouter();
    const { pitcherId, hitterId } = useLocalSearchParams<{ pitcherId?: string; hitterId?: string }>();
    return <MatchupScreen pitcherId={pitcherId} hitterId={hitterId} onChange={(params) => router.setParams(params)} />;
}
