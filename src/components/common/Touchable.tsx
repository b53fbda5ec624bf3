import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE } from '../../styles/metrics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label' | 'accessibilityLabel'> {
    /** What a screen reader announces. Null when the visible text names the control. */
    label: string | null;
    style?: StyleProp<ViewStyle>;
}

/** The base of every custom control: labelled, at least 44 points a side, and dimmed while pressed. */
export function Touchable({ label, style, disabled, ...pressableProps }: TouchableProps): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={label ?? undefined}
            disabled={disabled}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center', userSelect: 'none' },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
