import type { ReactNode } from 'react';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { CHART_FONT_SIZE, type ChartData, type ChartLayout } from '../../reports/charts';
import { FONT_FAMILIES } from '../../styles/fonts';
import { useAppTheme } from '../../styles/theme';

interface ChartDrawingProps {
    chart: ChartData;
    layout: ChartLayout;
    selectedIndex: number;
}

const MAX_HIGHLIGHT_WIDTH = 52;

export function ChartDrawing({ chart, layout, selectedIndex }: ChartDrawingProps): ReactNode {
    const { colors } = useAppTheme();
    const { left, top, bottom, bandWidth } = layout.plot;
    const highlightWidth = Math.min(bandWidth, MAX_HIGHLIGHT_WIDTH);
    return (
        <Svg width={layout.width} height={layout.height}>
            <Rect
                x={left + (selectedIndex + 0.5) * bandWidth - highlightWidth / 2}
                y={top}
                width={highlightWidth}
                height={bottom - top}
                fill={colors.surfaceVariant}
            />
            <Path d={layout.gridPath} stroke={colors.outlineVariant} />
            {layout.shapes.map(({ path, paint, seriesIndex, transform }, index) => (
                <Path
                    key={index}
                    d={path}
                    // On iOS a reused path keeps its previous matrix when `transform` becomes undefined.
                    transform={transform ?? 'translate(0 0)'}
                    fill="none"
                    strokeWidth={2}
                    strokeLinejoin="round"
                    {...{ [paint]: chart.series[seriesIndex]?.color ?? colors.primary }}
                />
            ))}
            {layout.texts.map(({ text, x, y, anchor, isEmphasized }, index) => (
                <Text
                    key={index}
                    x={x}
                    y={y}
                    textAnchor={anchor}
                    fontSize={CHART_FONT_SIZE}
                    fontFamily={isEmphasized ? FONT_FAMILIES.medium : FONT_FAMILIES.regular}
                    fill={isEmphasized ? colors.onSurface : colors.onSurfaceVariant}
                >
                    {text}
                </Text>
            ))}
        </Svg>
    );
}
