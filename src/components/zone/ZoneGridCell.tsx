import isEqual from 'lodash/isEqual';
import upperFirst from 'lodash/upperFirst';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Zone } from '../../domain/model';
import type { ZoneCell } from '../../domain/zoneGeometry';
import { formatZone, isChaseZone, ZONE_DIRECTIONS } from '../../domain/zones';
import { AppIcon, AppText, Touchable } from '../common';
import { ZoneMarkers, type ZoneMarker } from './ZoneMarkers';
import { getGridAreaStyle } from './ZoneShapes';

interface ZoneGridCellProps extends Pick<ZoneCell, 'zone' | 'column' | 'row'> {
    isSelected: boolean;
    isTarget: boolean;
    textColor?: string;
    /** Only those in `zone`. */
    markers: readonly ZoneMarker[];
    onSelect?: (zone: Zone) => void;
}

/** The two arms that extend a chase zone's corner cell into its L shape. */
function listArmStyles(column: number, row: number): ViewStyle[] {
    return [getGridAreaStyle(column === 0 ? 1 : 2.5, row, 1.5, 1), getGridAreaStyle(column, row === 0 ? 1 : 2.5, 1, 1.5)];
}

function renderContent({ zone, isTarget, textColor, markers }: ZoneGridCellProps): ReactNode {
    if (markers.length > 0) return <ZoneMarkers markers={markers} />;
    if (isTarget) return <AppIcon name="crosshairs" size={28} color={textColor} />;
    return (
        <AppText variant="caption" tone="muted" color={textColor} align="center">
            {ZONE_DIRECTIONS[zone].replace('-', '\n')}
        </AppText>
    );
}

/** Memoised by value, because a tap changes only one or two of the 13 cells. */
export const ZoneGridCell = memo(function ZoneGridCell(props: ZoneGridCellProps): ReactNode {
    const { zone, column, row, isSelected, isTarget, markers, onSelect } = props;
    const cellProps = {
        style: [styles.cell, getGridAreaStyle(column, row)],
        testID: `zone-${zone}`,
        children: renderContent(props),
    };
    if (!onSelect) return <View {...cellProps} />;
    const label = [
        upperFirst(formatZone(zone)),
        markers.length > 0 && `pitch ${markers.map((marker) => marker.label).join(', ')}`,
        isTarget && 'target',
        isSelected && 'selected',
    ];
    return (
        <>
            {isChaseZone(zone) &&
                listArmStyles(column, row).map((style, index) => (
                    <Pressable key={index} aria-hidden tabIndex={-1} onPress={() => onSelect(zone)} style={style} />
                ))}
            <Touchable label={label.filter(Boolean).join(', ')} onPress={() => onSelect(zone)} {...cellProps} />
        </>
    );
}, isEqual);

const styles = StyleSheet.create({
    cell: { alignItems: 'center', justifyContent: 'center' },
});
