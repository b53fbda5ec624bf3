import { createContext, useContext } from 'react';

export interface Toast {
    readonly message: string;
    readonly durationMs?: number;
    readonly action?: { readonly label: string; readonly onPress: () => void };
}

/** Replaces the current toast; null dismisses it. */
export type ShowToast = (toast: Toast | null) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
    const showToast = useContext(ShowToastContext);
    if (!showToast) throw new Error('useToast requires a ToastProvider.');
    return showToast;
}
