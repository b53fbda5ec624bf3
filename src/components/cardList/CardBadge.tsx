import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText } from '../common';

interface CardBadgeProps {
    /** Up to three characters. */
    text: string;
    size?: number;
}

/** The disc that leads a card or a row. */
export function CardBadge({ text, size = 44 }: CardBadgeProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.disc, { width: size, height: size, backgroundColor: colors.primaryContainer }]}>
            <AppText weight="bold" color={colors.onPrimaryContainer} maxFontSizeMultiplier={1.3}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
