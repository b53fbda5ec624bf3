import { createContext, useContext, type ReactNode } from 'react';

export const FooterSlotContext = createContext<ReactNode>(null);

/** Renders the `footer` that the entry point passed to `AppRoot`. */
export function FooterSlot(): ReactNode {
    return useContext(FooterSlotContext);
}
