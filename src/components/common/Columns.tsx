import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { SPACING } from '../../styles/metrics';

interface ColumnsProps {
    first: ReactNode;
    second: ReactNode;
}

/** Two columns on a tablet; `first` above `second` on a phone. */
export function Columns({ first, second }: ColumnsProps): ReactNode {
    const isTablet = useIsTablet();
    const columnStyle = [styles.stack, isTablet && styles.tabletColumn];
    return (
        <View style={isTablet ? styles.tabletRow : styles.stack}>
            <View style={columnStyle}>{first}</View>
            <View style={columnStyle}>{second}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: SPACING.list },
    tabletRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.page },
    tabletColumn: { flex: 1 },
});
