import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { BASE_LABELS, BASES, getBaseMask, isBaseOccupied, type Base } from '../../domain/game';
import { formatOrdinal } from '../../domain/labels';
import { useAppTheme } from '../../styles/theme';
import { AppIcon, AppText, Touchable } from '../common';

interface BaseSelectorProps {
    runners: number;
    onChange: (runners: number) => void;
}

const BASE_SIZE = 60;
const BASE_POSITIONS: Record<Base, ViewStyle> = {
    1: { right: 0, bottom: 0 },
    2: { left: BASE_SIZE, top: 0 },
    3: { left: 0, bottom: 0 },
};

/** A diamond whose bases toggle a runner. */
export function BaseSelector({ runners, onChange }: BaseSelectorProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View role="group" aria-label="Runners" style={styles.diamond}>
            {BASES.map((base) => {
                const isOccupied = isBaseOccupied(runners, base);
                return (
                    <Touchable
                        key={base}
                        role="checkbox"
                        aria-checked={isOccupied}
                        label={`Runner on ${BASE_LABELS[base]}`}
                        onPress={() => onChange(runners ^ getBaseMask(base))}
                        style={[styles.base, BASE_POSITIONS[base]]}
                        testID={`base-${base}`}
                    >
                        <View
                            style={[
                                styles.bag,
                                { borderColor: colors.primary, backgroundColor: isOccupied ? colors.primary : colors.surface },
                            ]}
                        />
                        {isOccupied && <AppIcon name="run" size={16} color={colors.onPrimary} />}
                        <AppText
                            variant="caption"
                            weight="bold"
                            color={isOccupied ? colors.onPrimary : colors.onSurface}
                            maxFontSizeMultiplier={1.15}
                        >
                            {formatOrdinal(base)}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    diamond: { width: BASE_SIZE * 3, height: BASE_SIZE * 1.7, alignSelf: 'center' },
    base: { position: 'absolute', width: BASE_SIZE, height: BASE_SIZE, alignItems: 'center' },
    bag: {
        position: 'absolute',
        left: 7,
        top: 7,
        width: 46,
        height: 46,
        borderWidth: 2,
        borderRadius: 6,
        transform: [{ rotate: '45deg' }],
    },
});
