import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { FONT_FAMILIES } from '../../styles/fonts';
import { RADIUS } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';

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
    const destructiveColors =
        mode === 'contained' ? { buttonColor: colors.error, textColor: colors.onError } : { textColor: colors.error };
    return (
        <Button
            mode={mode}
            accessibilityLabel={label}
            icon={icon && (({ color }) => <AppIcon name={icon} size={20} color={color} />)}
            onPress={() => onPress()}
            loading={isBusy}
            disabled={disabled || isBusy}
            style={[styles.button, style]}
            contentStyle={styles.content}
            labelStyle={styles.label}
            testID={testID}
            {...(isDestructive && destructiveColors)}
        >
            {label}
        </Button>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: RADIUS.pill },
    content: { minHeight: 48 },
    label: { fontFamily: FONT_FAMILIES.medium, fontSize: 15 },
});
