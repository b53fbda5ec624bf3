import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, Touchable } from '../common';

interface NotSeenButtonProps {
    isSelected?: boolean;
    disabled?: boolean;
    onPress: () => void;
}

/** The zone panel's corner control for a pitch whose location was not seen. */
export function NotSeenButton({ isSelected, disabled, onPress }: NotSeenButtonProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <Touchable
            label={isSelected ? 'Not seen, selected' : 'Not seen'}
            disabled={disabled}
            onPress={() => onPress()}
            style={[styles.button, { borderColor: colors.outline, backgroundColor: isSelected ? colors.primary : colors.surface }]}
            testID="not-seen-button"
        >
            <AppText
                variant="caption"
                weight="medium"
                align="center"
                maxFontSizeMultiplier={1.3}
                color={isSelected ? colors.onPrimary : colors.onSurface}
            >
                {'Not\nseen'}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { maxWidth: 88, borderWidth: 1, borderRadius: RADIUS.control },
});
