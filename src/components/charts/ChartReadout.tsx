import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EMPTY_VALUE_TEXT } from '../../domain/rate';
import { formatChartValue, getMarkerPath, type ChartData } from '../../reports/charts';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, IconAction, Row } from '../common';

interface ChartReadoutProps {
    chart: ChartData;
    selectedIndex: number;
    onSelect: (index: number) => void;
    testID: string;
}

/** The values of the selected category, which double as the legend. Its arrows reach every value without the drawing. */
export function ChartReadout({ chart, selectedIndex, onSelect, testID }: ChartReadoutProps): ReactNode {
    const { colors } = useAppTheme();
    const category = chart.categories[selectedIndex];
    return (
        <Row gap={0} style={[styles.readout, { backgroundColor: colors.surfaceVariant }]}>
            <IconAction
                icon="chevron-left"
                label={`${chart.yAxisLabel}: previous`}
                disabled={selectedIndex <= 0}
                onPress={() => onSelect(selectedIndex - 1)}
            />
            <View accessible aria-live="polite" style={styles.values} testID={testID}>
                <AppText variant="small" weight="medium" align="center">
                    {category?.title ?? category?.label}
                </AppText>
                {chart.series.map(({ label, color = colors.primary, points }, seriesIndex) => {
                    const point = points[selectedIndex];
                    return (
                        <Row key={seriesIndex} gap={SPACING.tight}>
                            {chart.series.length > 1 && (
                                <Svg width={16} height={16} viewBox="-7 -7 14 14">
                                    <Path d={getMarkerPath(seriesIndex)} fill={color} />
                                </Svg>
                            )}
                            <AppText
                                variant="small"
                                tone="muted"
                                align={chart.series.length > 1 ? 'left' : 'center'}
                                style={styles.value}
                            >
                                {label}{' '}
                                <AppText variant="small" weight="bold">
                                    {point ? formatChartValue(point.value, chart.unit) : EMPTY_VALUE_TEXT}
                                </AppText>
                                {point?.detail ? ` · ${point.detail}` : ''}
                            </AppText>
                        </Row>
                    );
                })}
            </View>
            <IconAction
                icon="chevron-right"
                label={`${chart.yAxisLabel}: next`}
                disabled={selectedIndex >= chart.categories.length - 1}
                onPress={() => onSelect(selectedIndex + 1)}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    readout: { borderRadius: RADIUS.control, justifyContent: 'space-between' },
    values: { flexShrink: 1, paddingVertical: 6 },
    value: { flexGrow: 1, flexShrink: 1 },
});
