import type { ReactNode } from 'react';
import { ReplayScreen } from '../../../src/components/replay/ReplayScreen';
import { GameRoute } from '../../../src/components/routing/GameRoute';

export default function ReplayRoute(): ReactNode {
    return <GameRoute renderScreen={(game) => <ReplayScreen game={game} />} />;
}
