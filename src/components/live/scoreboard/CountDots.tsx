import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCOREBOARD_COLORS } from '../../../styles/palette';
import { AppText, Row } from '../../common';

interface CountDotsProps {
    letter?: string;
    filledCount: number;
    dotCount: number;
    color: string;
}

export function CountDots({ letter, filledCount, dotCount, color }: CountDotsProps): ReactNode {
    return (
        <Row gap={3} style={styles.row}>
            {letter ? (
                <AppText
                    variant="caption"
                    weight="bold"
                    color={SCOREBOARD_COLORS.mutedText}
                    maxFontSizeMultiplier={1}
                    style={styles.letter}
                >
                    {letter}
                </AppText>
            ) : null}
            {Array.from({ length: dotCount }, (_, index) => (
                <View
                    key={index}
                    style={[styles.dot, { backgroundColor: index < filledCount ? color : SCOREBOARD_COLORS.emptyDot }]}
                />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { height: 16 },
    letter: { width: 9 },
    dot: { width: 10, height: 10, borderRadius: 5 },
});
