import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RATE_GLOSSARY } from '../../reports/pitching/pitchFigures';
import type { Figure } from '../../reports/reportParts';
import { AppText, FigureGrid } from '../common';
import { BoxLine } from './BoxLine';

interface SummaryFiguresProps {
    lineFigures: readonly Figure[];
    rateFigures: readonly Figure[];
}

/** A pitcher's box-score line above his key rates. */
export function SummaryFigures({ lineFigures, rateFigures }: SummaryFiguresProps): ReactNode {
    return (
        <>
            <BoxLine figures={lineFigures} testID="pitcher-line" />
            <FigureGrid figures={rateFigures} />
            <AppText variant="caption" tone="muted" style={styles.glossary}>
                {RATE_GLOSSARY}
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    glossary: { lineHeight: 16 },
});
