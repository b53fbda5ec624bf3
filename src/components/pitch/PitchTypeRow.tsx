import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import type { PitchType } from '../../domain/model';
import { useIsTablet } from '../../hooks/useIsTablet';
import { RADIUS } from '../../styles/metrics';
import { PITCH_TYPE_COLORS } from '../../styles/palette';
import { useAppTheme } from '../../styles/theme';
import { AppText, Touchable } from '../common';

interface PitchTypeRowProps {
    types: readonly PitchType[];
    selectedType: PitchType | null;
    onSelect: (type: PitchType) => void;
    style?: StyleProp<ViewStyle>;
}

/** One button per pitch type, on one line. Buttons show the full name where it fits and the code otherwise. */
export function PitchTypeRow({ types, selectedType, onSelect, style }: PitchTypeRowProps): ReactNode {
    const { colors } = useAppTheme();
    const maxNamedCount = (useIsTablet() ? 6 : 5) - Number(types.includes('KN'));
    const showsNames = types.length <= maxNamedCount;
    return (
        <View role="radiogroup" aria-label="Pitch type" style={[styles.row, types.length > 7 && styles.denseRow, style]}>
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
                        <AppText
                            variant={types.length === maxNamedCount ? 'caption' : 'label'}
                            weight="bold"
                            color={isSelected ? colors.onPrimary : colors.onSurface}
                            maxFontSizeMultiplier={1}
                        >
                            {showsNames || type === 'OTHER' ? PITCH_TYPE_LABELS[type] : type}
                        </AppText>
                        <View style={[styles.swatch, { backgroundColor: PITCH_TYPE_COLORS[type].fill }]} />
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 4 },
    denseRow: { gap: 0 },
    button: { flex: 1, minWidth: 0, alignItems: 'center', gap: 4, borderRadius: RADIUS.control, borderWidth: 1 },
    swatch: { width: 20, height: 4, borderRadius: 2 },
});
