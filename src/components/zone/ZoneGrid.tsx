import { Fragment, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { capitalizeText } from '../../domain/labels';
import type { Zone } from '../../domain/model';
import { listZoneCells, type GridOrientation, type ZoneCell } from '../../domain/zoneGeometry';
import { formatZone, isChaseZone, ZONE_DIRECTIONS } from '../../domain/zones';
import { TARGET_COLORS, type ColorPair } from '../../styles/palette';
import { useAppTheme } from '../../styles/theme';
import { AppIcon, AppText, TextFitView, Touchable } from '../common';
import { ZoneMarkers, type ZoneMarker } from './ZoneMarkers';
import { getGridAreaStyle, ZoneShapes } from './ZoneShapes';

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

/** The two arms that extend a chase zone's corner cell into its L shape. */
function listArmStyles({ column, row }: ZoneCell): ViewStyle[] {
    return [getGridAreaStyle(column === 0 ? 1 : 2.5, row, 1.5, 1), getGridAreaStyle(column, row === 0 ? 1 : 2.5, 1, 1.5)];
}

/** The 13 labelled zones. It fills its parent, which must be at least 220 points a side for 44-point targets. */
export function ZoneGrid({ orientation, selectedZones = [], targetZone, markers = [], onSelectZone }: ZoneGridProps): ReactNode {
    const { colors } = useAppTheme();
    const cells = listZoneCells(orientation);

    function getHighlight(zone: Zone): ColorPair | undefined {
        if (selectedZones.includes(zone)) return { fill: colors.primary, text: colors.onPrimary };
        return zone === targetZone ? TARGET_COLORS : undefined;
    }

    function renderContent(zone: Zone, zoneMarkers: readonly ZoneMarker[]): ReactNode {
        if (zoneMarkers.length > 0) return <ZoneMarkers markers={zoneMarkers} />;
        const color = getHighlight(zone)?.text;
        if (zone === targetZone) return <AppIcon name="crosshairs" size={28} color={color} />;
        return (
            <AppText variant="caption" tone="muted" color={color} align="center">
                {ZONE_DIRECTIONS[zone].replace('-', '\n')}
            </AppText>
        );
    }

    function renderCell(cell: ZoneCell): ReactNode {
        const { zone } = cell;
        const zoneMarkers = markers.filter((marker) => marker.zone === zone);
        const cellProps = {
            style: [styles.cell, getGridAreaStyle(cell.column, cell.row)],
            testID: `zone-${zone}`,
            children: renderContent(zone, zoneMarkers),
        };
        if (!onSelectZone) return <View key={zone} {...cellProps} />;
        const label = [
            capitalizeText(formatZone(zone)),
            zoneMarkers.length > 0 && `pitch ${zoneMarkers.map((marker) => marker.label).join(', ')}`,
            zone === targetZone && 'target',
            selectedZones.includes(zone) && 'selected',
        ];
        return (
            <Fragment key={zone}>
                {isChaseZone(zone) &&
                    listArmStyles(cell).map((style, index) => (
                        <Pressable key={index} aria-hidden tabIndex={-1} onPress={() => onSelectZone(zone)} style={style} />
                    ))}
                <Touchable label={label.filter(Boolean).join(', ')} onPress={() => onSelectZone(zone)} {...cellProps} />
            </Fragment>
        );
    }

    return (
        <TextFitView contentSize={CONTENT_SIZE} style={styles.grid}>
            <ZoneShapes cells={cells} getFill={(zone) => getHighlight(zone)?.fill} />
            {cells.map(renderCell)}
        </TextFitView>
    );
}

const styles = StyleSheet.create({
    grid: { flex: 1 },
    cell: { alignItems: 'center', justifyContent: 'center' },
});
