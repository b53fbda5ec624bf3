import { useEffect, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewInstance, type ViewStyle } from 'react-native';
import { AppText } from '../common';

interface FieldFrameProps {
    ref?: Ref<ViewInstance>;
    label?: string;
    /** Shown below the control while there is no `error`. */
    hint?: string;
    error?: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** A control with its label above and its error or hint below. */
export function FieldFrame({ ref, label, hint, error, style, children }: FieldFrameProps): ReactNode {
    const message = error ?? hint;
    useEffect(() => {
        // VoiceOver and TalkBack do not announce a view with the `alert` role when it appears.
        if (error) AccessibilityInfo.announceForAccessibility(error);
    }, [error]);
    return (
        <View ref={ref} style={[styles.frame, style]}>
            {label ? (
                <AppText variant="label" tone="muted">
                    {label}
                </AppText>
            ) : null}
            {children}
            {message ? (
                <AppText variant="small" tone={error ? 'error' : 'muted'} role={error ? 'alert' : undefined}>
                    {message}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { gap: 6 },
});
