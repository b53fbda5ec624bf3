import { createContext, useCallback, useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

interface OverlayHostProps {
    children: ReactNode;
}

const RegisterOverlayContext = createContext<((overlayId: string) => () => void) | null>(null);
const OverlayIdsContext = createContext<readonly string[]>([]);

/** Registers an overlay for as long as the caller is mounted. Returns whether a later overlay covers it. */
export function useOverlayRegistration(): { isCovered: boolean } {
    const overlayId = useId();
    const registerOverlay = useContext(RegisterOverlayContext);
    useEffect(() => registerOverlay?.(overlayId), [registerOverlay, overlayId]);
    return { isCovered: useContext(OverlayIdsContext).slice(0, -1).includes(overlayId) };
}

/** Renders sheets and dialogs above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: OverlayHostProps): ReactNode {
    const [overlayIds, setOverlayIds] = useState<readonly string[]>([]);
    const registerOverlay = useCallback((overlayId: string) => {
        setOverlayIds((ids) => [...ids, overlayId]);
        return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
    }, []);
    return (
        <RegisterOverlayContext value={registerOverlay}>
            <OverlayIdsContext value={overlayIds}>
                <Portal.Host>
                    <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
                        {children}
                    </View>
                </Portal.Host>
            </OverlayIdsContext>
        </RegisterOverlayContext>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
