export { BarChart, LineChart } from './Chart';
