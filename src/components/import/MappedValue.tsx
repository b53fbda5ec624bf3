import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StatusTone } from '../../styles/theme';
import { AppIcon, Row, StatusChip } from '../common';

interface MappedValueProps {
    label: string;
    tone: StatusTone;
}

/** The current choice at the end of a row that opens a picker. */
export function MappedValue({ label, tone }: MappedValueProps): ReactNode {
    return (
        <Row gap={0} style={styles.container}>
            <View style={styles.chip}>
                <StatusChip label={label} tone={tone} />
            </View>
            <AppIcon name="chevron-right" />
        </Row>
    );
}

const styles = StyleSheet.create({
    container: { maxWidth: '50%' },
    chip: { flexShrink: 1 },
});
