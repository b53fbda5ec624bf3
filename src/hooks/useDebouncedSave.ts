import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStableCallback } from './useStableCallback';

const PAUSE_MS = 400;
const MAX_DELAY_MS = 2000;

/**
 * Calls `saveText` at the first keystroke, after each pause and at least every `MAX_DELAY_MS`. Pending text is saved at once on
 * `flush`, on unmount and when the app leaves the foreground.
 */
export function useDebouncedSave(saveText: (text: string) => void): ((text: string) => void) & { flush: () => void } {
    const saveLatestText = useStableCallback(saveText);
    const debouncedSave = useMemo(
        () => debounce(saveLatestText, PAUSE_MS, { leading: true, maxWait: MAX_DELAY_MS }),
        [saveLatestText]
    );
    useEffect(() => {
        const subscription = AppState.addEventListener('change', debouncedSave.flush);
        return () => {
            subscription.remove();
            debouncedSave.flush();
        };
    }, [debouncedSave]);
    return debouncedSave;
}
