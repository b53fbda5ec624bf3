import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../common';

interface FieldFrameProps {
    label?: string;
    /** Shown below the control while there is no `error`. */
    hint?: string;
    error?: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** A control with its label above and its error or hint below. */
export function FieldFrame({ label, hint, error, style, children }: FieldFrameProps): ReactNode {
    const message = error ?? hint;
    return (
        <View style={[styles.frame, style]}>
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
