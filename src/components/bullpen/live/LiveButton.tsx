import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../../styles/metrics';
import { useAppTheme } from '../../../styles/theme';
import { AppIcon, AppText, Touchable, type IconActionProps } from '../../common';

interface LiveButtonProps extends Omit<IconActionProps, 'color'> {
    /** The word under the icon. */
    caption: string;
}

/** A captioned icon button of fixed width, so that a changed caption moves nothing. */
export function LiveButton({ icon, caption, onPress, ...touchableProps }: LiveButtonProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <Touchable
            {...touchableProps}
            onPress={() => onPress()}
            style={[styles.button, { backgroundColor: colors.primaryContainer }]}
        >
            <AppIcon name={icon} size={20} color={colors.onPrimaryContainer} />
            <AppText variant="caption" weight="medium" color={colors.onPrimaryContainer}>
                {caption}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: 64, alignItems: 'center', borderRadius: RADIUS.control },
});
