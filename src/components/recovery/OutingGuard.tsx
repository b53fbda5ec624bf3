import type { ReactNode } from 'react';
import { DamagedOutingScreen } from './DamagedOutingScreen';
import { useIsOutingDamaged } from './useIsOutingDamaged';

interface OutingGuardProps {
    outingId: string;
    children: ReactNode;
}

/** Shows the recovery options in place of `children`, a whole screen, while the log of `outingId` is unreadable. */
export function OutingGuard({ outingId, children }: OutingGuardProps): ReactNode {
    const isDamaged = useIsOutingDamaged(outingId);
    return isDamaged ? <DamagedOutingScreen outingId={outingId} /> : children;
}
