import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface AppButtonProps {
    label: string;
    onPress: () => void;
    mode?: 'contained' | 'contained-tonal' | 'outlined' | 'text';
    icon?: IconName;
    isDestructive?: boolean;
    /** Shows a spinner and ignores presses. */
    isBusy?: boolean;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

/** A pill button whose label wraps. Paper's `Button` truncates its label to one line. */
export function AppButton({
    label,
    onPress,
    mode = 'contained',
    icon,
    isDestructive,
    isBusy,
    disabled,
    style,
    testID,
}: AppButtonProps): ReactNode {
    const { colors } = useAppTheme();
    const accentColor = isDestructive ? colors.error : colors.primary;
    const { fill, text } = {
        contained: { fill: accentColor, text: isDestructive ? colors.onError : colors.onPrimary },
        'contained-tonal': { fill: colors.secondaryContainer, text: isDestructive ? colors.error : colors.onSecondaryContainer },
        outlined: { fill: undefined, text: accentColor },
        text: { fill: undefined, text: accentColor },
    }[mode];
    return (
        <Touchable
            label={label}
            aria-busy={isBusy}
            onPress={() => onPress()}
            disabled={disabled || isBusy}
            style={[
                styles.button,
                { backgroundColor: fill, borderColor: colors.outline },
                mode === 'outlined' && styles.outlinedButton,
                mode === 'text' && styles.textButton,
                style,
            ]}
            testID={testID}
        >
            {isBusy ? <ActivityIndicator aria-hidden color={text} /> : icon && <AppIcon name={icon} size={20} color={text} />}
            <AppText weight="medium" align="center" color={text} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.inline,
        maxWidth: '100%',
        minHeight: 48,
        paddingHorizontal: SPACING.page,
        paddingVertical: SPACING.tight,
        borderRadius: RADIUS.pill,
    },
    outlinedButton: { borderWidth: 1 },
    textButton: { paddingHorizontal: SPACING.list },
    label: { flexShrink: 1, minWidth: 0 },
});
