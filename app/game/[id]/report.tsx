import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GameReportScreen } from '../../../src/components/report/GameReportScreen';
import { GameRoute } from '../../../src/components/routing/GameRoute';

export default function GameReportRoute(): ReactNode {
    const { pitcherId } = useLocalSearchParams<{ pitcherId?: string }>();
    return <GameRoute renderScreen={(game) => <GameReportScreen game={game} initialPitcherId={pitcherId} />} />;
}
