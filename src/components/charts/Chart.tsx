import clamp from 'lodash/clamp';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { layoutBarChart, layoutLineChart, type ChartData, type ChartLayout, type ChartSize } from '../../reports/charts';
import { SPACING } from '../../styles/metrics';
import { ChartDrawing } from './ChartDrawing';
import { ChartReadout } from './ChartReadout';

interface ChartProps {
    chart: ChartData;
    height?: number;
    /** The drawing gets the suffix `-plot`, and the selected values `-readout`. */
    testID?: string;
}

interface SelectableChartProps extends ChartProps {
    computeLayout: (chart: ChartData, size: ChartSize) => ChartLayout;
}

function SelectableChart({ chart, height = 200, testID = 'chart', computeLayout }: SelectableChartProps): ReactNode {
    const [width, setWidth] = useState(0);
    const [selection, setSelection] = useState({ categoryKey: '', index: 0 });
    const layout = useMemo(
        () => (width > 0 ? computeLayout(chart, { width, height }) : null),
        [chart, computeLayout, width, height]
    );
    const categoryKey = chart.categories.map(({ label }) => label).join();
    const lastIndex = chart.categories.length - 1;
    // A selection lasts only as long as the categories in which it was made.
    const selectedIndex = selection.categoryKey === categoryKey ? selection.index : lastIndex;
    const selectIndex = (index: number): void => setSelection({ categoryKey, index: clamp(index, 0, lastIndex) });

    function selectTouchedCategory({ nativeEvent }: GestureResponderEvent): void {
        if (layout) selectIndex(Math.floor((nativeEvent.locationX - layout.plot.left) / layout.plot.bandWidth));
    }

    return (
        <View style={styles.container} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} testID={testID}>
            <View
                aria-hidden
                onStartShouldSetResponder={() => true}
                onResponderRelease={selectTouchedCategory}
                style={{ height }}
                testID={`${testID}-plot`}
            >
                <View style={styles.drawing}>
                    {layout && <ChartDrawing chart={chart} layout={layout} selectedIndex={selectedIndex} />}
                </View>
            </View>
            <ChartReadout chart={chart} selectedIndex={selectedIndex} onSelect={selectIndex} testID={`${testID}-readout`} />
        </View>
    );
}

/** Fills the width of its parent. A tap shows the values of the nearest category. */
export function LineChart(props: ChartProps): ReactNode {
    return <SelectableChart {...props} computeLayout={layoutLineChart} />;
}

/** Fills the width of its parent. A tap shows the values of the nearest category. */
export function BarChart(props: ChartProps): ReactNode {
    return <SelectableChart {...props} computeLayout={layoutBarChart} />;
}

const styles = StyleSheet.create({
    container: { gap: SPACING.inline },
    drawing: { position: 'absolute', pointerEvents: 'none' },
});
