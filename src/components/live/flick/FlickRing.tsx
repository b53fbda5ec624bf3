import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ENTRY_RESULTS, SHORT_RESULT_LABELS, type EntryResult } from '../../../domain/labels';
import type { Point } from '../../../domain/zoneGeometry';
import { RESULT_COLORS } from '../../../styles/palette';
import { useAppTheme } from '../../../styles/theme';
import { AppText } from '../../common';
import { FLICK_TARGET_SIZE, getFlickTargetOffset } from './flickGeometry';

interface FlickRingProps {
    origin: Point;
    activeResult: EntryResult | null;
}

/** The six results around the finger. */
export function FlickRing({ origin, activeResult }: FlickRingProps): ReactNode {
    const { colors } = useAppTheme();
    return ENTRY_RESULTS.map((result) => {
        const { x, y } = getFlickTargetOffset(result);
        const isActive = result === activeResult;
        const style = {
            left: origin.x + x - FLICK_TARGET_SIZE / 2,
            top: origin.y + y - FLICK_TARGET_SIZE / 2,
            backgroundColor: RESULT_COLORS[result].fill,
            borderColor: isActive ? colors.onSurface : colors.surface,
            boxShadow: `0 2px 6px ${colors.backdrop}`,
        };
        return (
            <View
                key={result}
                aria-hidden
                style={[styles.target, style, isActive && styles.activeTarget]}
                testID={`flick-target-${result}`}
            >
                <AppText variant="label" weight="bold" color={RESULT_COLORS[result].text} maxFontSizeMultiplier={1}>
                    {SHORT_RESULT_LABELS[result]}
                </AppText>
            </View>
        );
    });
}

const styles = StyleSheet.create({
    target: {
        position: 'absolute',
        width: FLICK_TARGET_SIZE,
        height: FLICK_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: FLICK_TARGET_SIZE / 2,
        borderWidth: 2,
        pointerEvents: 'none',
    },
    activeTarget: { transform: [{ scale: 1.4 }], zIndex: 1 },
});
