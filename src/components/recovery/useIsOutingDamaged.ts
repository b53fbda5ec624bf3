import { useAppSelector } from '../../hooks/useStore';

/** Replaces the pitch count on the card of a damaged outing. */
export const DAMAGED_OUTING_TEXT = 'Pitches can’t be read';

/** Whether the stored log of `outingId` is unreadable. */
export function useIsOutingDamaged(outingId: string): boolean {
    return useAppSelector((state) => state.persistence.damagedOutingIds.includes(outingId));
}
