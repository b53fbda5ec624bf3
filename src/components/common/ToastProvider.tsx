import { useIsFocused } from 'expo-router';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ShowToastContext, useToast, type Toast } from '../../hooks/useToast';

interface ToastProviderProps {
    children: ReactNode;
}

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

const CurrentToastContext = createContext<Toast | null>(null);

/** Returns the toast that the calling screen shows: none while it is covered. Its action also dismisses it. */
export function useVisibleToast(): Toast | null {
    const toast = useContext(CurrentToastContext);
    const showToast = useToast();
    if (!useIsFocused() || !toast) return null;
    const { message, action } = toast;

    function runAction(): void {
        showToast(null);
        action?.onPress();
    }

    return { message, action: action && { label: action.label, onPress: runAction } };
}

export function ToastProvider({ children }: ToastProviderProps): ReactNode {
    const [toast, setToast] = useState<Toast | null>(null);
    useEffect(() => {
        if (!toast) return undefined;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(
            () => setToast(null),
            toast.durationMs ?? (toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS)
        );
        return () => clearTimeout(timer);
    }, [toast]);
    return (
        <ShowToastContext value={setToast}>
            <CurrentToastContext value={toast}>{children}</CurrentToastContext>
        </ShowToastContext>
    );
}
