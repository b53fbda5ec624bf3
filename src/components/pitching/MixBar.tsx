import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPitchQuantity } from '../../domain/labels';
import { formatShare, MIN_LABELED_SHARE, type PitchMix } from '../../reports/pitching/pitchMix';
import { SPACING } from '../../styles/metrics';
import { PITCH_TYPE_COLORS } from '../../styles/palette';
import { AppText, Row } from '../common';

interface MixBarProps {
    mix: PitchMix;
}

/** The share of each pitch type as one divided bar, with every share in print below it. */
export function MixBar({ mix }: MixBarProps): ReactNode {
    return (
        <View accessible style={styles.container} testID="mix-bar">
            <Row>
                <AppText variant="label" style={styles.label}>
                    {mix.label}
                    {'  '}
                    <AppText variant="caption" tone="muted">
                        {mix.detail}
                    </AppText>
                </AppText>
                <AppText variant="caption" tone="muted">
                    {formatPitchQuantity(mix.pitchCount)}
                </AppText>
            </Row>
            <View aria-hidden style={styles.bar}>
                {mix.shares.map(({ type, rate }) => (
                    <View key={type} style={[styles.segment, { flex: rate.count, backgroundColor: PITCH_TYPE_COLORS[type].fill }]}>
                        {rate.count / rate.total >= MIN_LABELED_SHARE && (
                            <AppText variant="caption" weight="bold" color={PITCH_TYPE_COLORS[type].text} maxFontSizeMultiplier={1}>
                                {type}
                            </AppText>
                        )}
                    </View>
                ))}
            </View>
            <View style={styles.legend}>
                {mix.shares.map(({ type, rate }) => (
                    <Row key={type} gap={SPACING.tight}>
                        <View style={[styles.swatch, { backgroundColor: PITCH_TYPE_COLORS[type].fill }]} />
                        <AppText variant="caption" tone="muted">
                            {type} {formatShare(rate)}
                        </AppText>
                    </Row>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: SPACING.tight },
    label: { flex: 1 },
    bar: { flexDirection: 'row', gap: 2, minHeight: 22, borderRadius: 6, overflow: 'hidden' },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
    swatch: { width: 8, height: 8, borderRadius: 2 },
    segment: { minWidth: 3, alignItems: 'center', justifyContent: 'center' },
});
