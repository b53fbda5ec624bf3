export * from './bullpenReport';
export * from './bullpenReportPdf';
export * from './commandTrend';
export { MISS_DIAGRAM_FRAME, type MissDiagram } from './missDiagram';
