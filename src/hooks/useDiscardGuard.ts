import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { DISCARD_CONFIRMATION, useConfirm } from './useConfirm';

/** Asks before a screen with unsaved input is left. Call the returned function before navigating away after a save. */
export function useDiscardGuard(isDirty: boolean): () => void {
    const confirm = useConfirm();
    const [isReleased, setIsReleased] = useState(false);
    const disablePrevention = usePreventRemove(isDirty && !isReleased, async ({ repeat }) => {
        if (!(await confirm(DISCARD_CONFIRMATION))) return;
        setIsReleased(true);
        repeat();
    });
    return () => {
        setIsReleased(true);
        disablePrevention();
    };
}
