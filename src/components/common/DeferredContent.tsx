import { useDeferredValue, type ReactNode } from 'react';

interface DeferredContentProps {
    isImmediate?: boolean;
    children: ReactNode;
}

/** Mounts `children` in a background render after the first paint. Use it for costly content that starts off screen. */
export function DeferredContent({ isImmediate = false, children }: DeferredContentProps): ReactNode {
    return useDeferredValue(true, isImmediate) && children;
}
