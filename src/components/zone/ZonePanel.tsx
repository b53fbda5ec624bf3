import noop from 'lodash/noop';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { Side } from '../../domain/model';
import { GRID_UNIT_COUNT, VIEWPOINT_LABELS } from '../../domain/zoneGeometry';
import { useGridOrientation } from '../../hooks/useGridOrientation';
import { useStableCallback } from '../../hooks/useStableCallback';
import { MIN_TARGET_SIZE, RADIUS } from '../../styles/metrics';
import { PLATE_COLOR } from '../../styles/palette';
import { useAppTheme } from '../../styles/theme';
import { AppText } from '../common';
import { BatterBox } from './BatterBox';
import { ZoneGrid, type ZoneGridProps } from './ZoneGrid';

interface ZonePanelProps extends Omit<ZoneGridProps, 'orientation'> {
    batterSide: Side;
    onToggleSide?: () => void;
    /** A control for the 44-point slot in the bottom left corner. */
    cornerControl?: ReactNode;
    /** Outlines the panel, to ask for a zone. */
    isHighlighted?: boolean;
    /** Wraps the grid, for example in a gesture detector. */
    renderGrid?: (grid: ReactNode) => ReactNode;
    /** The panel is 242 points high unless `style` lets it grow. */
    style?: StyleProp<ViewStyle>;
}

const MIN_GRID_SIZE = GRID_UNIT_COUNT * MIN_TARGET_SIZE;
/** Relative to the window's height. It keeps the grid about square on a tablet in landscape. */
const MAX_GRID_WIDTH_RATIO = 0.44;

/** The plate's point faces the catcher. */
const PLATE_POINTS = { pitcher: '2,11 98,11 94,5 50,1 6,5', catcher: '6,1 94,1 98,6 50,11 2,6' };

/** The zone grid with the batter, the plate and the viewpoint, as every screen that enters or shows locations uses it. */
export function ZonePanel({
    batterSide,
    onToggleSide,
    cornerControl,
    isHighlighted,
    renderGrid,
    style,
    ...gridProps
}: ZonePanelProps): ReactNode {
    const theme = useAppTheme();
    const orientation = useGridOrientation(batterSide);
    const toggleSide = useStableCallback(onToggleSide ?? noop);
    const maxGridWidth = useWindowDimensions().height * MAX_GRID_WIDTH_RATIO;
    const grid = <ZoneGrid orientation={orientation} {...gridProps} />;
    const panelColors = isHighlighted
        ? { backgroundColor: theme.status.error.fill, borderColor: theme.colors.error }
        : { backgroundColor: theme.zone.panel, borderColor: theme.colors.outlineVariant };
    return (
        <View style={[styles.panel, panelColors, style]} testID="zone-panel">
            <View style={styles.sideColumn}>
                <BatterBox edge="left" orientation={orientation} onToggleSide={onToggleSide && toggleSide} />
                <View style={styles.corner}>{cornerControl}</View>
            </View>
            <View style={[styles.gridColumn, { maxWidth: maxGridWidth }]}>
                <View style={styles.grid}>{renderGrid ? renderGrid(grid) : grid}</View>
                <View aria-hidden style={styles.plate}>
                    <Svg width="100%" height="100%" viewBox="0 0 100 12" preserveAspectRatio="none">
                        <Polygon points={PLATE_POINTS[orientation.viewpoint]} fill={PLATE_COLOR} />
                    </Svg>
                </View>
            </View>
            <View style={styles.sideColumn}>
                <BatterBox edge="right" orientation={orientation} onToggleSide={onToggleSide && toggleSide} />
                <View style={styles.corner}>
                    <AppText variant="caption" tone="muted" align="center" maxFontSizeMultiplier={1}>
                        {VIEWPOINT_LABELS[orientation.viewpoint]}
                    </AppText>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        flexDirection: 'row',
        gap: 4,
        minHeight: MIN_GRID_SIZE + 22,
        padding: 4,
        paddingBottom: 3,
        borderRadius: RADIUS.card,
        borderWidth: 1,
    },
    // Yoga adds a flexible child's `minWidth` to its share and browsers do not, so the minimums are flex bases.
    sideColumn: { flexBasis: 52, flexGrow: 1, flexShrink: 1 },
    corner: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
    gridColumn: { flexBasis: MIN_GRID_SIZE, flexGrow: 5, zIndex: 1 },
    grid: { flex: 1, minHeight: MIN_GRID_SIZE, zIndex: 1 },
    plate: { width: '60%', height: 12, marginTop: 1, alignSelf: 'center' },
});
