import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../reports/reportParts';
import { SPACING } from '../../styles/metrics';
import { AppText } from './AppText';

interface FigureGridProps {
    figures: readonly Figure[];
    columnCount?: number;
    testID?: string;
}

/** Key figures, large over small captions. */
export function FigureGrid({ figures, columnCount = 3, testID }: FigureGridProps): ReactNode {
    return (
        <View style={styles.grid} testID={testID}>
            {figures.map(({ label, value, detail }) => (
                <View
                    key={label}
                    accessible
                    style={[styles.figure, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
                    testID={`figure-${label}`}
                >
                    <AppText variant="figure" align="center">
                        {value}
                    </AppText>
                    <AppText variant="caption" weight="medium" tone="muted" align="center">
                        {label}
                    </AppText>
                    {detail ? (
                        <AppText variant="caption" tone="muted" align="center">
                            {detail}
                        </AppText>
                    ) : null}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.page },
    figure: { gap: 2, paddingHorizontal: 2 },
});
