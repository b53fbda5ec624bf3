import type { ReactNode } from 'react';
import { VelocityListScreen } from '../../../src/components/pitchLog/VelocityListScreen';
import { GameRoute } from '../../../src/components/routing/GameRoute';

export default function VelocityListRoute(): ReactNode {
    return <GameRoute renderScreen={(game) => <VelocityListScreen game={game} />} />;
}
