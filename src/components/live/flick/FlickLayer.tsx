import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { EntryResult } from '../../../domain/labels';
import type { Side, Zone } from '../../../domain/model';
import { getZoneAtPoint, GRID_UNIT_COUNT, type Point } from '../../../domain/zoneGeometry';
import { useGridOrientation } from '../../../hooks/useGridOrientation';
import { useHaptics } from '../../../hooks/useHaptics';
import { findFlickResult } from './flickGeometry';
import { FlickRing } from './FlickRing';

interface FlickLayerProps {
    batterSide: Side;
    /** Called when a slide ends. `result` is null unless it ended on one. */
    onRelease: (zone: Zone, result: EntryResult | null) => void;
    /** The zone grid, which still receives plain taps. */
    children: ReactNode;
}

interface Flick {
    readonly origin: Point;
    readonly result: EntryResult | null;
}

/** Shows the results around a finger that presses the grid, and reports the one that it slides to. */
export function FlickLayer({ batterSide, onRelease, children }: FlickLayerProps): ReactNode {
    const orientation = useGridOrientation(batterSide);
    const playHaptic = useHaptics();
    const gridSize = useRef({ width: 1, height: 1 });
    // Gesture events can arrive faster than renders, so the callbacks read the ref and only the ring reads the state.
    const currentFlick = useRef<Flick | null>(null);
    const [visibleFlick, setVisibleFlick] = useState<Flick | null>(null);

    function setFlick(flick: Flick | null): void {
        currentFlick.current = flick;
        setVisibleFlick(flick);
    }

    const gesture = usePanGesture({
        disableReanimated: true,
        minDistance: 8,
        maxPointers: 1,
        onBegin: ({ x, y }) => setFlick({ origin: { x, y }, result: null }),
        onUpdate: ({ x, y }) => {
            const flick = currentFlick.current;
            const result = flick && findFlickResult({ x: x - flick.origin.x, y: y - flick.origin.y });
            if (!flick || result === flick.result) return;
            playHaptic('selection');
            setFlick({ ...flick, result });
        },
        onDeactivate: ({ canceled, x, y }) => {
            const origin = currentFlick.current?.origin;
            if (canceled || !origin) return;
            const { width, height } = gridSize.current;
            const zone = getZoneAtPoint(
                { x: (origin.x / width) * GRID_UNIT_COUNT, y: (origin.y / height) * GRID_UNIT_COUNT },
                orientation
            );
            onRelease(zone, findFlickResult({ x: x - origin.x, y: y - origin.y }));
        },
        onFinalize: () => setFlick(null),
    });

    return (
        <View style={styles.fill}>
            <GestureDetector gesture={gesture}>
                <View
                    collapsable={false}
                    style={styles.fill}
                    onLayout={({ nativeEvent }) => (gridSize.current = nativeEvent.layout)}
                >
                    {children}
                </View>
            </GestureDetector>
            {visibleFlick && <FlickRing origin={visibleFlick.origin} activeResult={visibleFlick.result} />}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
