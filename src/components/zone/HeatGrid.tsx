import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Side } from '../../domain/model';
import { EMPTY_VALUE_TEXT } from '../../domain/rate';
import { getEdgeLabels, listZoneCells, VIEWPOINT_LABELS, type ZoneCell } from '../../domain/zoneGeometry';
import { formatZone } from '../../domain/zones';
import { useGridOrientation } from '../../hooks/useGridOrientation';
import { getHeatStep, type HeatCell, type HeatCells } from '../../reports/reportParts';
import { SPACING } from '../../styles/metrics';
import type { ColorPair } from '../../styles/palette';
import { useAppTheme } from '../../styles/theme';
import { AppText, FontScaleLimitContext, Row } from '../common';
import { getGridAreaStyle, ZoneShapes } from './ZoneShapes';

interface HeatGridProps {
    cells: HeatCells;
    batterSide: Side;
    /** Each cell gets this id plus `-<zone>`. */
    testID?: string;
}

/** The 13 zones shaded by a value, each with that value and its sample in print. */
export function HeatGrid({ cells, batterSide, testID = 'heat-grid' }: HeatGridProps): ReactNode {
    const { heatScale } = useAppTheme();
    const orientation = useGridOrientation(batterSide);
    const zoneCells = listZoneCells(orientation);
    const edgeLabels = getEdgeLabels(orientation);
    const getColors = (cell: HeatCell | undefined): ColorPair | undefined => cell && getHeatStep(heatScale, cell.intensity);

    function renderLabel({ zone, column, row }: ZoneCell): ReactNode {
        const cell = cells[zone];
        const color = getColors(cell)?.text;
        const label = [upperFirst(formatZone(zone)), cell?.value ?? 'no pitches', cell?.detail].filter(Boolean).join(', ');
        return (
            <View
                key={zone}
                accessible
                role="img"
                aria-label={label}
                style={[styles.cell, getGridAreaStyle(column, row)]}
                testID={`${testID}-${zone}`}
            >
                <AppText variant="label" weight="bold" tone="muted" color={color}>
                    {cell?.value ?? EMPTY_VALUE_TEXT}
                </AppText>
                {cell?.detail ? (
                    <AppText variant="caption" color={color}>
                        {cell.detail}
                    </AppText>
                ) : null}
            </View>
        );
    }

    return (
        <View style={styles.container} testID={testID}>
            <View style={styles.grid}>
                <ZoneShapes cells={zoneCells} getFill={(zone) => getColors(cells[zone])?.fill} />
                <FontScaleLimitContext value={1.3}>{zoneCells.map(renderLabel)}</FontScaleLimitContext>
            </View>
            <Row style={styles.legend}>
                <AppText variant="caption" weight="bold">
                    {edgeLabels.left}
                </AppText>
                <AppText variant="caption" tone="muted">
                    {VIEWPOINT_LABELS[orientation.viewpoint]}
                </AppText>
                <AppText variant="caption" weight="bold">
                    {edgeLabels.right}
                </AppText>
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { width: '100%', maxWidth: 280, alignSelf: 'center', gap: SPACING.tight },
    grid: { width: '100%', aspectRatio: 1.1 },
    cell: { alignItems: 'center', justifyContent: 'center' },
    legend: { justifyContent: 'space-between' },
});
