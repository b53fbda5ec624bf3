import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RATE_GLOSSARY } from '../../reports/pitching/pitchFigures';
import type { Figure } from '../../reports/reportParts';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, FigureGrid, Row } from '../common';

interface SummaryFiguresProps {
    lineFigures: readonly Figure[];
    rateFigures: readonly Figure[];
}

const MAX_FIGURES_PER_ROW = 7;

/** A pitcher's box-score line above his key rates. */
export function SummaryFigures({ lineFigures, rateFigures }: SummaryFiguresProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <>
            <Row wraps style={[styles.line, { backgroundColor: colors.surfaceVariant }]} testID="pitcher-line">
                {lineFigures.map(({ label, value }) => (
                    <View
                        key={label}
                        accessible
                        style={[styles.lineItem, lineFigures.length > MAX_FIGURES_PER_ROW && styles.quarterItem]}
                        testID={`figure-${label}`}
                    >
                        <AppText variant="title" weight="bold" align="center">
                            {value}
                        </AppText>
                        <AppText variant="caption" tone="muted" align="center">
                            {label}
                        </AppText>
                    </View>
                ))}
            </Row>
            <FigureGrid figures={rateFigures} />
            <AppText variant="caption" tone="muted" style={styles.glossary}>
                {RATE_GLOSSARY}
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    line: { borderRadius: RADIUS.control, paddingVertical: 10, paddingHorizontal: SPACING.inline },
    lineItem: { flexGrow: 1 },
    quarterItem: { flexBasis: '21%' },
    glossary: { lineHeight: 16 },
});
