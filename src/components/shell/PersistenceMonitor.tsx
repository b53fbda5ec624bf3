import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { saveDatabase } from '../../state/persistence/persistenceThunks';

const RETRY_INTERVAL_MS = 5000;

/** Reports a failed write, then retries on a timer and at each change of foreground state. The store retries on the next action. */
function useSaveRetry(): void {
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const hasUnsavedChanges = useAppSelector((state) => state.persistence.hasUnsavedChanges);
    useEffect(() => {
        if (!hasUnsavedChanges) return undefined;
        showToast({ message: 'Couldn’t save. Keep the app open while it retries.' });
        const retrySave = (): void => void dispatch(saveDatabase());
        const timer = setInterval(retrySave, RETRY_INTERVAL_MS);
        const subscription = AppState.addEventListener('change', retrySave);
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, [dispatch, showToast, hasUnsavedChanges]);
}

/** Reports each change that `damagedOutingMiddleware` rejects, in place of the success toast of the screen that sent it. */
function useRejectedChangeToast(): void {
    const showToast = useToast();
    const rejectedCount = useAppSelector((state) => state.persistence.rejectedChangeCount);
    const reportedCount = useRef(rejectedCount);
    useEffect(() => {
        if (rejectedCount === reportedCount.current) return;
        reportedCount.current = rejectedCount;
        showToast({ message: 'Nothing was changed. First recover or delete the unreadable outing shown on Home.' });
    }, [showToast, rejectedCount]);
}

export function PersistenceMonitor(): null {
    useSaveRetry();
    useRejectedChangeToast();
    return null;
}
