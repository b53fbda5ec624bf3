import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useIsTablet } from '../../hooks/useIsTablet';

/** Locks a phone to portrait, where Live Tracking fits, and lets a tablet or an unfolded phone rotate. */
export function useOrientationLock(): void {
    const isTablet = useIsTablet();
    useEffect(() => {
        // A resizable window rejects the lock, and the layout follows its size instead.
        lockAsync(isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP).catch(noop);
    }, [isTablet]);
}
