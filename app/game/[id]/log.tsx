import type { ReactNode } from 'react';
import { PitchLogScreen } from '../../../src/components/pitchLog/PitchLogScreen';
import { GameRoute } from '../../../src/components/routing/GameRoute';

export default function PitchLogRoute(): ReactNode {
    return <GameRoute renderScreen={(game) => <PitchLogScreen game={game} />} />;
}
