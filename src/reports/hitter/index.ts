export * from './heatCells';
export * from './hitterFigures';
export * from './hitterReportPdf';
export * from './hitterText';
export * from './resultTables';
