export * from './exportPlan';
export * from './exportSubjects';
