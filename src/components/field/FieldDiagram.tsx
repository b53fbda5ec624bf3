import clamp from 'lodash/clamp';
import upperFirst from 'lodash/upperFirst';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { formatQuantity } from '../../domain/labels';
import type { FieldLocation } from '../../domain/model';
import {
    describeFieldLocation,
    FIELD_PATHS,
    FIELD_POSITIONS,
    FIELD_VIEW,
    formatMarkerPath,
    getFieldLocationAtPoint,
    projectFieldLocation,
    type FieldMarker,
} from '../../domain/scouting';
import { FONT_FAMILIES } from '../../styles/fonts';
import { RADIUS } from '../../styles/metrics';
import { OUTCOME_GROUP_COLORS, WHITE } from '../../styles/palette';
import { useAppTheme } from '../../styles/theme';

interface FieldDiagramProps {
    markers?: readonly FieldMarker[];
    /** Drawn as a ball with its line from home plate. */
    selectedLocation?: FieldLocation | null;
    /** Without it the diagram is a picture. */
    onSelectLocation?: (location: FieldLocation) => void;
}

const HOME_POINT = projectFieldLocation({ x: 0, y: 0 });

/** A screen reader selects a location by position, through custom actions. */
const POSITION_ACTIONS = FIELD_POSITIONS.map(({ code, label }) => ({ name: code, label: upperFirst(label) }));

function describeDiagram({ markers = [], selectedLocation, onSelectLocation }: FieldDiagramProps): string {
    if (selectedLocation) return `Field. Ball hit to ${describeFieldLocation(selectedLocation)}`;
    return onSelectLocation ? 'Field. Mark where the ball went' : `Field with ${formatQuantity(markers.length, 'batted ball')}`;
}

/** The field from behind home plate. It fills its parent's width at 3:2. */
export function FieldDiagram(props: FieldDiagramProps): ReactNode {
    const { markers = [], selectedLocation, onSelectLocation } = props;
    const { colors, field, zone } = useAppTheme();
    const [width, setWidth] = useState(FIELD_VIEW.width);
    // A diagram drawn below its full size keeps 12-point labels.
    const labelSize = 12 * clamp(FIELD_VIEW.width / width, 1, 1.5);
    const selectedPoint = selectedLocation && projectFieldLocation(selectedLocation);

    function selectTouchedLocation({ nativeEvent }: GestureResponderEvent): void {
        const scale = FIELD_VIEW.width / width;
        onSelectLocation?.(getFieldLocationAtPoint({ x: nativeEvent.locationX * scale, y: nativeEvent.locationY * scale }));
    }

    function selectPosition({ nativeEvent }: AccessibilityActionEvent): void {
        const position = FIELD_POSITIONS.find(({ code }) => code === nativeEvent.actionName);
        if (position) onSelectLocation?.(position.location);
    }

    return (
        <View
            accessible
            role="img"
            aria-label={describeDiagram(props)}
            accessibilityActions={onSelectLocation && POSITION_ACTIONS}
            onAccessibilityAction={selectPosition}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => Boolean(onSelectLocation)}
            onResponderRelease={selectTouchedLocation}
            style={[styles.frame, { backgroundColor: zone.panel }]}
            testID="field-diagram"
        >
            <View aria-hidden style={styles.drawing}>
                <Svg width="100%" height="100%" viewBox={`0 0 ${FIELD_VIEW.width} ${FIELD_VIEW.height}`}>
                    <Path d={FIELD_PATHS.outfield} fill={field.grass} />
                    <Path d={FIELD_PATHS.infieldDirt} fill={field.dirt} />
                    <Path d={FIELD_PATHS.infieldGrass} fill={field.grass} />
                    <Path d={FIELD_PATHS.outfield} fill="none" stroke={field.line} strokeLinejoin="round" />
                    <Path d={FIELD_PATHS.bases} fill={WHITE} stroke={field.line} strokeWidth={0.75} />
                    {markers.length === 0 &&
                        FIELD_POSITIONS.map(({ code, location }) => {
                            const { x, y } = projectFieldLocation(location);
                            return (
                                <Text
                                    key={code}
                                    x={x}
                                    y={y + labelSize / 3}
                                    textAnchor="middle"
                                    fontSize={labelSize}
                                    fontFamily={FONT_FAMILIES.medium}
                                    fill={colors.onSurfaceVariant}
                                >
                                    {code}
                                </Text>
                            );
                        })}
                    {markers.map(({ group, location }, index) => (
                        <Path
                            key={index}
                            d={formatMarkerPath(group, projectFieldLocation(location))}
                            fill={OUTCOME_GROUP_COLORS[group].fill}
                            stroke={WHITE}
                            strokeWidth={0.75}
                        />
                    ))}
                    {selectedPoint && (
                        <>
                            <Line
                                x1={HOME_POINT.x}
                                y1={HOME_POINT.y}
                                x2={selectedPoint.x}
                                y2={selectedPoint.y}
                                stroke={colors.primary}
                                strokeWidth={1.5}
                                strokeDasharray="4 3"
                            />
                            <Circle
                                cx={selectedPoint.x}
                                cy={selectedPoint.y}
                                r={6}
                                fill={WHITE}
                                stroke={colors.primary}
                                strokeWidth={3}
                            />
                        </>
                    )}
                </Svg>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { width: '100%', aspectRatio: FIELD_VIEW.width / FIELD_VIEW.height, borderRadius: RADIUS.card, userSelect: 'none' },
    // Touches must reach the frame, because `locationX` and `locationY` are relative to the touched view.
    drawing: { flex: 1, pointerEvents: 'none' },
});
