import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { findActiveGame } from '../../domain/game';
import { useAppSelector } from '../../hooks/useStore';

/** Opens Live Tracking above Home when the app starts with an active game. A deep link keeps its own screen. */
export function ActiveGameRedirect(): ReactNode {
    const router = useRouter();
    const pathname = usePathname();
    const activeGameId = useAppSelector((state) => findActiveGame(state.games)?.id);
    const openActiveGame = useEffectEvent(() => {
        if (activeGameId && pathname === '/') router.push(`/game/${activeGameId}/live`);
    });
    useEffect(() => openActiveGame(), []);
    return null;
}
