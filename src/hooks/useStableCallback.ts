import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler of constant identity that calls the latest rendered `handler`, so that memoised children skip renders. */
export function useStableCallback<Args extends unknown[]>(handler: (...args: Args) => void): (...args: Args) => void {
    const latestHandler = useRef(handler);
    useLayoutEffect(() => {
        latestHandler.current = handler;
    });
    return useCallback((...args) => latestHandler.current(...args), []);
}
