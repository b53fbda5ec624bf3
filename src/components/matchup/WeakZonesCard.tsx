import isEmpty from 'lodash/isEmpty';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Side } from '../../domain/model';
import { formatRate, formatSample } from '../../domain/rate';
import { formatZone } from '../../domain/zones';
import { WEAKNESS_DEFINITION } from '../../reports/hitter';
import type { HitterWeaknesses } from '../../reports/matchup';
import { AppIcon, AppText, Row, SectionCard } from '../common';
import { HeatGrid, SideHeading } from '../zone';

interface WeakZonesCardProps {
    weaknesses: HitterWeaknesses;
    batterSide: Side;
}

export function WeakZonesCard({ weaknesses: { cells, zones }, batterSide }: WeakZonesCardProps): ReactNode {
    return (
        <SectionCard title="Hitter’s weak zones" subtitle={WEAKNESS_DEFINITION} testID="weak-zones">
            {isEmpty(cells) ? (
                <AppText tone="muted">Chart an at-bat of his from this side of the plate to see where he struggles.</AppText>
            ) : (
                <>
                    <SideHeading side={batterSide} />
                    <HeatGrid cells={cells} batterSide={batterSide} />
                    {zones.length === 0 && (
                        <AppText variant="small" tone="muted" align="center">
                            No zone with 5 or more pitches stands out yet.
                        </AppText>
                    )}
                </>
            )}
            {zones.map(({ zone, rate }) => (
                <Row key={zone} accessible testID="weak-zone">
                    <AppIcon name="crosshairs" size={20} tone="primary" />
                    <AppText weight="medium" style={styles.zone}>
                        {upperFirst(formatZone(zone))}
                    </AppText>
                    <AppText variant="small" tone="muted">
                        {formatSample(rate)}
                    </AppText>
                    <AppText weight="bold">{formatRate(rate)}</AppText>
                </Row>
            ))}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    zone: { flex: 1 },
});
