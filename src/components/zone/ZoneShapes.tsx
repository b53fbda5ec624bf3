import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { Zone } from '../../domain/model';
import { formatOutlinePoints, GRID_UNIT_COUNT, type ZoneCell } from '../../domain/zoneGeometry';
import { isChaseZone } from '../../domain/zones';
import { useAppTheme } from '../../styles/theme';

interface ZoneShapesProps {
    cells: readonly ZoneCell[];
    /** Undefined keeps the zone's plain fill. */
    getFill: (zone: Zone) => string | undefined;
}

const UNIT_SIZE = 50;
const VIEW_BOX_SIZE = GRID_UNIT_COUNT * UNIT_SIZE;
const UNIT_PERCENT = 100 / GRID_UNIT_COUNT;

const MemoizedPolygon = memo(Polygon);

/** Returns the style that positions a view over a rectangle of the grid, given in grid units. */
export function getGridAreaStyle(column: number, row: number, width = 1, height = 1): ViewStyle {
    return {
        position: 'absolute',
        left: `${column * UNIT_PERCENT}%`,
        top: `${row * UNIT_PERCENT}%`,
        width: `${width * UNIT_PERCENT}%`,
        height: `${height * UNIT_PERCENT}%`,
    };
}

/** Draws the 13 zones and the strike zone's border across its parent. */
export function ZoneShapes({ cells, getFill }: ZoneShapesProps): ReactNode {
    const { zone: zoneColors } = useAppTheme();
    return (
        <View aria-hidden style={styles.layer}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} preserveAspectRatio="none">
                {cells.map((cell) => (
                    <MemoizedPolygon
                        key={cell.zone}
                        points={formatOutlinePoints(cell, UNIT_SIZE, UNIT_SIZE)}
                        fill={getFill(cell.zone) ?? (isChaseZone(cell.zone) ? zoneColors.chaseCell : zoneColors.innerCell)}
                        stroke={zoneColors.line}
                        strokeWidth={0.75}
                    />
                ))}
            </Svg>
            <View style={[styles.outerBorder, { borderColor: zoneColors.line }]} />
            <View style={[styles.strikeZone, { borderColor: zoneColors.border }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    layer: {
        ...getGridAreaStyle(0, 0, GRID_UNIT_COUNT, GRID_UNIT_COUNT),
        borderRadius: 8,
        overflow: 'hidden',
        pointerEvents: 'none',
    },
    outerBorder: { ...getGridAreaStyle(0, 0, GRID_UNIT_COUNT, GRID_UNIT_COUNT), borderRadius: 8, borderWidth: 1 },
    strikeZone: { ...getGridAreaStyle(1, 1, 3, 3), borderWidth: 2 },
});
