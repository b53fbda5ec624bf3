import { useCallback, useRef } from 'react';
import { useServices } from './useServices';

const REPEAT_INTERVAL_MS = 150;

/** Returns a function that reports whether a press of control `key` repeats its previous press within 150 ms. */
export function useRepeatGuard(): (key: string) => boolean {
    const { clock } = useServices();
    const lastPress = useRef({ key: '', time: 0 });
    return useCallback(
        (key) => {
            const time = clock.getNow().getTime();
            const isRepeat = lastPress.current.key === key && Math.abs(time - lastPress.current.time) < REPEAT_INTERVAL_MS;
            if (!isRepeat) lastPress.current = { key, time };
            return isRepeat;
        },
        [clock]
    );
}
