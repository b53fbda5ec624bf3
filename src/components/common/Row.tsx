import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../styles/metrics';

interface RowProps extends ViewProps {
    gap?: number;
    wraps?: boolean;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = SPACING.inline, wraps, style, ...viewProps }: RowProps): ReactNode {
    return <View style={[styles.row, { gap }, wraps && styles.wrapping, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    wrapping: { flexWrap: 'wrap' },
});
