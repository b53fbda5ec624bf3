import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceChips';
import { Touchable } from './Touchable';

/** Segmented buttons. Paper's own are 40 points high and expose no selected state on the web. */
export function SegmentedChoice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.group, { borderColor: colors.outline, backgroundColor: colors.outline }]}
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={String(option.value)}
                        role="radio"
                        aria-checked={isSelected}
                        label={option.label}
                        onPress={() => onChange(option.value)}
                        testID={option.testID}
                        style={[styles.segment, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
                    >
                        <AppText variant="label" align="center" color={isSelected ? colors.onPrimary : colors.onSurface}>
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', gap: 1, borderWidth: 1, borderRadius: RADIUS.pill, overflow: 'hidden' },
    segment: { flex: 1, paddingHorizontal: SPACING.tight },
});
