import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import type { PitchType } from '../../domain/model';
import { useIsTablet } from '../../hooks/useIsTablet';
import { RADIUS } from '../../styles/metrics';
import { PITCH_TYPE_COLORS } from '../../styles/palette';
import { useAppTheme } from '../../styles/theme';
import { AppText, TextFitView, Touchable } from '../common';

interface PitchTypeRowProps {
    types: readonly PitchType[];
    selectedType: PitchType | null;
    onSelect: (type: PitchType) => void;
    style?: StyleProp<ViewStyle>;
}

/** The width that a button's longest text needs at font scale 1, with its border and gap. "Knuckleball" needs 8 more. */
const NAMED_BUTTON_WIDTHS = { caption: 69, label: 79 };
const CODE_BUTTON_WIDTH = 46;

/** One button per pitch type, on one line. Buttons show the full name where it fits and the code otherwise. */
export const PitchTypeRow = memo(function PitchTypeRow({ types, selectedType, onSelect, style }: PitchTypeRowProps): ReactNode {
    const { colors } = useAppTheme();
    const maxNamedCount = (useIsTablet() ? 6 : 5) - Number(types.includes('KN'));
    const showsNames = types.length <= maxNamedCount;
    const variant = types.length === maxNamedCount ? 'caption' : 'label';
    const buttonWidth = showsNames ? NAMED_BUTTON_WIDTHS[variant] + (types.includes('KN') ? 8 : 0) : CODE_BUTTON_WIDTH;
    return (
        <TextFitView
            contentSize={{ width: types.length * buttonWidth, height: 30 }}
            role="radiogroup"
            aria-label="Pitch type"
            style={[styles.row, types.length > 7 && styles.denseRow, style]}
        >
            {types.map((type) => {
                const isSelected = type === selectedType;
                return (
                    <Touchable
                        key={type}
                        role="radio"
                        aria-checked={isSelected}
                        label={PITCH_TYPE_LABELS[type]}
                        onPress={() => onSelect(type)}
                        testID={`pitch-type-${type}`}
                        style={[
                            styles.button,
                            {
                                backgroundColor: isSelected ? colors.primary : colors.surface,
                                borderColor: isSelected ? colors.primary : colors.outline,
                            },
                        ]}
                    >
                        <AppText variant={variant} weight="bold" color={isSelected ? colors.onPrimary : colors.onSurface}>
                            {showsNames || type === 'OTHER' ? PITCH_TYPE_LABELS[type] : type}
                        </AppText>
                        <View style={[styles.swatch, { backgroundColor: PITCH_TYPE_COLORS[type].fill }]} />
                    </Touchable>
                );
            })}
        </TextFitView>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 4 },
    denseRow: { gap: 0 },
    button: { flex: 1, minWidth: 0, alignItems: 'center', gap: 4, borderRadius: RADIUS.control, borderWidth: 1 },
    swatch: { width: 20, height: 4, borderRadius: 2 },
});
