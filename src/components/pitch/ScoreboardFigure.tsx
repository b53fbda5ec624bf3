import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCOREBOARD_COLORS } from '../../styles/palette';
import { AppText } from '../common';

interface ScoreboardFigureProps {
    label: string;
    value: string | number;
    variant?: 'figure' | 'headline';
    testID?: string;
}

/** A value over its caption, in the scoreboard's colours. Figures in one row have equal widths. */
export function ScoreboardFigure({ label, value, variant = 'figure', testID }: ScoreboardFigureProps): ReactNode {
    return (
        <View accessible style={styles.figure}>
            <AppText variant={variant} weight="bold" color={SCOREBOARD_COLORS.text} testID={testID}>
                {value}
            </AppText>
            <AppText variant="caption" color={SCOREBOARD_COLORS.mutedText}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    figure: { flex: 1, alignItems: 'center' },
});
