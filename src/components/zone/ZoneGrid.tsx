import noop from 'lodash/noop';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Zone } from '../../domain/model';
import { listZoneCells, type GridOrientation } from '../../domain/zoneGeometry';
import { useStableCallback } from '../../hooks/useStableCallback';
import { TARGET_COLORS, type ColorPair } from '../../styles/palette';
import { useAppTheme } from '../../styles/theme';
import { TextFitView } from '../common';
import { ZoneGridCell } from './ZoneGridCell';
import type { ZoneMarker } from './ZoneMarkers';
import { ZoneShapes } from './ZoneShapes';

export interface ZoneGridProps {
    orientation: GridOrientation;
    selectedZones?: readonly Zone[];
    /** The called target, drawn in amber. */
    targetZone?: Zone | null;
    markers?: readonly ZoneMarker[];
    /** Without it the grid is a picture. */
    onSelectZone?: (zone: Zone) => void;
}

const CONTENT_SIZE = { width: 200, height: 160 };

/** The 13 labelled zones. It fills its parent, which must be at least 220 points a side for 44-point targets. */
export function ZoneGrid({ orientation, selectedZones = [], targetZone, markers = [], onSelectZone }: ZoneGridProps): ReactNode {
    const { colors } = useAppTheme();
    const cells = listZoneCells(orientation);
    const selectZone = useStableCallback(onSelectZone ?? noop);

    function getHighlight(zone: Zone): ColorPair | undefined {
        if (selectedZones.includes(zone)) return { fill: colors.primary, text: colors.onPrimary };
        return zone === targetZone ? TARGET_COLORS : undefined;
    }

    return (
        <TextFitView contentSize={CONTENT_SIZE} style={styles.grid}>
            <ZoneShapes cells={cells} getFill={(zone) => getHighlight(zone)?.fill} />
            {cells.map(({ zone, column, row }) => (
                <ZoneGridCell
                    key={zone}
                    zone={zone}
                    column={column}
                    row={row}
                    isSelected={selectedZones.includes(zone)}
                    isTarget={zone === targetZone}
                    textColor={getHighlight(zone)?.text}
                    markers={markers.filter((marker) => marker.zone === zone)}
                    onSelect={onSelectZone && selectZone}
                />
            ))}
        </TextFitView>
    );
}

const styles = StyleSheet.create({
    grid: { flex: 1 },
});
