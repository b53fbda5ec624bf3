import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon, AppText, Touchable, type IconActionProps } from '../common';

interface LiveButtonProps extends Omit<IconActionProps, 'color'> {
    /** Shown in place of `icon`. */
    value?: number | null;
    /** The word under the icon. */
    caption: string;
    tone?: 'primary' | 'error';
}

/** A captioned icon button of fixed width, so that a changed caption moves nothing. */
export function LiveButton({
    icon,
    value = null,
    caption,
    tone = 'primary',
    onPress,
    ...touchableProps
}: LiveButtonProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <Touchable
            {...touchableProps}
            onPress={() => onPress()}
            style={[styles.button, { borderColor: colors.outline, backgroundColor: colors.surface }]}
        >
            {value === null ? (
                <AppIcon name={icon} size={20} tone={tone} />
            ) : (
                <AppText weight="bold" maxFontSizeMultiplier={1.1}>
                    {value}
                </AppText>
            )}
            <AppText variant="caption" weight="bold" maxFontSizeMultiplier={1.2} tone={tone}>
                {caption}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: 57, alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.control },
});
