import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon, AppText, Touchable, type IconName } from '../common';
import { FieldFrame } from './FieldFrame';

export interface SelectFieldProps {
    label: string;
    /** The text of the current choice; undefined shows `placeholder`. */
    value: string | undefined;
    placeholder?: string;
    icon?: IconName;
    hint?: string;
    error?: string;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

/** A field that shows its choice and opens a picker. */
export function SelectField({
    label,
    value,
    placeholder = 'Choose',
    icon = 'chevron-down',
    onPress,
    testID,
    ...frameProps
}: SelectFieldProps): ReactNode {
    const { colors } = useAppTheme();
    const borderColor = frameProps.error ? colors.error : colors.outline;
    return (
        <FieldFrame label={label} {...frameProps}>
            <Touchable
                label={`${label}: ${value ?? placeholder}`}
                onPress={() => onPress()}
                testID={testID}
                style={[styles.field, { backgroundColor: colors.surface, borderColor }]}
            >
                <AppText tone={value === undefined ? 'muted' : 'default'} style={styles.value}>
                    {value ?? placeholder}
                </AppText>
                <AppIcon name={icon} />
            </Touchable>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.inline,
        minHeight: 50,
        paddingHorizontal: SPACING.list,
        borderWidth: 1,
        borderRadius: RADIUS.control,
    },
    value: { flex: 1, paddingVertical: SPACING.inline },
});
