export * from './matchupReport';
export * from './planSteps';
