export * from './barChartLayout';
export * from './chartData';
export { CHART_FONT_SIZE, type ChartLayout, type ChartSize } from './chartFrame';
export * from './lineChartLayout';
