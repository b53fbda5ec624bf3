import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
    label: string;
    onPress: () => void;
    role?: 'button' | 'radio' | 'checkbox';
    isSelected?: boolean;
    icon?: IconName;
    testID?: string;
}

export function Chip({ label, onPress, role = 'button', isSelected = false, icon, testID }: ChipProps): ReactNode {
    const { colors } = useAppTheme();
    const textColor = isSelected ? colors.onPrimary : colors.onSurface;
    const checkboxIcon = isSelected ? 'check' : 'plus';
    const iconName = role === 'checkbox' ? checkboxIcon : icon;
    return (
        <Touchable
            label={label}
            role={role}
            aria-checked={role === 'button' ? undefined : isSelected}
            onPress={() => onPress()}
            testID={testID}
            style={[
                styles.chip,
                {
                    backgroundColor: isSelected ? colors.primary : colors.surface,
                    borderColor: isSelected ? colors.primary : colors.outline,
                },
            ]}
        >
            {iconName && <AppIcon name={iconName} size={18} color={textColor} />}
            <AppText variant="label" color={textColor} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.tight,
        maxWidth: '100%',
        paddingHorizontal: SPACING.list,
        borderRadius: RADIUS.control,
        borderWidth: 1,
    },
    label: { flexShrink: 1, minWidth: 0 },
});
