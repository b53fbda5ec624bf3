import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { SPACING } from '../../styles/metrics';
import { DeferredContent } from './DeferredContent';

interface ColumnsProps {
    first: ReactNode;
    second: ReactNode;
}

/** Two columns on a tablet; `first` above `second` on a phone. */
export function Columns({ first, second }: ColumnsProps): ReactNode {
    const isTablet = useIsTablet();
    const secondColumn = <DeferredContent isImmediate={isTablet}>{second}</DeferredContent>;
    // The inner view takes its content's height. Directly in a row, Yoga stretches a card with `flexGrow` to the page's height.
    return (
        <View style={isTablet ? styles.tabletRow : styles.stack}>
            {[first, secondColumn].map((content, index) => (
                <View key={index} style={isTablet && styles.tabletColumn}>
                    <View style={styles.stack}>{content}</View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: SPACING.list },
    tabletRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.page },
    tabletColumn: { flex: 1 },
});
