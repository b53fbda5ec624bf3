import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import type { PitchCall } from '../../domain/model';
import { formatShortZone } from '../../domain/zones';
import { RADIUS, SPACING } from '../../styles/metrics';
import { PITCH_TYPE_COLORS } from '../../styles/palette';
import { useAppTheme } from '../../styles/theme';
import { AppText } from '../common';

interface CallTileProps {
    /** From 1. */
    position: number;
    /** Without it the tile is the empty slot after the last pitch. */
    call?: PitchCall;
    isSelected?: boolean;
}

/** One pitch of a sequence. */
export function CallTile({ position, call, isSelected }: CallTileProps): ReactNode {
    const { colors } = useAppTheme();
    const textColor = isSelected ? colors.onPrimary : undefined;
    return (
        <View style={[styles.tile, { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant }]}>
            <View style={[styles.edge, { backgroundColor: call ? PITCH_TYPE_COLORS[call.type].fill : colors.outline }]} />
            <View style={styles.text}>
                <AppText variant="small" weight="bold" color={textColor}>
                    {position} {call ? PITCH_TYPE_LABELS[call.type] : 'Add'}
                </AppText>
                <AppText variant="caption" tone="muted" color={textColor}>
                    {call ? formatShortZone(call.zone) : 'a pitch'}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { flexDirection: 'row', minWidth: 72, borderRadius: RADIUS.control, overflow: 'hidden' },
    edge: { width: SPACING.tight },
    text: { paddingVertical: 7, paddingHorizontal: 6 },
});
