import { createContext, useContext } from 'react';

export interface ConfirmOptions {
    readonly title: string;
    /** Names what will be lost. */
    readonly message: string;
    readonly confirmLabel: string;
    readonly cancelLabel?: string;
    readonly isDestructive?: boolean;
    /** Paints a spinner on the confirm button before resolving, for a caller whose next step blocks the thread. */
    readonly showsProgress?: boolean;
    /** A safer choice, offered first. Choosing it resolves the confirmation to false. */
    readonly alternative?: { readonly label: string; readonly onPress: () => void };
}

export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export const DISCARD_CONFIRMATION: ConfirmOptions = {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
};

export function useConfirm(): Confirm {
    const confirm = useContext(ConfirmContext);
    if (!confirm) throw new Error('useConfirm requires a ConfirmProvider.');
    return confirm;
}
