import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Side } from '../../domain/model';
import { FIELD_MARKER_LEGEND, formatMarkerPath, type FieldMarker } from '../../domain/scouting';
import { buildSprayFigures } from '../../reports/hitter';
import { SPACING } from '../../styles/metrics';
import { OUTCOME_GROUP_COLORS, WHITE } from '../../styles/palette';
import { AppText, FigureGrid, Row } from '../common';
import { FieldDiagram } from './FieldDiagram';

interface SprayChartProps {
    /** Oldest first. */
    markers: readonly FieldMarker[];
    batterSide: Side;
}

/** More markers would cover one another. The figures count all of them. */
const MAX_DRAWN_MARKER_COUNT = 80;

export function SprayChart({ markers, batterSide }: SprayChartProps): ReactNode {
    return (
        <View style={styles.chart} testID={`spray-chart-${batterSide}`}>
            <FieldDiagram markers={markers.slice(-MAX_DRAWN_MARKER_COUNT)} />
            {markers.length > MAX_DRAWN_MARKER_COUNT && (
                <AppText variant="small" tone="muted" align="center">
                    The field shows his latest {MAX_DRAWN_MARKER_COUNT} balls in play
                </AppText>
            )}
            <Row aria-hidden gap={SPACING.page} style={styles.legend}>
                {FIELD_MARKER_LEGEND.map(({ group, label }) => (
                    <Row key={group} gap={SPACING.tight}>
                        <Svg width={16} height={16} viewBox="-7 -7 14 14">
                            <Path
                                d={formatMarkerPath(group, { x: 0, y: 0 })}
                                fill={OUTCOME_GROUP_COLORS[group].fill}
                                stroke={WHITE}
                                strokeWidth={0.75}
                            />
                        </Svg>
                        <AppText variant="small" tone="muted">
                            {label}
                        </AppText>
                    </Row>
                ))}
            </Row>
            <FigureGrid figures={buildSprayFigures(markers, batterSide)} />
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: SPACING.inline },
    legend: { justifyContent: 'center' },
});
