import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, KeyboardAvoidingView, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTH, RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { useOverlayRegistration } from './OverlayHost';

interface OverlayProps {
    label: string;
    placement: 'bottom' | 'center';
    /** Called by the backdrop, Android's back button and the screen reader's escape gesture. */
    onDismiss: () => void;
    testID?: string;
    children: ReactNode;
}

/** The modal surface under sheets and dialogs. It is open for as long as it is mounted. */
export function Overlay({ label, placement, onDismiss, testID, children }: OverlayProps): ReactNode {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const { isCovered } = useOverlayRegistration();
    const handleBackPress = useEffectEvent(() => {
        onDismiss();
        return true;
    });
    useEffect(() => {
        if (Platform.OS !== 'android') return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
        return () => subscription.remove();
    }, []);
    // A `KeyboardAvoidingView` ignores a keyboard that was open before it mounted, so that keyboard would cover the surface.
    // The portal mounts `children` after this effect, so an `autoFocus` field among them keeps its focus.
    useLayoutEffect(() => Keyboard.dismiss(), []);

    const isCentered = placement === 'center';
    return (
        <Portal>
            <View aria-hidden={isCovered} style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}>
                <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
                    <View style={[styles.frame, isCentered && styles.centeredFrame, { paddingTop: insets.top + SPACING.section }]}>
                        <Pressable
                            aria-hidden
                            tabIndex={-1}
                            onPress={() => onDismiss()}
                            style={StyleSheet.absoluteFill}
                            testID="overlay-backdrop"
                        />
                        <View
                            role="dialog"
                            aria-modal
                            aria-label={label}
                            onAccessibilityEscape={onDismiss}
                            testID={testID}
                            style={[
                                styles.surface,
                                { backgroundColor: colors.surface },
                                isCentered ? styles.centeredSurface : { paddingBottom: insets.bottom },
                            ]}
                        >
                            {children}
                        </View>
                    </View>
                </KeyboardAvoidingView>
            </View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    keyboardArea: { flex: 1 },
    frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
    centeredFrame: { justifyContent: 'center', padding: SPACING.section },
    surface: {
        width: '100%',
        maxWidth: MAX_WIDTH.sheet,
        flexShrink: 1,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
    centeredSurface: { borderRadius: RADIUS.sheet },
});
