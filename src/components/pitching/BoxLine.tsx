import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../reports/reportParts';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, Row } from '../common';

interface BoxLineProps {
    figures: readonly Figure[];
    /** Each figure gets this id plus `-<label>`. */
    testID: string;
}

const MAX_FIGURES_PER_ROW = 7;

/** A box-score line: a strip of counts over their abbreviations. */
export function BoxLine({ figures, testID }: BoxLineProps): ReactNode {
    const { colors } = useAppTheme();
    const itemStyle = [styles.item, figures.length > MAX_FIGURES_PER_ROW && styles.quarterItem];
    return (
        <Row wraps style={[styles.line, { backgroundColor: colors.surfaceVariant }]} testID={testID}>
            {figures.map(({ label, value }) => (
                <View key={label} accessible style={itemStyle} testID={`${testID}-${label}`}>
                    <AppText variant="title" weight="bold" align="center">
                        {value}
                    </AppText>
                    <AppText variant="caption" tone="muted" align="center">
                        {label}
                    </AppText>
                </View>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    line: { borderRadius: RADIUS.control, paddingVertical: 10, paddingHorizontal: SPACING.inline },
    item: { flexGrow: 1, minWidth: 26 },
    quarterItem: { flexBasis: '21%' },
});
