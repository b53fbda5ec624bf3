export * from './dugoutCardPdf';
export * from './dugoutLineup';
