import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { AppIcon, type IconName } from './AppIcon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface ListRowProps {
    title: string;
    description?: string;
    icon?: IconName;
    /** Non-interactive content before the title, in place of `icon`. */
    leading?: ReactNode;
    /** Non-interactive content in place of the chevron; null shows nothing. */
    trailing?: ReactNode;
    isDestructive?: boolean;
    disabled?: boolean;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

/** A pressable row of a card, a sheet or a menu. */
export function ListRow({
    title,
    description,
    icon,
    leading,
    trailing,
    isDestructive,
    onPress,
    style,
    ...touchableProps
}: ListRowProps): ReactNode {
    return (
        <Touchable label={null} onPress={() => onPress()} style={[styles.row, style]} {...touchableProps}>
            {icon ? <AppIcon name={icon} tone={isDestructive ? 'error' : 'primary'} /> : leading}
            <RowText title={title} description={description} tone={isDestructive ? 'error' : 'default'} />
            {trailing === undefined ? <AppIcon name="chevron-right" /> : trailing}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.list, minHeight: 52, paddingVertical: 6 },
});
