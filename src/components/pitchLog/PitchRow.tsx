import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatCount } from '../../domain/count';
import type { EntryResult } from '../../domain/labels';
import type { Pitch } from '../../domain/model';
import { SPACING } from '../../styles/metrics';
import { PITCH_TYPE_COLORS } from '../../styles/palette';
import { useAppTheme } from '../../styles/theme';
import { AppText, Touchable } from '../common';
import { ResultTag } from '../pitch';

interface PitchRowProps {
    pitch: Pitch;
    result: EntryResult;
    title: string;
    detail: string;
    /** Limits the lines of `detail`, for a row of fixed height. */
    maxDetailLineCount?: number;
    isSelected?: boolean;
    /** A figure at the end of the row. */
    value?: string;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

/** A pitch in a list: its number in the game, the count before it, its type and its result. */
export function PitchRow({
    pitch,
    result,
    title,
    detail,
    maxDetailLineCount,
    isSelected,
    value,
    onPress,
    style,
}: PitchRowProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <Touchable
            label={null}
            onPress={onPress}
            style={[
                styles.row,
                { borderColor: colors.outlineVariant },
                isSelected && { backgroundColor: colors.primaryContainer },
                style,
            ]}
            testID={`pitch-row-${pitch.seq}`}
        >
            <AppText
                variant="caption"
                tone="muted"
                aria-label={`Pitch ${pitch.seq},${isSelected ? ' selected,' : ''}`}
                style={styles.number}
            >
                {pitch.seq}
            </AppText>
            <AppText weight="bold" style={styles.number}>
                {formatCount(pitch)}
            </AppText>
            <View style={[styles.text, { borderColor: PITCH_TYPE_COLORS[pitch.type].fill }]}>
                <AppText variant="label">{title}</AppText>
                <AppText variant="caption" tone="muted" numberOfLines={maxDetailLineCount}>
                    {detail}
                </AppText>
            </View>
            <ResultTag result={result} />
            {value ? (
                <AppText variant="title" weight="bold" align="right" style={styles.value}>
                    {value}
                </AppText>
            ) : null}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.inline,
        minHeight: 48,
        paddingHorizontal: SPACING.list,
        paddingVertical: SPACING.tight,
        borderTopWidth: 1,
    },
    number: { minWidth: 22, fontVariant: ['tabular-nums'] },
    value: { minWidth: 36, fontVariant: ['tabular-nums'] },
    text: { flex: 1, marginLeft: SPACING.tight, paddingLeft: SPACING.inline, borderLeftWidth: 4 },
});
