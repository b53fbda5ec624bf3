import type { ReactNode } from 'react';
import { AppText } from '../common';
import { HitterPanel } from '../scouting/HitterPanel';
import type { LiveGame } from './useLiveGame';

interface HitterHistoryProps {
    live: LiveGame;
}

export function HitterHistory({ live: { game, hitter, pitcher } }: HitterHistoryProps): ReactNode {
    if (!hitter)
        return <AppText tone="muted">A new hitter. Chart him now and add his name or number whenever you learn it.</AppText>;
    return <HitterPanel hitterId={hitter.id} gameId={game.id} pitcherId={pitcher.id} />;
}
