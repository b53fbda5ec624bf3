import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../domain/rate';
import { formatPoints, type ScoreLine } from '../../reports/recommendation/scoreLines';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, Row } from '../common';
import { PointsRow } from './PointsRow';

interface TermRowProps {
    line: ScoreLine;
    barColor: string;
}

/** A term's points, its smoothed rate as a bar with a tick at the league's rate, and its evidence. */
export function TermRow({ line, barColor }: TermRowProps): ReactNode {
    const { colors } = useAppTheme();
    const { value, leagueRate } = line.term;
    return (
        <View style={styles.container} testID={`score-term-${line.name}`}>
            <PointsRow title={line.title} pointsText={`+${line.pointsText}`} />
            <Row gap={SPACING.list}>
                <View aria-hidden style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
                    <View style={[styles.bar, { width: `${value * 100}%`, backgroundColor: barColor }]} />
                    <View style={[styles.tick, { left: `${leagueRate * 100}%`, backgroundColor: colors.onSurface }]} />
                </View>
                <AppText variant="small" weight="medium" tone="muted" align="right" style={styles.product}>
                    {`${formatPercent(value)} of ${formatPoints(line.weight, 0)} points`}
                </AppText>
            </Row>
            <AppText variant="small">{line.sampleText}</AppText>
            <AppText variant="caption" tone="muted">
                {line.priorText}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: 2, marginBottom: SPACING.tight },
    track: { flex: 1, height: 8, borderRadius: RADIUS.pill },
    bar: { height: '100%', borderRadius: RADIUS.pill },
    tick: { position: 'absolute', top: -3, width: 2, height: 14, marginLeft: -1, borderRadius: 1 },
    product: { minWidth: 104 },
});
