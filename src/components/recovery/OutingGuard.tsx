import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { DamagedOutingScreen } from './DamagedOutingScreen';

interface OutingGuardProps {
    outingId: string;
    children: ReactNode;
}

/** Shows the recovery options in place of `children`, a whole screen, while the log of `outingId` is unreadable. */
export function OutingGuard({ outingId, children }: OutingGuardProps): ReactNode {
    const isDamaged = useAppSelector((state) => state.persistence.damagedOutingIds.includes(outingId));
    return isDamaged ? <DamagedOutingScreen outingId={outingId} /> : children;
}
