import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import { formatShortZone, formatZone } from '../../domain/zones';
import type { Recommendation } from '../../engine';
import { PITCH_TYPE_COLORS } from '../../styles/palette';
import { AppText, Row } from '../common';

interface RecommendationTileProps {
    position: number;
    /** The wristband code, shown in place of `position`. */
    code: string | null;
    call: Recommendation;
}

/** The compact form of a recommendation, a third of the screen wide. */
export function RecommendationTile({ position, code, call }: RecommendationTileProps): ReactNode {
    const { fill, text } = PITCH_TYPE_COLORS[call.type];
    return (
        <View style={[styles.tile, { borderColor: fill }]}>
            <Row gap={3}>
                <View style={[styles.badge, { backgroundColor: fill }]}>
                    <AppText
                        variant="caption"
                        weight="bold"
                        color={text}
                        aria-label={`Call ${position}${code ? `, code ${code}` : ''}:`}
                    >
                        {code ?? position}
                    </AppText>
                </View>
                <AppText variant="label" weight="bold">
                    {PITCH_TYPE_LABELS[call.type]}
                </AppText>
            </Row>
            <AppText variant="caption" weight="bold" tone="primary" aria-label={`${formatZone(call.zone)}.`}>
                {formatShortZone(call.zone)}
            </AppText>
            <AppText variant="caption" tone="muted" numberOfLines={2} style={styles.reason}>
                {call.shortReason}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, justifyContent: 'center', paddingLeft: 4, paddingRight: 2, borderLeftWidth: 3 },
    badge: { minWidth: 16, minHeight: 16, paddingHorizontal: 3, borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
    reason: { minHeight: 28 },
});
