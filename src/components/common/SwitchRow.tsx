import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon } from './AppIcon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
    title: string;
    description: string;
    value: boolean;
    onChange: (value: boolean) => void;
    testID?: string;
}

/** The whole row is the switch. The platform's own is under 44 points high and cannot be nested in a pressable row. */
export function SwitchRow({ title, description, value, onChange, testID }: SwitchRowProps): ReactNode {
    const { colors } = useAppTheme();
    const trackColor = value ? colors.primary : colors.onSurfaceVariant;
    return (
        <Touchable
            role="switch"
            aria-checked={value}
            label={null}
            onPress={() => onChange(!value)}
            style={styles.row}
            testID={testID}
        >
            <RowText title={title} description={description} />
            <View
                style={[styles.track, { borderColor: trackColor }, value && [styles.checkedTrack, { backgroundColor: trackColor }]]}
            >
                <View style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : trackColor }]}>
                    {value && <AppIcon name="check" size={16} tone="primary" />}
                </View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.list, paddingVertical: SPACING.tight },
    track: { width: 52, padding: 3, borderWidth: 2, borderRadius: RADIUS.pill, alignItems: 'flex-start' },
    checkedTrack: { alignItems: 'flex-end' },
    thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
