import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon, type IconName } from './AppIcon';
import { Touchable } from './Touchable';

export interface IconActionProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    color?: string;
    disabled?: boolean;
    testID?: string;
}

export function IconAction({ icon, color, onPress, ...touchableProps }: IconActionProps): ReactNode {
    return (
        <Touchable style={styles.button} onPress={() => onPress()} {...touchableProps}>
            <AppIcon name={icon} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center' },
});
