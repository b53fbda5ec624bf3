import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { DugoutCardScreen } from '../src/components/scouting/dugout/DugoutCardScreen';

export default function DugoutCardRoute(): ReactNode {
    const router = useRouter();
    const { team, pitcherId } = useLocalSearchParams<{ team?: string; pitcherId?: string }>();
    return <DugoutCardScreen team={team} pitcherId={pitcherId} onChange={(params) => router.setParams(params)} />;
}
